import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CatalogSearchScreen } from "./CatalogSearchScreen";

import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { buildSearchPage, CONSOLE_REPLIES } from "@/test/builders/gameSearch";
import {
  failWithNetworkError,
  fakeApi,
  replyWithError,
  type RecordedRequest,
} from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const ONE_RESULT = { ...CONSOLE_REPLIES, "GET /games": buildSearchPage([buildGame()]) };
const NO_RESULT = { ...CONSOLE_REPLIES, "GET /games": buildSearchPage([]) };
const BARCODE = "5030930013257";

test("results follow the typed text", async () => {
  const searchGames = ({ query }: RecordedRequest) =>
    buildSearchPage(query.q === "metroid" ? [buildGame()] : []);
  await renderScreen(CatalogSearchScreen, { api: { "GET /games": searchGames } });

  fireEvent.changeText(screen.getByRole("searchbox"), "metroid");

  expect(await screen.findByText("Super Nintendo · PAL · 1994")).toBeOnTheScreen();
});

test("choosing a console filters the search", async () => {
  await renderScreen(CatalogSearchScreen, { api: ONE_RESULT });

  fireEvent.press(screen.getByRole("button", { name: "Console" }));
  fireEvent.press(await screen.findByRole("radio", { name: /Super Nintendo/ }));

  await waitFor(() => expect(fakeApi.getRequests("GET /games").at(-1)?.query.console).toBe("snes"));
});

test("an owned game carries its count", async () => {
  const profile = storeCollection([buildCopy(), buildCopy()]);

  await renderScreen(CatalogSearchScreen, { api: ONE_RESULT, profile });

  expect(await screen.findByText("Déjà possédé ×2")).toBeOnTheScreen();
});

test("a game owned in another region says so", async () => {
  const japaneseGame = buildGame({ id: "game-2", region: "JAP" });

  await renderScreen(CatalogSearchScreen, {
    api: ONE_RESULT,
    profile: storeCollection([buildCopy({ game: japaneseGame })]),
  });

  expect(await screen.findByText("Possédé en JAP")).toBeOnTheScreen();
});

test.each([
  ["alone", undefined],
  ["under a scanned barcode", BARCODE],
])("corrected results are announced as approximate, %s", async (_, barcode) => {
  const api = { "GET /games": { ...buildSearchPage([buildGame()]), isApproximate: true } };

  await renderScreen(CatalogSearchScreen, { api, params: { query: "metriod", barcode } });

  expect(await screen.findByText(/Aucun titre exact/)).toBeOnTheScreen();
});

test("the scanned barcode follows the chosen game", async () => {
  const { navigations } = await renderScreen(CatalogSearchScreen, {
    api: ONE_RESULT,
    params: { barcode: BARCODE },
  });

  fireEvent.press(await screen.findByText("Super Metroid"));

  expect(navigations).toEqual([
    { name: "GameDetail", params: { gameId: "game-1", barcode: BARCODE } },
  ]);
});

test("a search without results offers to create the game", async () => {
  const params = { query: "Zorglub", barcode: BARCODE };
  const { navigations } = await renderScreen(CatalogSearchScreen, { api: NO_RESULT, params });

  fireEvent.press(await screen.findByRole("button", { name: "Créer sa fiche" }));

  expect(navigations).toEqual([
    { name: "GameCreate", params: { title: "Zorglub", barcode: BARCODE } },
  ]);
});

test("a failed search can be retried", async () => {
  await renderScreen(CatalogSearchScreen, {
    api: { "GET /games": replyWithError(500, "server_error") },
  });
  const retryButton = await screen.findByRole("button", { name: "Réessayer" });
  fakeApi.reply(ONE_RESULT);

  fireEvent.press(retryButton);

  expect(await screen.findByText("Super Metroid")).toBeOnTheScreen();
});

test.each([
  ["the phone is offline", { isOnline: false }],
  ["the server is unreachable", { api: { "GET /games": failWithNetworkError } }],
])("the games on the phone are searched when %s", async (_, options) => {
  const profile = storeCollection([buildCopy()]);

  await renderScreen(CatalogSearchScreen, { ...options, profile, params: { query: "metro" } });

  expect(await screen.findByText("Super Metroid")).toBeOnTheScreen();
});
