import { cleanup, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { OrdersRuntime } from "../OrdersRuntime";
import { CheckoutScreen } from "./CheckoutScreen";

import type { Order } from "@/hooks/orders/useOrders";
import { fr } from "@/locales/fr";
import { buildListing } from "@/test/builders/listing";
import { ADDRESS, buildOrder, buildUnpaidOrder, TERMS } from "@/test/builders/order";
import { API_URL, fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const BUYER = { id: "buyer-1" };

function renderCheckout(api: Replies = {}, isOnline = true) {
  return renderScreen(CheckoutScreen, {
    params: { listingId: "listing-1" },
    profile: BUYER,
    isOnline,
    api: {
      "GET /marketplace/terms": TERMS,
      "GET /listings/{id}": buildListing(),
      "GET /listings/{id}/checkout": { lastAddress: ADDRESS, pendingOrderId: null },
      "POST /orders": buildUnpaidOrder(),
      ...api,
    },
  });
}

function replyOnReturn(order: Order): Replies {
  return { "POST /orders/{id}/payment/sync": order, "GET /orders/{id}": order };
}

function replyWithEarlierOrder(order: Order): Replies {
  return {
    "GET /listings/{id}/checkout": { lastAddress: ADDRESS, pendingOrderId: order.id },
    "GET /orders/{id}": order,
  };
}

async function pressPay() {
  fireEvent.press(await screen.findByRole("button", { name: /^Payer 35,00/ }));
}

test("paying sends the remembered address and the total on screen", async () => {
  await renderCheckout(replyOnReturn(buildUnpaidOrder()));

  await pressPay();

  await screen.findByText("Paiement non terminé");
  expect(fakeApi.getRequests("POST /orders")[0]?.body).toEqual({
    listingId: "listing-1",
    address: ADDRESS,
    expectedTotal: 3500,
  });
});

test("the provider's page opens at the API's address", async () => {
  const { device } = await renderCheckout(replyOnReturn(buildUnpaidOrder()));

  await pressPay();

  await screen.findByText("Paiement non terminé");
  expect(device.browser.openSession).toHaveBeenCalledWith(
    `${API_URL}/pay/1`,
    "vitrine://payment-return",
  );
});

test("a first purchase needs an address", async () => {
  await renderCheckout({
    "GET /listings/{id}/checkout": { lastAddress: null, pendingOrderId: null },
  });

  await pressPay();

  expect(await screen.findAllByText("Ce champ est requis.")).toHaveLength(4);
  expect(fakeApi.getRequests("POST /orders")).toEqual([]);
});

test("a French postcode needs five digits", async () => {
  await renderCheckout({
    "GET /listings/{id}/checkout": {
      lastAddress: { ...ADDRESS, postcode: "6900" },
      pendingOrderId: null,
    },
  });

  await pressPay();

  expect(await screen.findByText("Saisissez 5 chiffres.")).toBeOnTheScreen();
});

test("a game that the buyer already has is flagged", async () => {
  await renderCheckout({ "GET /listings/{id}": buildListing({ ownedCount: 1 }) });

  expect(await screen.findByText("Déjà possédé ×1")).toBeOnTheScreen();
});

test("a successful payment opens the order", async () => {
  const { navigations } = await renderCheckout(replyOnReturn(buildOrder()));

  await pressPay();

  await waitFor(() =>
    expect(navigations).toContainEqual({ name: "OrderDetail", params: { orderId: "order-1" } }),
  );
});

test("a refused card is explained and can be retried", async () => {
  await renderCheckout(replyOnReturn(buildUnpaidOrder({ paymentStatus: "refused" })));

  await pressPay();

  expect(await screen.findByText("Paiement refusé")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Payer/ })).toBeEnabled();
});

test("a checkout left midway resumes with its time left", async () => {
  await renderCheckout(replyWithEarlierOrder(buildUnpaidOrder({ remainingSeconds: 630 })));

  expect(await screen.findByText(/Réservé pour vous · il reste 10:\d\d/)).toBeOnTheScreen();
});

test("an app killed on the payment page restarts on the order", async () => {
  const { device } = await renderCheckout(replyOnReturn(buildUnpaidOrder()));
  device.browser.openSession.mockReturnValue(new Promise(() => {}));
  await pressPay();
  await waitFor(() => expect(device.browser.openSession).toHaveBeenCalled());
  cleanup();

  const { navigations } = await renderScreen(OrdersRuntime, { profile: BUYER });

  expect(navigations).toEqual([{ name: "OrderDetail", params: { orderId: "order-1" } }]);
});

test("a dismissed payment page leaves nothing to reopen at the next start", async () => {
  await renderCheckout(replyOnReturn(buildUnpaidOrder()));
  await pressPay();
  await screen.findByText("Paiement non terminé");
  cleanup();

  const { navigations } = await renderScreen(OrdersRuntime, { profile: BUYER });

  expect(navigations).toEqual([]);
});

test("an expired reservation is explained", async () => {
  await renderCheckout(
    replyWithEarlierOrder(buildUnpaidOrder({ status: "cancelled", actions: [] })),
  );

  expect(await screen.findByText("Réservation expirée")).toBeOnTheScreen();
});

test("a changed price is shown before anything is charged", async () => {
  await renderCheckout({ "POST /orders": replyWithError(409, "total_changed") });
  await screen.findByText("Récapitulatif");
  fakeApi.reply({ "GET /listings/{id}": buildListing({ price: 4000 }) });

  await pressPay();

  expect(await screen.findByRole("button", { name: /^Payer 45,00/ })).toBeOnTheScreen();
  expect(screen.getByText(/Le prix vient de changer/)).toBeOnTheScreen();
});

test("a listing that another buyer holds cannot be paid", async () => {
  await renderCheckout({ "GET /listings/{id}": buildListing({ status: "reserved" }) });

  await screen.findByText(/Ce jeu vient d’être réservé/);
  expect(screen.queryByRole("button", { name: /^Payer/ })).toBeNull();
});

test("a listing that was just sold leads to the game's other listings", async () => {
  const listing = buildListing({ status: "sold" });
  const { navigations } = await renderCheckout({ "GET /listings/{id}": listing });

  fireEvent.press(await screen.findByRole("button", { name: fr.market.listing.otherListings }));

  expect(navigations).toEqual([{ name: "GameListings", params: { gameId: listing.gameId } }]);
});

test("a server without a payment gateway says that the market is not open", async () => {
  await renderCheckout({ "GET /marketplace/terms": { ...TERMS, isOpen: false } });

  expect(await screen.findByText("Le Marché n’est pas encore ouvert")).toBeOnTheScreen();
});

test("offline, checkout requires a connection", async () => {
  await renderCheckout({}, false);

  expect(await screen.findByText("Connexion requise")).toBeOnTheScreen();
});
