import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MarketScreen } from "./MarketScreen";

import { getOfflineData } from "@/sync/runtime";
import { buildListing } from "@/test/builders/listing";
import { buildPage } from "@/test/builders/page";
import { fakeApi, neverReply } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

async function renderFeed(listing = buildListing()) {
  const result = await renderScreen(MarketScreen, {
    api: { "GET /listings": buildPage([listing]) },
  });
  await screen.findByText("Super Metroid");
  return result;
}

function expectLastQuery(expectedQuery: object) {
  return waitFor(() =>
    expect(fakeApi.getRequests("GET /listings").at(-1)?.query).toMatchObject(expectedQuery),
  );
}

async function submitPriceRange(minimum: string, maximum: string) {
  fireEvent.press(screen.getByRole("button", { name: "Prix" }));
  fireEvent.changeText(await screen.findByLabelText("Minimum"), minimum);
  fireEvent.changeText(screen.getByLabelText("Maximum"), maximum);
  fireEvent.press(screen.getByRole("button", { name: "Voir les annonces" }));
}

test("a tile says how far the price is below the estimate", async () => {
  await renderFeed(buildListing({ price: 4000, estimate: 5000 }));

  expect(screen.getByText("20 % sous la cote")).toBeOnTheScreen();
});

test("a tile warns that the game is already owned", async () => {
  await renderFeed(buildListing({ ownedCount: 2 }));

  expect(screen.getByText("Déjà possédé ×2")).toBeOnTheScreen();
});

test("a tile counts a copy that was added after the feed loaded", async () => {
  const listing = buildListing({ ownedCount: 0 });
  const { device } = await renderScreen(MarketScreen, {
    profile: { id: "recent-buyer" },
    api: { "GET /listings": buildPage([listing]) },
  });
  await screen.findByText("Super Metroid");

  await act(() =>
    getOfflineData("recent-buyer", device.files).collection.addCopies([{ game: listing.game }]),
  );

  expect(screen.getByText("Déjà possédé ×1")).toBeOnTheScreen();
});

test("a tile opens its listing", async () => {
  const { navigations } = await renderFeed();

  fireEvent.press(screen.getByText("Super Metroid"));

  expect(navigations).toEqual([{ name: "ListingDetail", params: { listingId: "listing-1" } }]);
});

test("the Sell button opens the choice of a copy", async () => {
  const { navigations } = await renderFeed();

  fireEvent.press(screen.getByRole("button", { name: "Vendre" }));

  expect(navigations).toEqual([{ name: "SellPicker" }]);
});

test("does not show the previous query's empty result while the next one loads", async () => {
  await renderScreen(MarketScreen, { api: { "GET /listings": buildPage([]) } });
  await screen.findByText("Aucune annonce pour l’instant");
  fakeApi.reply({ "GET /listings": neverReply });

  fireEvent.changeText(screen.getByLabelText("Chercher un jeu"), "zelda");

  await expectLastQuery({ q: "zelda" });
  expect(screen.queryByText("Aucune annonce ne correspond")).not.toBeOnTheScreen();
});

test("sends the search text", async () => {
  await renderFeed();

  fireEvent.changeText(screen.getByLabelText("Chercher un jeu"), " zelda ");

  await expectLastQuery({ q: "zelda" });
});

test("sends a completion filter as its parts", async () => {
  await renderFeed();

  fireEvent.press(screen.getByRole("button", { name: "Contenu" }));
  fireEvent.press(await screen.findByText("Jeu seul"));

  await expectLastQuery({ hasBox: "false", hasManual: "false", hasMedia: "true" });
});

test("sends a price range in cents", async () => {
  await renderFeed();

  await submitPriceRange("10", "25,50");

  await expectLastQuery({ minPrice: "1000", maxPrice: "2550" });
});

test("refuses a maximum below the minimum", async () => {
  await renderFeed();

  await submitPriceRange("30", "10");

  expect(await screen.findByText("Le maximum doit être supérieur au minimum.")).toBeOnTheScreen();
});

test("replaces loaded listings with a notice when the connection drops", async () => {
  await renderFeed();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("Connexion requise")).toBeOnTheScreen();
  expect(screen.queryByText("Super Metroid")).not.toBeOnTheScreen();
});

test("says that the market is not open when the server has no payment gateway", async () => {
  await renderScreen(MarketScreen, {
    api: { "GET /listings": buildPage([]), "GET /marketplace/terms": { isOpen: false } },
  });

  expect(await screen.findByText("Le Marché n’est pas encore ouvert")).toBeOnTheScreen();
});
