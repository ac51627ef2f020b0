import type { Page } from "@playwright/test";

import { createUser, expect, test } from "./support";
import { addCopy, findAcceptanceGame, findPalGame, listCopies } from "./support/copies";

const getCopyRows = (page: Page) => page.getByRole("button", { name: / · (PAL|NTSC|JAP)/ });

test("acceptance check 1: a new account sees the first scan prompt and a total of €0", async ({
  app,
  page,
}) => {
  await app.signIn(await createUser());

  await app.open("collection");

  await expect(page.getByRole("heading", { name: "Scannez votre premier jeu" })).toBeVisible();
  await expect(page.getByText("0 €", { exact: true })).toBeVisible();
  await app.expectAccessible();
});

test("acceptance check 5: a complete copy without its manual is worth €35.00", async ({
  app,
  page,
}) => {
  const user = await createUser();
  const game = await findAcceptanceGame(user);
  await app.signIn(user);
  await app.open(`copy-form?gameId=${game.id}`);

  await page.getByRole("checkbox", { name: "Notice" }).click();
  await app.expectAccessible();
  await page.getByRole("button", { name: "Ajouter à ma collection" }).click();
  await getCopyRows(page).filter({ hasNotText: "En attente" }).click();

  await expect(page.getByText("Cote actuelle")).toBeVisible();
  await expect(page.getByText("35,00 €").filter({ visible: true })).toBeVisible();
  expect(await listCopies(user)).toMatchObject([{ value: 3500 }]);
  await app.expectAccessible();
});

test("acceptance check 6: duplicates only shows both copies and no others", async ({
  app,
  page,
}) => {
  const user = await createUser();
  await addCopy(user);
  await addCopy(user, { condition: "loose" });
  await addCopy(user, { region: "JAP" });
  await addCopy(user, { gameId: (await findPalGame(user, "Super Metroid")).id });
  await app.signIn(user);
  await app.open("collection");
  await expect(getCopyRows(page)).toHaveCount(4);

  await page.getByRole("checkbox", { name: "Doublons" }).click();

  const duplicateRow = /Crash Bandicoot.*PAL.*×2/;
  await expect(getCopyRows(page)).toHaveText([duplicateRow, duplicateRow]);
  await app.expectAccessible();
});

test("an edit is saved and shown in the list", async ({ app, page }) => {
  const user = await createUser();
  await addCopy(user);
  await app.signIn(user);
  await app.open("collection");

  await getCopyRows(page).click();
  await page.getByRole("button", { name: "Modifier" }).click();
  await page.getByRole("radio", { name: /Neuf/ }).click();
  await page.getByLabel("Prix d’achat").fill("12,50");
  await page.getByRole("button", { name: "Enregistrer" }).click();

  await expect(getCopyRows(page)).toContainText("90,00");
  expect(await listCopies(user)).toMatchObject([{ condition: "new", purchasePrice: 1250 }]);
});

test("a copy added on another device appears without a refresh", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);
  await app.open("collection");
  await page.getByRole("heading", { name: "Scannez votre premier jeu" }).waitFor();

  await addCopy(user);

  await expect(getCopyRows(page)).toHaveCount(1);
});

test("swiping a copy left offers to sell it", async ({ app, page }) => {
  const user = await createUser();
  await addCopy(user);
  await app.signIn(user);
  await app.open("collection");

  await app.swipeLeft(getCopyRows(page));
  await page.getByRole("button", { name: "Vendre", exact: true }).click();

  await expect(page).toHaveURL(/\/sell$/);
});

test("deleting the last copy returns to the first scan prompt", async ({ app, page }) => {
  const user = await createUser();
  const copy = await addCopy(user);
  await app.signIn(user);
  await app.open(`copies/${copy.id}`);

  await page.getByRole("button", { name: "Modifier" }).click();
  await page.getByLabel("Note privée").fill("Unsaved text");
  await page.getByRole("button", { name: "Supprimer cet exemplaire" }).click();
  await page.getByRole("button", { name: "Supprimer", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Scannez votre premier jeu" })).toBeVisible();
  expect(await listCopies(user)).toEqual([]);
});
