import { createUser, expect, readData, test } from "./support";
import { addCopy } from "./support/copies";
import { addCopyWithPhoto, createSeller, publishListing } from "./support/listings";
import { createThread, sendMessage } from "./support/messages";

test("acceptance check 7: selling without a payout account prompts to set one up", async ({
  app,
  page,
}) => {
  const user = await createUser();
  const copy = await addCopy(user);
  await app.signIn(user);
  await app.open(`copies/${copy.id}`);

  await page.getByRole("button", { name: "Vendre cet exemplaire" }).click();

  await expect(page.getByText("Configurez vos versements")).toBeVisible();
  await expect(page.getByRole("button", { name: "Publier l’annonce" })).toBeHidden();
  await page.getByRole("button", { name: "Configurer mes versements" }).click();
  await expect(page.getByRole("textbox", { name: "IBAN" })).toBeVisible();
});

test("a duplicate with a photo is published in three taps", async ({ app, page }) => {
  const seller = await createSeller();
  await addCopyWithPhoto(seller);
  await addCopyWithPhoto(seller);
  await app.signIn(seller);
  await app.open("collection");

  await page
    .getByRole("button", { name: /Crash Bandicoot/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Vendre cet exemplaire" }).click();
  await page.getByRole("button", { name: "Publier l’annonce" }).click();

  await expect(page.getByRole("heading", { name: "Annonce", exact: true })).toBeVisible();
  expect((await readData(seller.api.GET("/me/listings"))).items).toMatchObject([
    { status: "active", price: 4500 },
  ]);
});

test("an edited price shows on the listing", async ({ app, page }) => {
  const seller = await createSeller();
  await app.signIn(seller);
  await app.open(`listings/${(await publishListing(seller)).id}`);

  await page.getByRole("button", { name: "Modifier" }).click();
  await page.getByRole("textbox", { name: "Prix" }).fill("27");
  await page.getByRole("button", { name: "Enregistrer" }).click();

  await expect(page.getByText("27 €")).toBeVisible();
});

test("searching the feed leads to a listing", async ({ app, page }) => {
  await app.signIn(await createUser());
  await app.open("market");

  await page.getByRole("searchbox").fill("majora");
  await expect(page.getByRole("button", { name: /Majora/ }).first()).toBeVisible();
  await app.expectAccessible();
  await page
    .getByRole("button", { name: /Majora/ })
    .first()
    .click();

  await expect(page.getByRole("button", { name: "Acheter" })).toBeVisible();
  await app.expectAccessible();
});

test("a double tap zooms a photo", async ({ app, page }) => {
  const seller = await createSeller();
  await app.signIn(seller);
  await app.open(`listings/${(await publishListing(seller)).id}`);
  await page.getByRole("button", { name: "Agrandir la photo 1" }).click();
  const photo = page.getByRole("img", { name: "Photo 1" });

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

test("blocking a seller hides their listings", async ({ app, page }) => {
  const seller = await createSeller();
  await publishListing(seller);
  await app.signIn(await createUser());
  await app.open(`users/${seller.profile.id}`);
  await expect(page.getByText("Crash Bandicoot")).toBeVisible();

  await page.getByRole("button", { name: "Plus d’actions" }).click();
  await page.getByRole("button", { name: "Bloquer" }).click();
  await expect(page.getByText("Bloquer Sacha ?")).toBeVisible();
  await page.getByRole("button", { name: "Bloquer" }).click();

  await expect(page.getByText("Crash Bandicoot")).toBeHidden();
});

test("a buyer's question reaches the seller live", async ({ app, page, openSecondApp }) => {
  const seller = await createSeller();
  const sellerApp = await openSecondApp();
  await sellerApp.signIn(seller);
  await sellerApp.open("market");
  await app.signIn(await createUser());
  await app.open(`listings/${(await publishListing(seller)).id}`);

  await page.getByRole("button", { name: "Message", exact: true }).click();
  await page.getByRole("textbox", { name: "Votre message" }).fill("Toujours dispo ?");
  await page.getByRole("button", { name: "Envoyer" }).click();

  await sellerApp.page.getByRole("button", { name: "Messages, 1 non lu" }).click();
  await expect(sellerApp.page.getByText("Toujours dispo ?")).toBeVisible();
});

test("messages received while offline appear after reconnecting", async ({ app, page }) => {
  const { seller, buyer, threadId } = await createThread();
  await app.signIn(buyer);
  await app.open(`threads/${threadId}`);
  await expect(page.getByText("Écrivez à Sacha")).toBeVisible();
  await app.goOffline();
  await sendMessage(seller, threadId, "Il est à vous !");

  await app.goOnline();

  await expect(page.getByText("Il est à vous !")).toBeVisible();
});

test("a message that failed offline is sent by a retry", async ({ app, page }) => {
  const { seller, buyer, threadId } = await createThread();
  await app.signIn(buyer);
  await app.open(`threads/${threadId}`);
  await expect(page.getByText("Écrivez à Sacha")).toBeVisible();
  await app.goOffline();
  await page.getByRole("textbox", { name: "Votre message" }).fill("Je le prends");
  await page.getByRole("button", { name: "Envoyer" }).click();
  await expect(page.getByText("Non envoyé")).toBeVisible();

  await app.goOnline();
  await page.getByRole("link", { name: "Réessayer" }).click();

  await expect.poll(() => readData(seller.api.GET("/messages/unread"))).toEqual({ unreadCount: 1 });
});
