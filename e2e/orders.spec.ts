import path from "node:path";

import type { Page } from "@playwright/test";

import { createUser, expect, getDemoUser, readData, test } from "./support";
import { addCopyWithPhoto, createSeller } from "./support/listings";
import {
  ADDRESS,
  createListingAndBuyer,
  createShippedOrder,
  reserveListing,
  submitPaymentPage,
} from "./support/orders";

const PHOTO_PATH = path.resolve("assets/icon.png");

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).click();
}

function fillField(page: Page, name: string, value: string) {
  return page.getByRole("textbox", { name }).fill(value);
}

async function fillAddress(page: Page) {
  await fillField(page, "Prénom et nom", ADDRESS.name);
  await fillField(page, "Numéro et rue", ADDRESS.line1);
  await fillField(page, "Code postal", ADDRESS.postcode);
  await fillField(page, "Ville", ADDRESS.city);
}

async function payOnProviderPage(page: Page, choice: string) {
  const [popup] = await Promise.all([page.waitForEvent("popup"), pressButton(page, /^Payer 35/)]);
  // The popup can close before Playwright sees the click finish.
  await Promise.all([popup.waitForEvent("close"), pressButton(popup, choice).catch(() => {})]);
}

async function rateOtherParty(page: Page, name: string, stars: string) {
  await pressButton(page, `Évaluer ${name}`);
  await page.getByRole("radio", { name: stars }).click();
  await pressButton(page, "Publier l’évaluation");
  await expect(page.getByText("Votre évaluation", { exact: true })).toBeVisible();
}

test("two collectors go from a listing to a mutual rating", async ({ app, openSecondApp }) => {
  test.slow();
  const [seller, buyer] = await Promise.all([createSeller("Sacha"), createUser("Malik")]);
  const buyerApp = await openSecondApp();
  const [sellerPage, buyerPage] = [app.page, buyerApp.page];

  await test.step("the seller lists a copy", async () => {
    await app.signIn(seller);
    await app.open(`copies/${(await addCopyWithPhoto(seller)).id}`);
    await pressButton(sellerPage, "Vendre cet exemplaire");
    await fillField(sellerPage, "Prix", "30");
    await fillField(sellerPage, "Livraison", "5");
    await pressButton(sellerPage, "Publier l’annonce");
    await expect(sellerPage.getByRole("heading", { name: "Annonce", exact: true })).toBeVisible();
  });

  await test.step("the buyer pays", async () => {
    const [listing] = (await readData(seller.api.GET("/me/listings"))).items;
    await buyerApp.signIn(buyer);
    await buyerApp.open(`listings/${listing!.id}`);
    await pressButton(buyerPage, "Acheter");
    await fillAddress(buyerPage);
    await payOnProviderPage(buyerPage, "Payer");
    await expect(buyerPage.getByText("Sacha prépare le colis")).toBeVisible();
  });

  await test.step("the seller ships", async () => {
    await pressButton(sellerPage, "Voir la commande");
    await expect(sellerPage.getByText(ADDRESS.line1)).toBeVisible();
    await pressButton(sellerPage, "J’ai expédié le colis");
    await fillField(sellerPage, "Numéro de suivi", "6A12345678901");
    await pressButton(sellerPage, "Confirmer l’envoi");
  });

  await test.step("the buyer confirms receipt and claims the copy", async () => {
    await expect(buyerPage.getByRole("link", { name: "Suivre le colis" })).toBeVisible();
    await pressButton(buyerPage, "J’ai bien reçu le jeu");
    await pressButton(buyerPage, "Confirmer la réception");
    await pressButton(buyerPage, "Ajouter à ma collection");
    await expect(buyerPage.getByText("Ajouté à votre collection")).toBeVisible();
  });

  await test.step("each rates the other", async () => {
    await rateOtherParty(buyerPage, "Sacha", "5 étoiles");
    await rateOtherParty(sellerPage, "Malik", "4 étoiles");
    await expect(buyerPage.getByText("Sacha vous a donné")).toBeVisible();
    await expect(sellerPage.getByText("Malik vous a donné")).toBeVisible();
  });

  await expect(sellerPage.getByText("Versement envoyé")).toBeVisible();
  expect((await readData(seller.api.GET("/copies"))).items).toEqual([]);
  expect((await readData(buyer.api.GET("/copies"))).items).toMatchObject([{ purchasePrice: 3000 }]);
});

