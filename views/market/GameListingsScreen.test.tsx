import { screen } from "@testing-library/react-native";

import { GameListingsScreen } from "./GameListingsScreen";

import { buildListing } from "@/test/builders/listing";
import { buildPage } from "@/test/builders/page";
import { renderScreen } from "@/test/render";

test("describes each offer by its condition and its seller", async () => {
  await renderScreen(GameListingsScreen, {
    params: { gameId: "game-1" },
    api: {
      "GET /games/{id}/listings": {
        ...buildPage([buildListing({ hasManual: false })]),
        totalCount: 1,
      },
    },
  });

  expect(await screen.findByText("Sans notice · très bon état")).toBeOnTheScreen();
  expect(screen.getByText("Léa · ★ 4,9 (31)")).toBeOnTheScreen();
});

test("shows the shipping cost of each offer", async () => {
  const page = { ...buildPage([buildListing({ shippingCost: 490 })]), totalCount: 1 };
  await renderScreen(GameListingsScreen, {
    params: { gameId: "game-1" },
    api: { "GET /games/{id}/listings": page },
  });

  expect(await screen.findByText("+ 4,90 € de livraison")).toBeOnTheScreen();
});
