import type { Page } from "@playwright/test";

import { createUser, expect, readData, test, type AppDriver, type TestUser } from "./support";
import { getSampleBarcode, showSamplePhoto } from "./support/scans";

const BARCODE = "1234567890123";

let user: TestUser;

test.beforeEach(async ({ app }) => {
  user = await createUser();
  await app.signIn(user);
});

function getResult(page: Page) {
  return page.getByRole("region", { name: "Résultat du scan" });
}

async function addScannedGame(app: AppDriver) {
  const { page } = app;
  await app.open("scan");
  await app.scanBarcode(BARCODE);
  await page.getByRole("button", { name: "Ajouter à ma collection" }).click();
  await expect(getResult(page)).not.toBeAttached();
  await page.getByRole("button", { name: "Ajouter à ma collection" }).click();
  await expect(page.getByRole("tab", { name: "Collection" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
}

async function photographSample(page: Page, label: string) {
  await page.getByRole("radio", { name: "Boîte" }).click();
  await showSamplePhoto(page, label);
  await page.getByRole("button", { name: "Photographier la boîte" }).click();
}

test("acceptance check 2: a denied camera is explained, with settings and search", async ({
  app,
  page,
}) => {
  await app.setCameraPermission("blocked");

  await app.open("scan");

  await expect(page.getByRole("heading", { name: "Autorisez l’appareil photo" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Ouvrir les réglages" })).toBeVisible();
  await page.getByRole("button", { name: "Chercher manuellement" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
});

test("acceptance check 3: a barcode shows its game with the three prices", async ({
  app,
  page,
}) => {
  await app.open("scan");

  await app.scanBarcode(BARCODE);

  await expect(getResult(page)).toContainText("Crash Bandicoot");
  await expect(getResult(page)).toContainText(/Loose20\s€Complet45\s€Neuf90\s€/);
  await app.expectAccessible();
});

test("acceptance check 4: a game that is owned once shows the badge", async ({ app, page }) => {
  await addScannedGame(app);

  await page.getByRole("tab", { name: "Scanner" }).click();
  await app.scanBarcode(BARCODE);

  await expect(getResult(page)).toContainText("Déjà possédé ×1");
});

test("after a cold start offline, a barcode still says that the game is owned", async ({
  app,
  page,
}) => {
  await addScannedGame(app);
  await app.goOffline();
  await app.open("scan");

  await app.scanBarcode(BARCODE);

  await expect(getResult(page)).toContainText("Déjà possédé ×1");
});

test("typed digits find the game", async ({ app, page }) => {
  await app.open("scan");

  await page.getByRole("button", { name: "Saisir" }).click();
  await page.getByLabel("Chiffres du code-barres").fill("1 234567 890123");
  await page.getByRole("button", { name: "Rechercher" }).click();

  await expect(getResult(page)).toContainText("Crash Bandicoot");
});

test("leaving the tab releases the camera", async ({ app, page }) => {
  await app.open("scan");
  await expect(page.getByTestId(/^camera/)).toBeAttached();

  await page.getByRole("tab", { name: "Profil" }).click();

  await expect(page.getByTestId(/^camera/)).not.toBeAttached();
});

test("a photo of a box is recognized", async ({ app, page }) => {
  await app.open("scan");

  await photographSample(page, "Streets of Rage 2");

  await expect(getResult(page)).toContainText(/Streets of Rage 2.*Sûr à \d+/, { timeout: 20_000 });
});

test("the photo of an unknown box can be contributed", async ({ app, page }) => {
  await app.open("scan");
  await photographSample(page, "Boîte inconnue");

  await page.getByRole("button", { name: "Proposer cette photo" }).click({ timeout: 20_000 });
  await page.getByRole("button", { name: "Choisir le jeu" }).click();
  await page.getByLabel("Titre du jeu").fill("castlevania nes");
  await page.getByRole("button", { name: /Castlevania III/ }).click();
  await page.getByRole("button", { name: "Envoyer la photo" }).click();

  await expect(page.getByText("Merci ! Un modérateur va vérifier votre photo.")).toBeVisible();
});

test("a batch survives a restart and is added in one step", async ({ app, page }) => {
  await app.open("scan");
  await page.getByRole("switch", { name: "En lot" }).click();
  await app.scanBarcode(BARCODE);
  await app.scanBarcode(await getSampleBarcode("Shenmue"));
  await expect(page.getByRole("button", { name: "Voir le lot · 2 jeux" })).toBeVisible();

  await app.open("scan/batch");
  await page.getByRole("radio", { name: "Loose" }).click();
  await page.getByRole("button", { name: "Ajouter 2 jeux" }).click();

  const listConditions = async () =>
    (await readData(user.api.GET("/copies"))).items.map((copy) => copy.condition);
  await expect.poll(listConditions).toEqual(["loose", "loose"]);
});
