import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { OrderDetailScreen } from "./OrderDetailScreen";

import type { Order } from "@/hooks/orders/useOrders";
import { buildOrder } from "@/test/builders/order";
import { fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const SHIPPED: Partial<Order> = {
  status: "shipped",
  actions: ["confirm_receipt", "open_dispute"],
  shippedAt: "2027-01-06T10:00:00Z",
  deadlineAt: "2027-01-20T10:00:00Z",
  carrier: "colissimo",
  trackingUrl: "https://carrier.test/6A1",
};
const COMPLETED: Partial<Order> = {
  ...SHIPPED,
  status: "completed",
  actions: ["claim_copy", "rate"],
  completedAt: "2027-01-08T10:00:00Z",
};

const CHARGED_BACK: Partial<Order> = {
  ...COMPLETED,
  status: "refunded",
  actions: [],
  closedAt: "2027-02-09T10:00:00Z",
  chargebackStatus: "lost",
  dispute: {
    id: "dispute-1",
    reason: "chargeback",
    description: "",
    photoUrls: [],
    createdAt: "2027-02-01T10:00:00Z",
    outcome: "refunded",
    isGameReturned: null,
    explanation: "La banque a tranché.",
    resolvedAt: "2027-02-09T10:00:00Z",
  },
};

function renderOrder(overrides: Partial<Order>, api: Replies = {}) {
  const order = buildOrder(overrides);
  return renderScreen(OrderDetailScreen, {
    params: { orderId: order.id },
    api: {
      "GET /orders/{id}": order,
      "GET /about": { contactEmail: "aide@example.com" },
      "POST /notifications/read": null,
      ...api,
    },
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

test("a shipped order says when it completes by itself", async () => {
  await renderOrder(SHIPPED);

  expect(await screen.findByText(/Confirmée automatiquement le 20.janvier/)).toBeOnTheScreen();
});

test("the tracking link opens the carrier's page", async () => {
  const { device } = await renderOrder(SHIPPED);

  fireEvent.press(await screen.findByRole("link", { name: "Suivre le colis" }));

  expect(device.browser.openUrl).toHaveBeenCalledWith("https://carrier.test/6A1");
});

test("receipt is confirmed only after a question", async () => {
  await renderOrder(SHIPPED, { "PATCH /orders/{id}": buildOrder(COMPLETED) });

  await pressButton("J’ai bien reçu le jeu");
  expect(fakeApi.getRequests("PATCH /orders/{id}")).toEqual([]);
  await pressButton("Confirmer la réception");

  await waitFor(() =>
    expect(fakeApi.getRequests("PATCH /orders/{id}")[0]?.body).toEqual({ status: "completed" }),
  );
});

test("an action that came too late is explained", async () => {
  await renderOrder(
    { role: "seller", actions: ["ship", "cancel"] },
    { "PATCH /orders/{id}": replyWithError(409, "order_action_not_allowed") },
  );

  await pressButton("Annuler la commande");
  await pressButton("Annuler la vente");

  expect(await screen.findByText(/Cette commande a changé entre-temps/)).toBeOnTheScreen();
});

test("the seller sees the processing cost and what they receive", async () => {
  await renderOrder({ role: "seller" });

  expect(await screen.findByText(/0,78/)).toBeOnTheScreen();
  expect(screen.getByText(/^34,22.€$/)).toBeOnTheScreen();
});

test("the seller of a shipped order is not asked to confirm its receipt", async () => {
  await renderOrder({ ...SHIPPED, role: "seller", actions: [] });

  expect(await screen.findByText("En route vers Malik")).toBeOnTheScreen();
});

test("the seller can copy the address for the parcel", async () => {
  const { device } = await renderOrder({ role: "seller", actions: ["ship", "cancel"] });

  fireEvent.press(await screen.findByRole("link", { name: "Copier" }));

  await screen.findByText("Adresse copiée");
  expect(device.sharing.copyText).toHaveBeenCalledWith(
    "Camille Roussel\n18 rue Paul Bert\n69003 Lyon, France",
  );
});

test("a cancelled order shows its reason and its refund", async () => {
  await renderOrder({
    status: "cancelled",
    cancellationReason: "shipping_timeout",
    closedAt: "2027-01-11T10:00:00Z",
    refundStatus: "pending",
  });

  expect(await screen.findByText(/jeu non expédié à temps/)).toBeOnTheScreen();
  expect(screen.getByText("Remboursement en cours")).toBeOnTheScreen();
});

test("a ruling can be contested by mail", async () => {
  const { device } = await renderOrder(CHARGED_BACK);

  fireEvent.press(await screen.findByRole("link", { name: "Contester cette décision" }));

  expect(device.browser.openUrl).toHaveBeenCalledWith("mailto:aide@example.com");
});

test("a chargeback after completion shows its dispute and refund in order", async () => {
  await renderOrder(CHARGED_BACK);

  const steps = await screen.findAllByText(/^(Terminée|Litige clos|Remboursée par la banque)$/);

  expect(steps.map((step) => step.props.children)).toEqual([
    "Terminée",
    "Litige clos",
    "Remboursée par la banque",
  ]);
});

test("the claimed copy can be opened from its confirmation", async () => {
  const { navigations } = await renderOrder(COMPLETED, {
    "POST /orders/{id}/copy": { copyId: "copy-9" },
  });

  await pressButton("Ajouter à ma collection");
  fireEvent.press(await screen.findByText("Voir"));

  expect(navigations).toEqual([{ name: "CopyDetail", params: { copyId: "copy-9" } }]);
});

test("a rating sends its stars, and no comment when none was typed", async () => {
  await renderOrder(COMPLETED, { "POST /orders/{id}/rating": buildOrder(COMPLETED) });

  await pressButton("Évaluer Léa");
  fireEvent.press(screen.getByRole("radio", { name: "4 étoiles" }));
  await pressButton("Publier l’évaluation");

  await screen.findByText("Merci pour votre évaluation");
  const [request] = fakeApi.getRequests("POST /orders/{id}/rating");
  expect(request?.body).toEqual({ stars: 4, comment: null });
});

test("an order outlives its seller's account", async () => {
  await renderOrder({ ...COMPLETED, actions: [], seller: null, sellerId: null, listingId: null });

  expect(await screen.findByText("Terminée")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Envoyer un message" })).toBeNull();
});
