import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { WishlistScreen } from "./WishlistScreen";

import { buildGame } from "@/test/builders/game";
import { buildWish } from "@/test/builders/progress";
import { failWithNetworkError, fakeApi, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const SAVE_ROUTE = "PUT /wishlist/{id}";

async function openCriteria(api: Replies = {}) {
  const items = [buildWish({ maxPrice: 4000, condition: "cib" })];
  await renderScreen(WishlistScreen, {
    api: { "GET /wishlist": { items }, [SAVE_ROUTE]: null, "DELETE /wishlist/{id}": null, ...api },
  });
  fireEvent.press(await screen.findByLabelText("Critères pour Super Metroid"));
}

function submitMaxPrice(text: string) {
  fireEvent.changeText(screen.getByLabelText("Prix maximum"), text);
  fireEvent.press(screen.getByText("Enregistrer"));
}

function expectSavedCriteria(criteria: object) {
  return waitFor(() => expect(fakeApi.getRequests(SAVE_ROUTE)[0]?.body).toEqual(criteria));
}

test("a wish with a matching listing opens the game's listings", async () => {
  const offer = { gameId: "game-1", lowestPrice: 3000, listingCount: 2 };
  const { navigations } = await renderScreen(WishlistScreen, {
    api: { "GET /wishlist": { items: [buildWish({ offer })] } },
  });

  fireEvent.press(await screen.findByText("2 annonces dès 30 €"));

  expect(navigations).toEqual([{ name: "GameListings", params: { gameId: "game-1" } }]);
});

test("the wishes that are for sale come first", async () => {
  const offer = { gameId: "game-2", lowestPrice: 3000, listingCount: 1 };
  const items = [
    buildWish(),
    buildWish({ game: buildGame({ id: "game-2", title: "Ico" }), offer }),
  ];
  await renderScreen(WishlistScreen, { api: { "GET /wishlist": { items } } });

  const [firstTitle] = await screen.findAllByText(/^(Ico|Super Metroid)$/);

  expect(firstTitle).toHaveTextContent("Ico");
});

test("the maximum price is shown with the price of the chosen condition", async () => {
  await openCriteria();

  fireEvent.press(screen.getByRole("radio", { name: "Loose" }));

  expect(screen.getByText("Hors livraison · cote 20 €")).toBeOnTheScreen();
});

test("an empty wishlist leads to the catalog", async () => {
  const { navigations } = await renderScreen(WishlistScreen, {
    api: { "GET /wishlist": { items: [] } },
  });

  fireEvent.press(await screen.findByText("Chercher un jeu"));

  expect(navigations).toEqual([{ name: "CatalogSearch" }]);
});

test("a maximum price is saved in cents", async () => {
  await openCriteria();

  submitMaxPrice("32,50");

  await expectSavedCriteria({ maxPrice: 3250, condition: "cib" });
});

test("a maximum price under one euro is refused beside its field", async () => {
  await openCriteria();

  submitMaxPrice("0,50");

  expect(await screen.findByText("1 € minimum.")).toBeOnTheScreen();
});

test("a failed save keeps the typed price", async () => {
  await openCriteria({ [SAVE_ROUTE]: failWithNetworkError });

  submitMaxPrice("25");

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Prix maximum")).toHaveDisplayValue("25");
});

test("undoing a removal restores the criteria", async () => {
  await openCriteria();
  fireEvent.press(screen.getByText("Retirer de mes envies"));

  fireEvent.press(await screen.findByText("Annuler"));

  await expectSavedCriteria({ maxPrice: 4000, condition: "cib" });
});
