// Prepares threads and messages through the API.
import { randomUUID } from "node:crypto";

import { createSeller, publishListing } from "./listings";
import { createUser, type TestUser } from "./users";

import { readData } from "@/api/client";

export async function createThread() {
  const [seller, buyer] = await Promise.all([createSeller(), createUser()]);
  const listing = await publishListing(seller);
  const thread = await readData(buyer.api.POST("/threads", { body: { listingId: listing.id } }));
  return { seller, buyer, threadId: thread.id };
}

export function sendMessage({ api }: TestUser, threadId: string, text: string) {
  return api.POST("/messages", { body: { id: randomUUID(), threadId, text } });
}
