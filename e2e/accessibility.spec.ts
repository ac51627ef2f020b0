// The WCAG rules on the collector's screens, in the dark theme. Each flow checks the light theme.
import { createUser, getDemoUser, test } from "./support";
import { findPalGame } from "./support/copies";
import { createPreview } from "./support/imports";
import { createSeriesOwner } from "./support/progress";

test.use({ colorScheme: "dark" });

const LOADED_TEXT_BY_PATH = {
  collection: "Super Metroid",
  search: "Final Fantasy VII",
  "new-game": "Créer la fiche",
  "offline-catalog": "Super Nintendo",
  scan: "Visez le code-barres",
  "scan/batch": "Votre lot est vide",
  xp: "+10 XP",
  import: "Fichiers reconnus",
  export: "Dans le fichier",
};

for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
  test(`the ${path} screen is accessible`, async ({ app, page }) => {
    await app.signIn(await getDemoUser("camille"));

    await app.open(path);
    await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

    await app.expectAccessible();
  });
}

test("the sign-up screen is accessible with its field errors", async ({ app, page }) => {
  await app.open("sign-up");

  await page.getByRole("button", { name: "Créer mon compte" }).click();
  await page.getByRole("alert").first().waitFor();

  await app.expectAccessible();
});

test("the camera permission screen is accessible", async ({ app, page }) => {
  await app.signIn(await createUser());
  await app.setCameraPermission("blocked");

  await app.open("scan");
  await page.getByText("Autorisez l’appareil photo").waitFor();

  await app.expectAccessible();
});

test("a set is accessible", async ({ app, page }) => {
  const { user, gameSet } = await createSeriesOwner(0);
  await app.signIn(user);

  await app.open(`sets/${gameSet.id}`);
  await page.getByRole("button", { name: /Pikmin 2/ }).waitFor();

  await app.expectAccessible();
});

test("a game's sales are accessible", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);

  await app.open(`games/${(await findPalGame(user, "Ico")).id}/sales`);
  await page
    .getByText(/,\d\d\s€/)
    .filter({ visible: true })
    .first()
    .waitFor();

  await app.expectAccessible();
});

test("an import's preview is accessible", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);

  await app.open(`imports/${(await createPreview(user)).id}`);
  await page.getByText("Reconnus").waitFor();

  await app.expectAccessible();
});
