import { randomInt } from "node:crypto";

import { createUser, expect, readData, test, type TestUser } from "./support";

/** An in-store code (prefix 2) that no other test uses. */
function buildUnknownBarcode() {
  return `29${randomInt(10 ** 10, 10 ** 11)}`;
}

async function findTitlesByBarcode(user: TestUser, code: string) {
  const { items } = await readData(
    user.api.GET("/games/barcode/{code}", { params: { path: { code } } }),
  );
  return items.map((game) => game.title);
}

test("a misspelled search leads to the game and its prices", async ({ app, page }) => {
  await app.signIn(await createUser());
  await app.open("search");

  await page.getByRole("searchbox").fill("super metriod snes pal");
  await expect(page.getByText("Aucun titre exact")).toBeVisible();
  await page.getByRole("button", { name: /Super Metroid/ }).click();

  await expect(page.getByRole("heading", { name: "Super Metroid" })).toBeVisible();
  await expect(page.getByRole("radio", { name: /Complet/ })).toContainText("€");
  await app.expectAccessible();
});

test("scrolling loads the next page of results", async ({ app, page }) => {
  const user = await createUser();
  const secondPage = await readData(user.api.GET("/games", { params: { query: { page: 2 } } }));
  await app.signIn(user);
  await app.open("search");
  await page.getByRole("heading", { name: "Les incontournables" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByText(secondPage.items[15]!.title, { exact: true }).first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test("an unknown barcode is attached to the game found by search", async ({ app, page }) => {
  const [user, barcode] = [await createUser(), buildUnknownBarcode()];
  await app.signIn(user);
  await app.open(`search?barcode=${barcode}&query=super metroid pal`);

  await page.getByRole("button", { name: /Super Metroid/ }).click();
  await page.getByRole("link", { name: "Associer à ce jeu" }).click();

  await expect(page.getByText("votre prochain scan le reconnaîtra")).toBeVisible();
  expect(await findTitlesByBarcode(user, barcode)).toEqual(["Super Metroid"]);
});

test("a missing game is created with its barcode and added to the collection", async ({
  app,
  page,
}) => {
  const [user, barcode] = [await createUser(), buildUnknownBarcode()];
  await app.signIn(user);
  await app.open(`search?barcode=${barcode}&query=Zorglub Odyssey`);

  await page.getByRole("button", { name: "Créer sa fiche" }).click();
  await page
    .getByRole("button", { name: /^Console/ })
    .last()
    .click();
  await page.getByRole("searchbox", { name: "Rechercher" }).fill("genesis");
  await page.getByRole("radio", { name: /Mega Drive/ }).click();
  await page.getByRole("button", { name: "Créer la fiche" }).click();
  await page.getByRole("button", { name: "Ajouter à ma collection" }).click();

  await expect(page.getByText("Zorglub Odyssey").last()).toBeVisible();
  expect(await findTitlesByBarcode(user, barcode)).toEqual(["Zorglub Odyssey"]);
});
