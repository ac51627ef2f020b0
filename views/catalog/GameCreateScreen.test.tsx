import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { GameCreateScreen } from "./GameCreateScreen";

import { buildGame } from "@/test/builders/game";
import { buildSearchPage, CONSOLE_REPLIES } from "@/test/builders/gameSearch";
import { failWithNetworkError, fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const params = { title: "Zorglub", consoleId: "snes", barcode: "5030930013257" };
const api = {
  ...CONSOLE_REPLIES,
  "GET /games": buildSearchPage([]),
  "POST /games": buildGame({ id: "new-game", status: "pending" }),
};

function submitForm() {
  fireEvent.press(screen.getByRole("button", { name: "Créer la fiche" }));
}

test("the game is created with the searched title and the scanned barcode", async () => {
  const { navigations } = await renderScreen(GameCreateScreen, { params, api });

  submitForm();

  await waitFor(() =>
    expect(navigations).toEqual([{ name: "GameDetail", params: { gameId: "new-game" } }]),
  );
  expect(fakeApi.getRequests("POST /games")[0]?.body).toEqual({
    title: "Zorglub",
    consoleId: "snes",
    region: "PAL",
    releaseYear: null,
    barcode: "05030930013257",
  });
});

test.each([
  ["Titre", "?!", /Saisissez le titre/],
  ["Année de sortie", "96", /année entre 1970/],
  ["Code-barres", "123", /de 8 à 14 chiffres/],
])("%s refuses %j beside the field", async (label, text, expectedMessage) => {
  await renderScreen(GameCreateScreen, { params, api });
  fireEvent.changeText(screen.getByLabelText(label), text);

  submitForm();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("games with a similar title are suggested first", async () => {
  await renderScreen(GameCreateScreen, {
    params,
    api: { ...api, "GET /games": buildSearchPage([buildGame()]) },
  });

  expect(await screen.findByText("Super Metroid")).toBeOnTheScreen();
});

test("a failed creation keeps the form", async () => {
  await renderScreen(GameCreateScreen, {
    params,
    api: { ...api, "POST /games": failWithNetworkError },
  });

  submitForm();

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Titre")).toHaveDisplayValue("Zorglub");
});
