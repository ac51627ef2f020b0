import { fireEvent, screen } from "@testing-library/react-native";

import { ShipmentScreen } from "./ShipmentScreen";

import { buildOrder } from "@/test/builders/order";
import { failWithNetworkError, fakeApi, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

async function submitShipment(trackingNumber: string, api: Replies = {}) {
  await renderScreen(ShipmentScreen, {
    params: { orderId: "order-1" },
    api: { "GET /orders/{id}": buildOrder({ role: "seller" }), ...api },
  });
  fireEvent.changeText(screen.getByLabelText("Numéro de suivi"), trackingNumber);
  fireEvent.press(screen.getByRole("button", { name: "Confirmer l’envoi" }));
}

test("a shipment sends its carrier and tracking number", async () => {
  await submitShipment("6A12345678901", { "PATCH /orders/{id}": buildOrder() });

  await screen.findByText("Envoi enregistré");
  expect(fakeApi.getRequests("PATCH /orders/{id}")[0]?.body).toEqual({
    status: "shipped",
    carrier: "colissimo",
    trackingNumber: "6A12345678901",
  });
});

test("a tracking number is required", async () => {
  await submitShipment("");

  expect(await screen.findByText(/Saisissez le numéro de suivi/)).toBeOnTheScreen();
});

test("a failed save keeps the number", async () => {
  await submitShipment("6A12345678901", { "PATCH /orders/{id}": failWithNetworkError });

  await screen.findByText(/Connexion requise/);
  expect(screen.getByLabelText("Numéro de suivi")).toHaveDisplayValue("6A12345678901");
});
