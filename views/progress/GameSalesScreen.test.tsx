import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { GameSalesScreen } from "./GameSalesScreen";

import { buildGame } from "@/test/builders/game";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

test("the sales of the requested condition show their date and price", async () => {
  const sale = { id: "order-1", date: "2027-01-04", condition: "loose", price: 2550 };
  await renderScreen(GameSalesScreen, {
    params: { gameId: "game-1", condition: "loose" },
    api: {
      "GET /games/{id}": buildGame(),
      "GET /games/{id}/sales": { items: [sale], nextCursor: null },
    },
  });

  expect(await screen.findByText("4 janvier 2027")).toBeOnTheScreen();
  expect(screen.getByText("25,50 €")).toBeOnTheScreen();
  expect(fakeApi.getRequests("GET /games/{id}/sales")[0]?.query.condition).toBe("loose");
});

test("the sales are headed by their game", async () => {
  await renderScreen(GameSalesScreen, {
    params: { gameId: "game-1" },
    api: {
      "GET /games/{id}": buildGame(),
      "GET /games/{id}/sales": { items: [], nextCursor: null },
    },
  });

  expect(await screen.findByText("Super Metroid")).toBeOnTheScreen();
});

test("a price tile shows the sales of its condition", async () => {
  await renderScreen(GameSalesScreen, {
    params: { gameId: "game-1" },
    api: {
      "GET /games/{id}": buildGame(),
      "GET /games/{id}/sales": { items: [], nextCursor: null },
    },
  });

  fireEvent.press(await screen.findByRole("radio", { name: /Neuf/ }));

  await waitFor(() =>
    expect(fakeApi.getRequests("GET /games/{id}/sales").at(-1)?.query.condition).toBe("new"),
  );
});
