import { screen, userEvent } from "@testing-library/react-native";

import { GamePickerSheet } from "./GamePickerSheet";
import { Button } from "./ui";

import { useGamePicker } from "@/hooks/useGamePicker";
import { buildGame } from "@/test/builders/game";
import { fakeApi, neverReply, type Replies } from "@/test/fakeApi";
import { renderComponent } from "@/test/render";

const GAME = buildGame({ title: "Super Metroid" });
const FOUND = { "GET /games": { items: [GAME] } };

type InitialSearch = Parameters<ReturnType<typeof useGamePicker>["openPicker"]>[0];

async function renderPicker(initialSearch: InitialSearch, api: Replies = {}) {
  const onPick = jest.fn();
  function Picker() {
    const { openPicker, sheetProps } = useGamePicker();
    return (
      <>
        <Button label="Open" onPress={() => openPicker(initialSearch)} />
        <GamePickerSheet {...sheetProps} title="Picker" onPick={onPick} />
      </>
    );
  }
  await renderComponent(<Picker />, { api });
  return { onPick };
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole("button", { name }));

test("a closed picker sends no request", async () => {
  await renderPicker({ text: "metroid" }, FOUND);

  expect(fakeApi.getRequests("GET /games")).toEqual([]);
});

test.each([
  ["title", { text: "metroid" }, FOUND],
  ["barcode", { barcode: "1234567890123" }, { "GET /games/barcode/{code}": { items: [GAME] } }],
  ["suggestions", { suggestions: [GAME] }, {}],
])("a game can be picked from the initial %s", async (_, initialSearch, api) => {
  const { onPick } = await renderPicker(initialSearch, api);
  await pressButton("Open");

  await pressButton(/Super Metroid/);

  expect(onPick).toHaveBeenCalledWith(GAME);
});

test("a first search shows a skeleton, not an empty result", async () => {
  await renderPicker({}, { "GET /games": neverReply });
  await pressButton("Open");
  await screen.findByText(/Saisissez le titre/);

  await userEvent.type(screen.getByLabelText("Titre du jeu"), "metroid");

  expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
});

test("reopening forgets the previous search", async () => {
  await renderPicker({ text: "metroid" }, FOUND);
  await pressButton("Open");
  await userEvent.type(screen.getByLabelText("Titre du jeu"), " prime");
  await pressButton("Fermer");

  await pressButton("Open");

  expect(await screen.findByDisplayValue("metroid")).toBeOnTheScreen();
});
