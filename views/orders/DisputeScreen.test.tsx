import { fireEvent, screen } from "@testing-library/react-native";

import { DisputeScreen } from "./DisputeScreen";

import { buildOrder } from "@/test/builders/order";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

function renderDispute() {
  return renderScreen(DisputeScreen, {
    params: { orderId: "order-1" },
    api: {
      "GET /orders/{id}": buildOrder(),
      "PATCH /orders/{id}": buildOrder(),
      "POST /media": { url: "/media/box.jpg" },
    },
  });
}

test("the buyer can write to the seller first", async () => {
  const { navigations } = await renderDispute();

  fireEvent.press(await screen.findByRole("link", { name: "Envoyer un message" }));

  expect(navigations).toEqual([
    { name: "Thread", params: { listingId: "listing-1", buyerId: "buyer-1" } },
  ]);
});

test("a dispute needs a reason and a description", async () => {
  await renderDispute();

  fireEvent.press(screen.getByRole("button", { name: "Ouvrir un litige" }));

  expect(await screen.findAllByText("Ce champ est requis.")).toHaveLength(2);
});

test("a dispute sends its reason, description and photos", async () => {
  await renderDispute();
  fireEvent.press(screen.getByRole("button", { name: /^Problème/ }));
  fireEvent.press(await screen.findByRole("radio", { name: "Jeu abîmé ou défectueux" }));
  fireEvent.changeText(screen.getByLabelText(/Que s’est-il passé/), "Boîte écrasée.");
  fireEvent.press(screen.getByRole("button", { name: "Ajouter une photo" }));
  fireEvent.press(await screen.findByText("Choisir dans la galerie"));
  await screen.findByRole("button", { name: "Retirer la photo 1" });

  fireEvent.press(await screen.findByRole("button", { name: "Ouvrir un litige", disabled: false }));

  await screen.findByText("Litige ouvert");
  expect(fakeApi.getRequests("PATCH /orders/{id}")[0]?.body).toEqual({
    status: "disputed",
    reason: "damaged",
    description: "Boîte écrasée.",
    photoUrls: ["/media/box.jpg"],
  });
});
