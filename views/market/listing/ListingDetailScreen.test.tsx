import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ListingDetailScreen } from "./ListingDetailScreen";

import { invalidateRoutes } from "@/stores/queryClient";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildListing } from "@/test/builders/listing";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const params = { listingId: "listing-1" };

async function renderListing(listing = buildListing(), userId = "buyer-1") {
  const api = { "GET /listings/{id}": listing, "DELETE /listings/{id}": null };
  const result = await renderScreen(ListingDetailScreen, { params, api, profile: { id: userId } });
  await screen.findByText("Super Metroid");
  return result;
}

test("shows the seller's rating", async () => {
  await renderListing();

  expect(screen.getByText("★ 4,9 (31)")).toBeOnTheScreen();
});

test.each([
  ["Acheter", { name: "Checkout", params }],
  ["Message", { name: "Thread", params }],
  [
    "Signaler l’annonce",
    { name: "ReportForm", params: { targetType: "listing", targetId: "listing-1" } },
  ],
])("the button %s opens its screen", async (name, expectedNavigation) => {
  const { navigations } = await renderListing();

  fireEvent.press(screen.getByRole("button", { name }));

  expect(navigations).toEqual([expectedNavigation]);
});

test("shares the public link", async () => {
  const { device } = await renderListing();

  fireEvent.press(screen.getByRole("button", { name: "Partager" }));

  expect(device.sharing.shareLink).toHaveBeenCalledWith({
    title: "Super Metroid",
    url: "https://vitrine.test/shared/listings/listing-1",
  });
});

test("a press on a photo opens it in the viewer", async () => {
  await renderListing();

  fireEvent.press(screen.getByRole("button", { name: "Agrandir la photo 2" }));

  expect(screen.getByRole("radio", { name: "Photo 2" })).toBeChecked();
});

test("a listing reserved by another buyer cannot be bought", async () => {
  await renderListing(buildListing({ status: "reserved" }));

  expect(screen.queryByRole("button", { name: "Acheter" })).not.toBeOnTheScreen();
});

test("the buyer who holds the reservation can resume the checkout", async () => {
  const { navigations } = await renderListing(
    buildListing({ status: "reserved", orderId: "order-1" }),
  );

  fireEvent.press(screen.getByRole("button", { name: "Reprendre l’achat" }));

  expect(navigations).toEqual([{ name: "Checkout", params }]);
});

test("tells the buyer that the reservation is theirs", async () => {
  await renderListing(buildListing({ status: "reserved", orderId: "order-1" }));

  expect(screen.getByText(/Ce jeu vous est réservé/)).toBeOnTheScreen();
});

test("the seller withdraws the listing after confirming", async () => {
  await renderListing(buildListing(), "seller-1");

  fireEvent.press(screen.getByRole("button", { name: "Retirer" }));
  fireEvent.press(await screen.findByRole("button", { name: "Retirer l’annonce" }));

  await waitFor(() => expect(fakeApi.getRequests("DELETE /listings/listing-1")).toHaveLength(1));
});

test("the seller lists a withdrawn copy again", async () => {
  const { id: sellerId } = storeCollection([buildCopy({ id: "copy-1" })]);
  const listing = buildListing({ sellerId, status: "withdrawn" });
  const { navigations } = await renderListing(listing, sellerId);

  fireEvent.press(screen.getByRole("button", { name: "Remettre en vente" }));

  expect(navigations).toEqual([{ name: "ListingForm", params: { copyId: "copy-1" } }]);
});

test("does not offer to list a deleted copy again", async () => {
  await renderListing(buildListing({ status: "withdrawn" }), "seller-1");

  expect(screen.queryByRole("button", { name: "Remettre en vente" })).not.toBeOnTheScreen();
});

test("says when the listing is no longer available", async () => {
  const api = { "GET /listings/{id}": replyWithError(404, "listing_not_found") };
  await renderScreen(ListingDetailScreen, { params, api });

  expect(await screen.findByText("Cette annonce n’est plus disponible")).toBeOnTheScreen();
});

test("stops offering a listing that was withdrawn after it loaded", async () => {
  await renderListing();
  fakeApi.reply({ "GET /listings/{id}": replyWithError(404, "listing_not_found") });

  void invalidateRoutes("/listings");

  await screen.findByText("Cette annonce n’est plus disponible");
  expect(screen.queryByRole("button", { name: "Acheter" })).not.toBeOnTheScreen();
});
