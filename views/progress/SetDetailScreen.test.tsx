import { fireEvent, screen } from "@testing-library/react-native";

import { SetDetailScreen } from "./SetDetailScreen";

import type { Schemas } from "@/api/types";
import { buildGame } from "@/test/builders/game";
import { buildSet } from "@/test/builders/progress";
import { replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const MISSING_GAME = { game: buildGame(), isOwned: false, offer: null };

function renderSet(item: Schemas["SetGameResponse"], gameSet = buildSet()) {
  return renderScreen(SetDetailScreen, {
    params: { setId: gameSet.id },
    api: { "GET /sets/{id}": gameSet, "GET /sets/{id}/games": { items: [item], nextCursor: null } },
  });
}

test("the cost says how many missing games have no price", async () => {
  await renderSet(MISSING_GAME, buildSet({ looseCost: { amount: 6600, unpricedCount: 2 } }));

  expect(await screen.findByText("66 €")).toBeOnTheScreen();
  expect(screen.getByText("+ 2 jeux sans cote")).toBeOnTheScreen();
});

test("a missing game that is for sale opens its listings", async () => {
  const offer = { gameId: "variant-1", lowestPrice: 2500, listingCount: 1 };
  const { navigations } = await renderSet({ ...MISSING_GAME, offer });

  fireEvent.press(await screen.findByText("Dès 25 €"));

  expect(navigations).toEqual([{ name: "GameListings", params: { gameId: "variant-1" } }]);
});

test("a missing game without a listing opens its page", async () => {
  const { navigations } = await renderSet(MISSING_GAME);

  fireEvent.press(await screen.findByLabelText("Super Metroid · SNES · Manquant"));

  expect(navigations).toEqual([{ name: "GameDetail", params: { gameId: "game-1" } }]);
});

test("a set that no longer exists says so", async () => {
  await renderScreen(SetDetailScreen, {
    params: { setId: "set-1" },
    api: { "GET /sets/{id}": replyWithError(404, "set_not_found") },
  });

  expect(await screen.findByText("Ce set n’existe plus.")).toBeOnTheScreen();
});