test("a refused card can be retried", async ({ app, page }) => {
  const { buyer, listingId } = await createListingAndBuyer();
  await app.signIn(buyer);
  await app.open(`checkout/${listingId}`);
  await fillAddress(page);

  await payOnProviderPage(page, "Simuler un refus de carte");
  await expect(page.getByText("Paiement refusé")).toBeVisible();
  await app.expectAccessible();
  await payOnProviderPage(page, "Payer");

  await expect(page.getByText("Total payé")).toBeVisible();
});

test("an abandoned payment keeps the reservation and shows its time left", async ({
  app,
  page,
}) => {
  const { buyer, listingId } = await createListingAndBuyer();
  await app.signIn(buyer);
  await app.open(`checkout/${listingId}`);
  await fillAddress(page);

  await payOnProviderPage(page, "Abandonner");

  await expect(page.getByText("Paiement non terminé")).toBeVisible();
  await expect(page.getByRole("timer")).toContainText(/1\d:\d\d/);
});

test("a checkout resumes from the orders after the app was closed", async ({ app, page }) => {
  const { buyer, listingId } = await createListingAndBuyer();
  await reserveListing(buyer, listingId);
  await app.signIn(buyer);
  await app.open("orders");

  await pressButton(page, /À payer/);
  await pressButton(page, "Reprendre le paiement");
  await payOnProviderPage(page, "Payer");

  await expect(page.getByText("Total payé")).toBeVisible();
});

test("an app killed on the payment page restarts on the paid order", async ({ app, page }) => {
  const { buyer, listingId } = await createListingAndBuyer();
  await app.signIn(buyer);
  await app.open(`checkout/${listingId}`);
  await fillAddress(page);
  const [popup] = await Promise.all([page.waitForEvent("popup"), pressButton(page, /^Payer 35/)]);
  await page.goto("about:blank");
  await popup.waitForURL(/payments/);
  await submitPaymentPage(new URL(popup.url()).pathname, "pay");

  await app.open("payment-return");

  await expect(page.getByText("Total payé")).toBeVisible();
});

test("a payment made while the app was closed opens its order", async ({ app, page }) => {
  const { buyer, listingId } = await createListingAndBuyer();
  await submitPaymentPage((await reserveListing(buyer, listingId)).paymentUrl, "pay");
  await app.signIn(buyer);

  await app.open(`checkout/${listingId}`);

  await expect(page.getByText("Total payé")).toBeVisible();
});

test("a dispute with a photo ends in a refund", async ({ app, page }) => {
  const { buyer, orderId } = await createShippedOrder();
  await app.signIn(buyer);
  await app.open(`orders/${orderId}`);

  await pressButton(page, "Signaler un problème");
  await pressButton(page, /^Problème/);
  await page.getByRole("radio", { name: "Jeu abîmé ou défectueux" }).click();
  await fillField(page, "Que s’est-il passé", "Le disque est fendu.");
  await pressButton(page, "Ajouter une photo");
  await app.chooseFile(PHOTO_PATH, () => page.getByText("Choisir dans la galerie").click());
  await expect(page.getByRole("button", { name: "Retirer la photo 1" })).toBeVisible();
  await pressButton(page, "Ouvrir un litige");
  await expect(page.getByText("Litige en cours")).toBeVisible();
  await app.expectAccessible();

  const moderator = await getDemoUser("ines");
  await moderator.api.POST("/orders/{order_id}/dispute/resolution", {
    params: { path: { order_id: orderId } },
    body: { outcome: "refunded", isGameReturned: true, explanation: "La photo le montre." },
  });

  await expect(page.getByText("En totalité, sur le moyen de paiement utilisé")).toBeVisible();
});

test("a saved bank account shows only the end of its IBAN", async ({ app, page }) => {
  await app.signIn(await createUser());
  await app.open("payouts");
  await app.expectAccessible();

  await fillField(page, "Titulaire du compte", "Dominique Martin");
  await fillField(page, "IBAN", "fr76 3000 6000 0112 3456 7890 189");
  await pressButton(page, "Enregistrer");
  await expect(page.getByText("Compte bancaire enregistré")).toBeVisible();

  await app.open("payouts");
  await expect(page.getByText("•••• •••• 0189")).toBeVisible();
});
