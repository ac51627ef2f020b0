import { fireEvent, screen } from "@testing-library/react-native";

import { SellerProfileScreen } from "./SellerProfileScreen";

import { buildListing } from "@/test/builders/listing";
import { buildPage } from "@/test/builders/page";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const createdAt = "2026-01-04T12:00:00Z";

async function renderProfile(userId = "buyer-1") {
  const listing = buildListing();
  const rating = {
    id: "rating-1",
    stars: 5,
    comment: "Parfait",
    raterName: null,
    isFromBuyer: true,
    createdAt,
  };
  await renderScreen(SellerProfileScreen, {
    params: { userId: "seller-1" },
    profile: { id: userId },
    api: {
      "GET /users/{id}": { ...listing.seller, createdAt, saleCount: 2, isBlocked: false },
      "GET /users/{id}/ratings": buildPage([rating]),
      "GET /listings": buildPage([listing]),
    },
  });
  await screen.findByText("Super Metroid");
}

test("requests only the listings of that seller", async () => {
  await renderProfile();

  expect(fakeApi.getRequests("GET /listings")[0]?.query).toMatchObject({ sellerId: "seller-1" });
});

test("shows the rating of a deleted account without a name", async () => {
  await renderProfile();

  fireEvent.press(screen.getByRole("radio", { name: "Évaluations" }));

  expect(await screen.findByText("Ancien membre")).toBeOnTheScreen();
});

test("users cannot report or block themselves", async () => {
  await renderProfile("seller-1");

  expect(screen.queryByRole("button", { name: "Plus d’actions" })).not.toBeOnTheScreen();
});
