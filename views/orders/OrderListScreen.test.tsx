import { fireEvent, screen } from "@testing-library/react-native";

import { OrderListScreen } from "./OrderListScreen";

import { buildOrder } from "@/test/builders/order";
import { buildPage } from "@/test/builders/page";
import type { RecordedRequest } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const SALE = buildOrder({ role: "seller", actions: ["ship", "cancel"] });

const api = {
  "GET /orders": ({ query }: RecordedRequest) => buildPage(query.role === "seller" ? [SALE] : []),
};

test("a user with no purchase is sent to the market", async () => {
  await renderScreen(OrderListScreen, { api });

  expect(await screen.findByRole("button", { name: "Parcourir le Marché" })).toBeOnTheScreen();
});

test("a user with no sale is sent to pick a game to sell", async () => {
  const { navigations } = await renderScreen(OrderListScreen, {
    api: { "GET /orders": buildPage([]) },
    params: { role: "seller" },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Choisir un jeu à vendre" }));

  expect(navigations).toEqual([{ name: "SellPicker" }]);
});

test("the Sold tab says what the seller must do", async () => {
  await renderScreen(OrderListScreen, { api });

  fireEvent.press(screen.getByRole("radio", { name: "Ventes" }));

  expect(await screen.findByText("À expédier")).toBeOnTheScreen();
});

test("a row opens its order", async () => {
  const { navigations } = await renderScreen(OrderListScreen, { api, params: { role: "seller" } });

  fireEvent.press(await screen.findByText("Super Metroid"));

  expect(navigations).toEqual([{ name: "OrderDetail", params: { orderId: "order-1" } }]);
});

test("offline, the list requires a connection", async () => {
  await renderScreen(OrderListScreen, { api, isOnline: false });

  expect(await screen.findByText("Connexion requise")).toBeOnTheScreen();
});
