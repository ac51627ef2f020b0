import { expect, getDemoUser, readData, test } from "./support";
import { createSeriesOwner } from "./support/progress";

test("acceptance check 11: the third game of a set shows 100% and grants 100 XP", async ({
  app,
  page,
}) => {
  const { user, gameSet, missingGames } = await createSeriesOwner(2);
  await app.signIn(user);
  await app.open(`sets/${gameSet.id}`);
  await expect(page.getByText("2 sur 3")).toBeVisible();

  await page.getByRole("button", { name: `${missingGames[0]!.title} ·` }).click();
  await page.getByRole("button", { name: "Ajouter à ma collection" }).click();
  await page.getByText("Ajouter un exemplaire").waitFor();
  await page.getByRole("button", { name: "Ajouter à ma collection" }).last().click();

  await expect(page.getByText("Set terminé !")).toBeVisible({ timeout: 20_000 });
  await page.getByRole("tab", { name: "Progrès" }).click();
  await expect(page.getByRole("button", { name: /Pikmin · PAL.*100\s%/ })).toBeVisible();
  await page.getByRole("button", { name: /130 XP/ }).click();
  await expect(page.getByText("+100 XP")).toBeVisible();
});

test("a celebration is reported as seen once it is shown", async ({ app, page }) => {
  const { user } = await createSeriesOwner(1);
  await app.signIn(user);

  // The banner lasts three seconds, so the wait starts before the app does.
  await Promise.all([
    page.getByText("Nouveau badge : 1er jeu").waitFor({ timeout: 60_000 }),
    app.open("progress"),
  ]);

  await expect.poll(() => readData(user.api.GET("/progress/celebrations"))).toEqual({ items: [] });
});

test("a wish and its maximum price are readable after an offline start", async ({ app, page }) => {
  const { user, missingGames } = await createSeriesOwner(0);
  const game = missingGames[0]!;
  await app.signIn(user);
  await app.open(`games/${game.id}`);
  await page.getByRole("button", { name: "Ajouter à mes envies" }).click();
  await page.getByRole("button", { name: "Fixer un prix" }).click();
  await page.getByLabel("Prix maximum").fill("25");
  await page.getByRole("button", { name: "Enregistrer" }).click();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"maxPrice":2500'));

  await app.goOffline();
  await app.open("wishlist");

  await expect(page.getByRole("button", { name: /Pikmin.*Max\. 25/ })).toBeVisible();
});

for (const [path, text] of Object.entries({
  progress: "Badges",
  badges: "Obtenus",
  sets: "Metroid · PAL",
  portfolio: "Par console",
  wishlist: "Complet",
})) {
  test(`the ${path} screen passes the accessibility rules`, async ({ app, page }) => {
    await app.signIn(await getDemoUser("camille"));
    await app.open(path);
    await page.getByText(text).last().waitFor();

    await app.expectAccessible();
  });
}
