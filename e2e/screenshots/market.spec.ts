import { createUser, readData, type TestUser } from "../support";
import { addCopy, dismissCelebrations, findPalGame } from "../support/copies";
import { addCopyWithPhoto, createSeller, publishListing } from "../support/listings";
import { sendMessage } from "../support/messages";
import { createListingAndBuyer, reserveListing } from "../support/orders";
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

async function publishHiddenListing(seller: TestUser) {
  const listing = await publishListing(seller);
  const body = { targetType: "listing", targetId: listing.id, category: "reproduction" } as const;
  for (const reporter of await Promise.all([createUser(), createUser(), createUser()]))
    await reporter.api.POST("/reports", { body });
  return listing;
}

async function publishWithdrawnListing(seller: TestUser) {
  const listing = await publishListing(seller);
  const params = { path: { listing_id: listing.id } };
  await seller.api.DELETE("/listings/{listing_id}", { params });
  return listing;
}

async function buildPhotolessFormPath(user: TestUser) {
  const copy = await addCopy(user);
  await dismissCelebrations(user);
  return `copies/${copy.id}/sell`;
}

async function buildHiddenGameFormPath(seller: TestUser) {
  await publishHiddenListing(seller);
  return `copies/${(await addCopyWithPhoto(seller)).id}/sell`;
}

async function buildReservedListingPath() {
  const { buyer, listingId } = await createListingAndBuyer();
  await reserveListing(buyer, listingId);
  return `listings/${listingId}`;
}

async function buildBlockedThreadPath(user: TestUser) {
  const listing = await findListing(user, "Shenmue");
  const thread = await readData(user.api.POST("/threads", { body: { listingId: listing.id } }));
  await sendMessage(user, thread.id, "Bonjour, il est toujours disponible ?");
  await user.api.PUT("/me/blocks/{user_id}", { params: { path: { user_id: listing.sellerId } } });
  return `threads/${thread.id}`;
}

const SELLER = { user: createSeller };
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
  {
    name: "feed-completion",
    path: "market",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.market.feed.completion }).click(),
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
    name: "listing-withdrawal",
    path: buildListingPath("Tekken 3"),
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.market.listing.withdraw }).click(),
  },
  { name: "listing-reserved", path: buildReservedListingPath, states: ["data"] },
  {
    name: "listing-hidden",
    ...SELLER,
    path: async (user) => `listings/${(await publishHiddenListing(user)).id}`,
    states: ["data"],
  },
  {
    name: "listing-withdrawn",
    ...SELLER,
    path: async (user) => `listings/${(await publishWithdrawnListing(user)).id}`,
    states: ["data"],
  },
  {
    name: "listing-unavailable",
    path: async () => `listings/${(await publishWithdrawnListing(await createSeller())).id}`,
    states: ["data"],
  },
  { name: "sell-picker", path: "sell", empty: NEW_USER },
  {
    name: "listing-form",
    ...SELLER,
    path: async (user) => `copies/${(await addCopyWithPhoto(user)).id}/sell`,
  },
  {
    name: "listing-form-blocked",
    ...NEW_USER,
    path: buildPhotolessFormPath,
    states: ["data"],
  },
  { name: "listing-form-hidden", ...SELLER, path: buildHiddenGameFormPath, states: ["data"] },
  {
    name: "listing-form-errors",
    ...SELLER,
    path: buildPhotolessFormPath,
    states: ["data"],
    async act({ page, text }) {
      await page.getByRole("textbox", { name: text.market.form.price }).fill("0");
      await page.getByRole("button", { name: text.market.form.publish }).click();
    },
  },
  {
    name: "listing-form-edit",
    path: buildListingPath("Tekken 3"),
    states: ["data"],
    act: ({ page, text }) => page.getByRole("button", { name: text.common.edit }).click(),
  },
  {
    name: "listing-form-listed",
    path: async (user) => `copies/${(await findListing(user, "Tekken 3")).copyId}/sell`,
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
  {
    name: "profile-menu",
    path: findSellerPath,
    states: ["data"],
    act: ({ page, text }) => page.getByRole("button", { name: text.common.moreActions }).click(),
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
  {
    name: "thread-unsent",
    path: findThreadPath,
    states: ["data"],
    async act({ app, page, text }) {
      await page.getByText("Bonjour Camille").waitFor();
      await app.goOffline();
      await page.getByRole("textbox").fill("Parfait, je le prends !");
      await page.getByRole("button", { name: text.market.threads.send }).click();
    },
  },
  { name: "thread-blocked", ...NEW_USER, path: buildBlockedThreadPath, states: ["data"] },
  { name: "notifications", path: "notifications", empty: NEW_USER },
]);
