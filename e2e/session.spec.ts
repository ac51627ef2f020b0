import { buildEmail, createUser, expect, test } from "./support";

test("signing up opens the collection", async ({ app, page }) => {
  await app.open("sign-up");

  await page.getByLabel("Pseudo").fill("Dominique");
  await page.getByRole("textbox", { name: "Adresse e-mail" }).fill(buildEmail());
  await page.getByRole("textbox", { name: "Mot de passe" }).fill("correct horse battery");
  await page.getByRole("button", { name: "Créer mon compte" }).click();

  await expect(page.getByRole("tab", { name: "Collection", selected: true })).toBeVisible();
});

test("a link opened while signed out is followed after signing in", async ({ app, page }) => {
  const { email, password } = await createUser();
  await app.open("progress");

  await page.getByRole("textbox", { name: "Adresse e-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Mot de passe" }).fill(password);
  await page.getByRole("button", { name: "Se connecter", exact: true }).click();

  await expect(page.getByRole("tab", { name: "Progrès", selected: true })).toBeVisible();
});

test("a cold start with no network stays signed in", async ({ app, page }) => {
  await app.signIn(await createUser());
  await app.goOffline();

  await app.open();

  await expect(page.getByRole("tab", { name: "Collection", selected: true })).toBeVisible();
});

test("an expired access token is refreshed without signing out", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn({ ...user, tokens: { ...user.tokens, accessToken: "expired" } });
  const profileResponse = page.waitForResponse(
    (response) => response.url().endsWith("/me") && response.ok(),
  );

  await app.open();

  expect(await (await profileResponse).json()).toMatchObject({ id: user.profile.id });
});

test("a revoked session returns to sign-in", async ({ app, page }) => {
  const user = await createUser();
  await user.api.POST("/auth/sign-out", { body: { refreshToken: user.tokens.refreshToken } });
  await app.signIn(user);

  await app.open();

  await expect(page.getByRole("button", { name: "Se connecter", exact: true })).toBeVisible();
});

test("the sign-in screen passes the accessibility checks", async ({ app }) => {
  await app.open();

  await app.expectAccessible();
});
