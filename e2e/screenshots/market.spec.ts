import { createUser, readData, type TestUser } from "../support";
import { addCopy, findPalGame } from "../support/copies";
import { addCopyWithPhoto, createSeller } from "../support/listings";
import { defineScreenshots } from "../support/screenshots";

async function findListing({ api }: TestUser, q: string) {
  return (await readData(api.GET("/listings", { params: { query: { q } } }))).items[0]!;
}

function buildListingPath(title: string) {
  return async (user: TestUser) => `listings/${(await findListing(user, title)).id}`;
}

function buildGameListingsPath(title: string) {
  return async (user: TestUser) => `games/${(await findPalGame(user, title)).id}/listings`;
}

async function findSellerPath(user: TestUser) {
  return `users/${(await findListing(user, "Final Fantasy VII")).sellerId}`;
}

async function findThreadPath({ api }: TestUser) {
  return `threads/${(await readData(api.GET("/threads"))).items[0]!.id}`;
}

async function openThreadPath(user: TestUser) {
  const body = { listingId: (await findListing(user, "Shenmue")).id };
  return `threads/${(await readData(user.api.POST("/threads", { body }))).id}`;
}

const NEW_USER = { user: createUser };

defineScreenshots("market", [
  {
    name: "feed",
    path: "market",
    empty: { act: ({ page }) => page.getByRole("searchbox").fill("introuvable") },
  },
  {
    name: "feed-price",
    path: "market",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.market.feed.price, exact: true }).click(),
  },
  { name: "listing", path: buildListingPath("Final Fantasy VII") },
  {
    name: "listing-details",
    path: buildListingPath("Shenmue"),
    states: ["data"],
    act: ({ page, text }) => page.getByText(text.market.listing.report).scrollIntoViewIfNeeded(),
  },
  {
    name: "listing-photo",
    path: buildListingPath("Final Fantasy VII"),
    states: ["data"],
    act: ({ page }) => page.getByRole("button", { name: /photo 1/ }).click(),
  },
  { name: "listing-own", path: buildListingPath("Tekken 3"), states: ["data"] },
  {
    name: "listing-form",
    user: createSeller,
    path: async (user) => `copies/${(await addCopyWithPhoto(user)).id}/sell`,
  },
  {
    name: "listing-form-blocked",
    ...NEW_USER,
    path: async (user) => `copies/${(await addCopy(user)).id}/sell`,
    states: ["data"],
  },
  { name: "my-listings", user: "lea", path: "my-listings", empty: NEW_USER },
  {
    name: "game-listings",
    path: buildGameListingsPath("Super Metroid"),
    empty: { path: buildGameListingsPath("Crash Bandicoot") },
  },
  {
    name: "profile",
    path: findSellerPath,
    empty: { ...NEW_USER, path: async ({ profile }) => `users/${profile.id}` },
  },
  {
    name: "profile-ratings",
    path: findSellerPath,
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("radio", { name: text.market.profile.tabs.ratings }).click(),
  },
  { name: "threads", path: "threads", empty: NEW_USER },
  {
    name: "thread",
    path: findThreadPath,
    empty: {
      ...NEW_USER,
      path: openThreadPath,
    },
  },
  { name: "notifications", path: "notifications", empty: NEW_USER },
]);
