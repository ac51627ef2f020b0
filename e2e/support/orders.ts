// Takes a purchase to a given status through the API and the stand-in payment page.
import { API_URL } from "./environment";
import { createSeller, publishListing } from "./listings";
import { createUser, type TestUser } from "./users";

import { readData } from "@/api/client";

export const ADDRESS = {
  name: "Malik Benali",
  line1: "27 rue de Gand",
  postcode: "59800",
  city: "Lille",
  country: "FR",
};

export async function createListingAndBuyer() {
  const [seller, buyer] = await Promise.all([createSeller("Sacha"), createUser("Malik")]);
  return { seller, buyer, listingId: (await publishListing(seller)).id };
}

export function reserveListing(buyer: TestUser, listingId: string) {
  const body = { listingId, address: ADDRESS, expectedTotal: 3500 };
  return readData(buyer.api.POST("/orders", { body }));
}

export async function submitPaymentPage(paymentUrl: string | null, choice: "pay" | "refuse") {
  await fetch(API_URL + paymentUrl, { method: "POST", body: new URLSearchParams({ choice }) });
}

export async function createShippedOrder() {
  const { seller, buyer, listingId } = await createListingAndBuyer();
  const { id: orderId, paymentUrl } = await reserveListing(buyer, listingId);
  await submitPaymentPage(paymentUrl, "pay");
  await seller.api.PATCH("/orders/{order_id}", {
    params: { path: { order_id: orderId } },
    body: { status: "shipped", carrier: "colissimo", trackingNumber: "6A12345678901" },
  });
  return { seller, buyer, orderId };
}
