import { createUser, expect, readData, test, type AppDriver } from "./support";
import { listCopies } from "./support/copies";
import { getSamplePath, importSample } from "./support/imports";

function pressButton({ page }: AppDriver, name: string | RegExp) {
  return page.getByRole("button", { name }).click();
}

async function startImport(app: AppDriver, filePath: string) {
  const user = await createUser();
  await app.signIn(user);
  await app.open("");
  await pressButton(app, "Importer un fichier");
  await app.chooseFile(filePath, () => pressButton(app, "Choisir un fichier"));
  return user;
}

test("a GAMEYE export is reviewed, confirmed and shown in the collection", async ({
  app,
  page,
}) => {
  await startImport(app, getSamplePath("gameye.csv"));

  await pressButton(app, "Vérifier 2 lignes");
  await expect(page.getByText("1 sur 2")).toBeVisible();
  await app.expectAccessible();
  await pressButton(app, /Donkey Kong Country 2/);
  await expect(page.getByText("2 sur 2")).toBeVisible();
  await pressButton(app, "Ignorer cette ligne");
  await pressButton(app, "Importer 7 jeux");
  await pressButton(app, "Voir ma collection");

  await expect(page.getByRole("button", { name: /Donkey Kong Country 2/ })).toBeVisible();
});

test("an unknown file in dollars asks for its columns, date order and rate", async ({
  app,
  page,
}) => {
  const user = await startImport(app, getSamplePath("unknown-columns.csv"));

  await pressButton(app, /^Item/);
  await page.getByRole("radio", { name: "Titre" }).click();
  await pressButton(app, "Continuer");
  await expect(page.getByText(/Ligne 2.*03\/04\/2021/)).toBeVisible();
  await page.getByRole("radio", { name: "Mois/jour" }).click();
  await pressButton(app, "Continuer");
  await pressButton(app, /Taux de change/);
  await page.getByLabel(/euros pour 1\sUSD/).fill("0,9");
  await pressButton(app, "Valider");
  await pressButton(app, "Importer 2 jeux");

  await expect(page.getByRole("heading", { name: "2 jeux ajoutés" })).toBeVisible();
  expect(await listCopies(user)).toContainEqual(
    expect.objectContaining({ purchasePrice: 4050, purchaseDate: "2021-03-04" }),
  );
});

test("changing the columns replaces the preview", async ({ app, page }) => {
  const user = await startImport(app, getSamplePath("gameye.csv"));

  await pressButton(app, /Modifier les colonnes/);
  await pressButton(app, /^PricePaid/);
  await page.getByRole("radio", { name: "Ignorée" }).click();
  await pressButton(app, "Continuer");

  await expect(page.getByRole("button", { name: /Ignorées.*PricePaid/ })).toBeVisible();
  await expect.poll(async () => (await readData(user.api.GET("/imports"))).items).toHaveLength(1);
});

test("an earlier import is undone from the recent imports", async ({ app, page }) => {
  const user = await createUser();
  await importSample(user);
  await app.signIn(user);
  await app.open("import");

  await pressButton(app, /gameye\.csv/);
  await pressButton(app, "Annuler cet import");
  await pressButton(app, "Retirer les jeux");

  await expect(page.getByText("Import annulé")).toBeVisible();
  expect(await listCopies(user)).toEqual([]);
});

test("the exported file is recognized as already owned", async ({ app, page }) => {
  const user = await createUser();
  await importSample(user);
  await app.signIn(user);
  await app.open("");
  await page.getByRole("tab", { name: "Profil" }).click();
  await pressButton(app, /^Exporter.*CSV/);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(app, "Exporter en CSV"),
  ]);
  await pressButton(app, "Retour");
  await pressButton(app, /^Importer/);
  await app.chooseFile(await download.path(), () => pressButton(app, "Choisir un fichier"));

  await expect(page.getByRole("button", { name: /Ignorés\s*6/ })).toBeVisible();
});
