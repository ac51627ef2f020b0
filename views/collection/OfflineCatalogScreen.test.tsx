import { fireEvent, screen } from "@testing-library/react-native";

import { OfflineCatalogScreen } from "./OfflineCatalogScreen";

import { buildGame } from "@/test/builders/game";
import { failWithNetworkError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const SNES = { consoleId: "snes", name: "Super Nintendo", gameCount: 3000, estimatedBytes: 2.4e6 };

async function renderConsoles(api: Replies = {}) {
  await renderScreen(OfflineCatalogScreen, {
    api: { "GET /consoles/downloads": { items: [SNES] }, ...api },
  });
  return screen.findByRole("button", { name: "Télécharger Super Nintendo" });
}

test("a console shows its size before it is downloaded", async () => {
  await renderConsoles();

  expect(screen.getByText("3 000 jeux · 2,4 Mo")).toBeOnTheScreen();
});

test("a downloaded console is listed as on the phone, with its stored size", async () => {
  const page = { items: [buildGame()], nextCursor: null };
  fireEvent.press(await renderConsoles({ "GET /consoles/{id}/games": page }));

  expect(await screen.findByText("Sur ce téléphone · 1 ko")).toBeOnTheScreen();
});

test("a search finds a console that is already downloaded", async () => {
  const page = { items: [buildGame()], nextCursor: null };
  fireEvent.press(await renderConsoles({ "GET /consoles/{id}/games": page }));
  await screen.findByText(/^Sur ce téléphone/);

  fireEvent.changeText(screen.getByLabelText("Chercher une console"), "super");

  expect(screen.getByRole("button", { name: "Gérer Super Nintendo" })).toBeOnTheScreen();
});

test("a download that fails says why and can be started again", async () => {
  fireEvent.press(await renderConsoles({ "GET /consoles/{id}/games": failWithNetworkError }));

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Télécharger Super Nintendo" })).toBeOnTheScreen();
});
