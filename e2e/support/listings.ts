// Prepares sellers and listings through the API.
import { addCopy, dismissCelebrations, findAcceptanceGame } from "./copies";
import { API_URL } from "./environment";
import { waitForMailLink } from "./mail";
import { createUser, type TestUser } from "./users";

import { readData } from "@/api/client";
import { uploadPhoto } from "@/api/media";
import type { Schemas } from "@/api/types";

const IBAN = "FR7630006000011234567890189";

export async function verifyEmail({ email }: TestUser) {
  const { pathname, searchParams } = await waitForMailLink(email, "/verify-email");
  await fetch(API_URL + pathname, { method: "POST", body: searchParams });
}

/** A new user who can publish: their address is verified and their payout account is active. */
export async function createSeller(displayName = "Sacha") {
  const seller = await createUser(displayName);
  await verifyEmail(seller);
  await seller.api.PUT("/me/payout-account", { body: { holderName: displayName, iban: IBAN } });
  return seller;
}

/** Adds a complete copy of the acceptance game, with the game's cover as its photo. */
export async function addCopyWithPhoto(user: TestUser) {
  const game = await findAcceptanceGame(user);
  const cover = await (await fetch(API_URL + game.coverUrl)).blob();
  const photoUrls = [await uploadPhoto(user.api, cover)];
  const copy = await addCopy(user, { gameId: game.id, photoUrls });
  await dismissCelebrations(user);
  return copy;
}

/** Publishes a new copy at 30 € + 5 € shipping. */
export async function publishListing(
  seller: TestUser,
  fields: Partial<Schemas["CreateListingRequest"]> = {},
) {
  const { id: copyId, photoUrls } = await addCopyWithPhoto(seller);
  const body = { copyId, photoUrls, price: 3000, shippingCost: 500, ...fields };
  return readData(seller.api.POST("/listings", { body }));
}
