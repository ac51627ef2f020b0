import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { buildEmail, createUser, expect, test, type AppDriver } from "./support";
import { waitForMailLink } from "./support/mail";

async function signInWithProvider(app: AppDriver, email: string) {
  const popupOpened = app.page.waitForEvent("popup");
  await app.page.getByRole("button", { name: /^Continuer avec/ }).click();
  const popup = await popupOpened;
  await popup.getByLabel("E-mail").fill(email);
  await popup.getByRole("button", { name: "Continue" }).click();
}

/** Answers the next export request as the server does ten minutes after sign-in. */
function requireReauthentication(page: Page) {
  const json = { code: "reauthentication_required", detail: "" };
  return page.route("**/me/export", (route) => route.fulfill({ status: 403, json }), { times: 1 });
}

test("a forgotten password is replaced through the mailed link", async ({ app, page }) => {
  const { email } = await createUser();
  await app.open("sign-in");
  await page.getByLabel("Adresse e-mail").fill(email);
  await page.getByRole("link", { name: /Mot de passe oublié/ }).click();
  await page.getByRole("button", { name: "Envoyer le lien" }).click();
  await expect(page.getByText("Consultez vos e-mails")).toBeVisible();

  await page.goto((await waitForMailLink(email, "/reset-password")).href);
  await app.expectAccessible();
  await page.getByLabel("Nouveau mot de passe").fill("majora's mask");
  await page.getByRole("button", { name: "Enregistrer" }).click();
  await expect(page.getByRole("heading", { name: "Mot de passe modifié" })).toBeVisible();

  await app.open("sign-in");
  await page.getByLabel("Adresse e-mail").fill(email);
  await page.getByLabel("Mot de passe", { exact: true }).fill("majora's mask");
  await page.getByRole("button", { name: "Se connecter" }).click();
  await expect(page.getByText("Scannez votre premier jeu")).toBeVisible();
});

test("verifying the address in a browser clears the notice in the open app", async ({
  app,
  page,
  context,
}) => {
  const user = await createUser();
  await app.signIn(user);
  await app.open("profile");
  await expect(page.getByText("Confirmez votre adresse pour vendre")).toBeVisible();
  await app.expectAccessible();

  const mailPage = await context.newPage();
  await mailPage.goto((await waitForMailLink(user.email, "/verify-email")).href);
  await mailPage.getByRole("button", { name: "Confirmer mon adresse" }).click();

  await expect(page.getByText("Confirmez votre adresse pour vendre")).toBeHidden();
});

test("a mistyped address is corrected from the verification notice", async ({ app, page }) => {
  const correctedEmail = buildEmail();
  await app.signIn(await createUser());
  await app.open("profile");

  await page.getByRole("link", { name: "Corriger l’adresse" }).click();
  await page.getByLabel("Nouvelle adresse").fill(correctedEmail);
  await page.getByRole("button", { name: "Changer d’adresse" }).click();

  await expect(page.getByText(`Ouvrez le lien envoyé à ${correctedEmail}`)).toBeVisible();
});

test("an account from a provider exports its data after signing in there again", async ({
  app,
  page,
}) => {
  const email = buildEmail();
  await app.open("sign-in");
  await signInWithProvider(app, email);
  await expect(page.getByText("Scannez votre premier jeu")).toBeVisible();
  await app.open("settings/account");
  await requireReauthentication(page);

  await page.getByText("Télécharger mes données").click();
  const downloadStarted = page.waitForEvent("download");
  await signInWithProvider(app, email);

  const content = await readFile(await (await downloadStarted).path(), "utf-8");
  expect(JSON.parse(content).profile.email).toBe(email);
});

test("changing the password signs the other phone out at once", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);
  await app.open("profile");
  await expect(page.getByText("Voir mon profil public")).toBeVisible();
  const { email, password } = user;
  const { data: otherTokens } = await user.api.POST("/auth/sign-in", { body: { email, password } });

  await user.api.PUT("/auth/password", {
    headers: { Authorization: `Bearer ${otherTokens!.accessToken}` },
    body: { currentPassword: password, newPassword: "majora's mask" },
  });

  await expect(page.getByRole("button", { name: "Se connecter" })).toBeVisible();
});

test("the chosen language is stored on the account", async ({ app, page }) => {
  const user = await createUser();
  await app.signIn(user);
  await app.open("profile");

  await page.getByText("Langue").click();
  await page.getByRole("radio", { name: "English" }).click();

  await expect.poll(async () => (await user.api.GET("/me")).data?.language).toBe("en");
});

test("a deleted account can no longer sign in", async ({ app, page }) => {
  const user = await createUser();
  const { email, password } = user;
  await app.signIn(user);
  await app.open("settings/deletion");

  await page.getByRole("button", { name: "Supprimer définitivement" }).click();
  await page.getByRole("button", { name: "Supprimer", exact: true }).click();

  await expect(page.getByRole("button", { name: "Se connecter" })).toBeVisible();
  await expect(user.api.POST("/auth/sign-in", { body: { email, password } })).rejects.toThrow(
    "invalid_credentials",
  );
});
