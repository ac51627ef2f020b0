import path from "node:path";

import type { Page } from "@playwright/test";

import { API_URL, type AppDriver, createUser, expect, getDemoUser, test } from "./support";
import { createCollector, findAcceptanceGame, listCopies } from "./support/copies";

const PHOTO_PATH = path.join(__dirname, "../assets/icon.png");

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).click();

async function downloadPlayStation(app: AppDriver) {
  await app.open("offline-catalog");
  await app.page.getByRole("button", { name: "Télécharger PlayStation", exact: true }).click();
  await expect(app.page.getByText(/^Sur ce téléphone/)).toBeVisible();
}

async function searchCatalog(page: Page, text: string) {
  await pressButton(page, "Chercher dans le catalogue");
  await page.getByRole("searchbox", { name: "Chercher un jeu" }).fill(text);
}

test("acceptance check 12: a copy added offline is pending, then syncs when back online", async ({
  app,
  page,
}) => {
  const user = await createUser();
  await app.signIn(user);
  await downloadPlayStation(app);
  await app.goOffline();
  await app.open("collection");

  await searchCatalog(page, "crash bandicoot");
  await pressButton(page, /^Crash Bandicoot PlayStation · PAL/);
  await pressButton(page, "Ajouter à ma collection");
  await page.getByRole("heading", { name: "Ajouter un exemplaire" }).waitFor();
  await pressButton(page, "Ajouter à ma collection");

  await expect(page.getByText("En attente", { exact: true })).toBeVisible();
  expect(await listCopies(user)).toEqual([]);

  await app.goOnline();

  await expect(page.getByText("En attente", { exact: true })).toBeHidden();
  await expect(page.getByRole("button", { name: /Crash Bandicoot/ })).toHaveCount(1);
  expect(await listCopies(user)).toMatchObject([{ game: { title: "Crash Bandicoot" } }]);
});

test("a cold start with no network opens the collection, its chart and its search", async ({
  app,
  page,
}) => {
  const chart = page.getByLabel(/^Évolution de/);
  await app.signIn(await getDemoUser("camille"));
  await app.open("collection");
  await expect(chart).toBeVisible();

  await app.goOffline();
  await app.open("collection");

  await expect(chart).toBeVisible();
  await page.getByRole("searchbox").fill("pokemon rouge");
  await expect(page.getByText("Pokémon Version Rouge")).toBeVisible();
});

test("a photo added offline survives a restart and is uploaded", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);
  await app.open(`copy-form?gameId=${(await findAcceptanceGame(user)).id}`);
  await pressButton(page, "Ajouter une photo");
  await app.goOffline();
  await app.chooseFile(PHOTO_PATH, () => pressButton(page, "Choisir dans la galerie"));
  await page.getByRole("button", { name: "Retirer la photo 1" }).waitFor();
  await pressButton(page, "Ajouter à ma collection");
  await page.getByText("En attente", { exact: true }).waitFor();

  await app.open("collection");
  await app.goOnline();

  await expect
    .poll(() => listCopies(user))
    .toMatchObject([{ photoUrls: [expect.stringMatching(/^\/media\//)] }]);
});

test("a response lost after the commit makes no second copy", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);
  await app.open(`copy-form?gameId=${(await findAcceptanceGame(user)).id}`);
  await page.route(`${API_URL}/copies`, async (route) => {
    await route.fetch();
    await route.abort("connectionreset");
  });
  await pressButton(page, "Ajouter à ma collection");
  await page.getByRole("link", { name: "Réessayer" }).waitFor();
  expect(await listCopies(user)).toHaveLength(1);

  await page.unroute(`${API_URL}/copies`);
  await app.open("collection");

  await expect(page.getByRole("button", { name: /Crash Bandicoot/ })).toHaveCount(1);
  await expect(page.getByText("En attente", { exact: true })).toBeHidden();
  expect(await listCopies(user)).toHaveLength(1);
});

test("a title saved offline is identified and added once back online", async ({ app, page }) => {
  const user = await createCollector();
  await app.signIn(user);
  await app.open("collection");
  await page.getByText("Super Metroid").waitFor();
  await app.goOffline();
  await searchCatalog(page, "shenmue");
  await pressButton(page, "Noter pour plus tard");
  await app.goOnline();
  await app.open("collection");

  await pressButton(page, /^shenmue/);
  await pressButton(page, /^Shenmue Dreamcast · PAL/);
  await pressButton(page, "Ajouter à ma collection");

  await expect.poll(() => listCopies(user)).toHaveLength(2);
  await expect(page.getByText("1 jeu à identifier")).toBeHidden();
});
