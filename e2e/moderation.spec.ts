import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createUser, expect, getDemoUser, test } from "./support";
import { createSeller, publishListing } from "./support/listings";

/** The queue also holds the demo's cases, which come first. */
async function goToCase(page: Page, reason: string) {
  await expect(page.getByText(/^1 sur \d+$/)).toBeVisible();
  for (let position = 2; !(await page.getByText(reason).isVisible()); position += 1) {
    await page.getByRole("button", { name: "Suivant" }).click();
    await expect(page.getByText(new RegExp(`^${position} sur`))).toBeVisible();
  }
}

async function confirmDecision(page: Page, explanation: string) {
  await page.getByLabel("Motif").fill(explanation);
  await page.getByRole("button", { name: "Confirmer" }).click();
  await expect(page.getByText("Décision enregistrée")).toBeVisible();
}

// Both tests page through the one queue, which each would shift under the other.
test.describe.configure({ mode: "default" });

test("a reported listing is hidden, then restored from the log", async ({
  app,
  page,
  openSecondApp,
}) => {
  const seller = await createSeller();
  const listing = await publishListing(seller);
  const params = { path: { listing_id: listing.id } };
  const getStatus = async () =>
    (await seller.api.GET("/listings/{listing_id}", { params })).data?.status;
  const reason = `Étiquette suspecte ${randomUUID()}`;
  await app.signIn(await createUser());
  await app.open(`report/listing/${listing.id}`);
  await page.getByRole("radio", { name: /Reproduction/ }).click();
  await page.getByLabel("Précisions").fill(reason);
  await app.expectAccessible();
  await page.getByRole("button", { name: "Envoyer le signalement" }).click();
  await expect(page.getByText("Merci, c’est signalé")).toBeVisible();

  const moderatorApp = await openSecondApp();
  await moderatorApp.signIn(await getDemoUser("ines"));
  await moderatorApp.open("moderation/reports");
  await goToCase(moderatorApp.page, reason);
  await moderatorApp.expectAccessible();
  await moderatorApp.page.getByRole("button", { name: "Masquer" }).click();
  await confirmDecision(moderatorApp.page, "C’est une reproduction.");
  expect(await getStatus()).toBe("hidden");

  await moderatorApp.open("moderation/log");
  await moderatorApp.page.getByRole("button", { name: "Rétablir" }).first().click();
  await confirmDecision(moderatorApp.page, "Le vendeur a fourni la facture.");
  expect(await getStatus()).toBe("active");
});

test("a suspension appears at once in the user's open app", async ({
  app,
  page,
  openSecondApp,
}) => {
  const [user, reporter] = await Promise.all([createUser(), createUser()]);
  const reason = `Insultes ${randomUUID()}`;
  await reporter.api.POST("/reports", {
    body: { targetType: "user", targetId: user.profile.id, category: "abuse", reason },
  });
  await app.signIn(user);
  await app.open("profile");

  const moderatorApp = await openSecondApp();
  await moderatorApp.signIn(await getDemoUser("ines"));
  await moderatorApp.open("moderation/reports");
  await goToCase(moderatorApp.page, reason);
  await moderatorApp.page.getByRole("button", { name: "Suspendre" }).click();
  await confirmDecision(moderatorApp.page, "Propos insultants.");

  await expect(page.getByText(/Compte suspendu depuis/)).toBeVisible();
  await expect(page.getByText(/Propos insultants/)).toBeVisible();
});
