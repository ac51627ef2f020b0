import { screen, userEvent } from "@testing-library/react-native";

import { BoxPhotoOfferScreen } from "./BoxPhotoOfferScreen";

import { buildGame } from "@/test/builders/game";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { SAMPLE_PHOTO } from "@/test/fakeDevice";
import { renderScreen } from "@/test/render";

const OFFER_ROUTE = "PUT /scans/scan-1/offer";

async function offerPhoto(reply: object | null) {
  await renderScreen(BoxPhotoOfferScreen, {
    params: { scanId: "scan-1", photoUri: SAMPLE_PHOTO.uri },
    api: { "GET /games": { items: [buildGame()], page: 1, hasMore: false }, [OFFER_ROUTE]: reply },
  });
  await userEvent.press(screen.getByRole("button", { name: "Choisir le jeu" }));
  await userEvent.type(screen.getByLabelText("Titre du jeu"), "metroid");
  await userEvent.press(await screen.findByRole("button", { name: /Super Metroid/ }));
  await userEvent.press(screen.getByRole("button", { name: "Envoyer la photo" }));
}

test("the photo is offered for the chosen game", async () => {
  await offerPhoto(null);

  await screen.findByText(/^Merci/);
  expect(fakeApi.getRequests(OFFER_ROUTE)).toMatchObject([{ body: { gameId: "game-1" } }]);
});

test("a refusal is explained and keeps the chosen game", async () => {
  await offerPhoto(replyWithError(404, "scan_photo_not_found"));

  expect(await screen.findByText(/n’est plus disponible/)).toBeOnTheScreen();
  expect(screen.getByText("Super Metroid")).toBeOnTheScreen();
});
