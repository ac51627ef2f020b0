import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { ScanBatchScreen } from "./ScanBatchScreen";

import { fr } from "@/locales/fr";
import { invalidateRoutes, queryClient } from "@/stores/queryClient";
import { getScanBatchStore, type BatchEntry } from "@/stores/scanBatch";
import { getOfflineData } from "@/sync/runtime";
import type { Copy, Game } from "@/sync/types";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { buildBatchEntry } from "@/test/builders/scan";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const MANA = buildGame({ id: "game-2", workId: "work-2", title: "Secret of Mana" });
const UNKNOWN_ENTRY = buildBatchEntry({ game: null, barcode: "02999999999991" });

async function renderBatch(entries: BatchEntry[], copies: Copy[] = [], barcodeGames: Game[] = []) {
  const profile = storeCollection(copies);
  const batchStore = getScanBatchStore(profile.id);
  batchStore.setState({ entries });
  const api = {
    "GET /games": { items: [MANA], page: 1, hasMore: false },
    "GET /games/barcode/{code}": { items: barcodeGames },
  };
  const { device, navigations } = await renderScreen(ScanBatchScreen, { profile, api });
  const { store } = getOfflineData(profile.id, device.files).collection;
  const listQueuedAdds = () => store.getState().ownedCopies.flatMap((copy) => copy.queuedAdd ?? []);
  return { batchStore, listQueuedAdds, navigations };
}

async function addGames(label: string) {
  await userEvent.press(screen.getByRole("button", { name: label }));
  await screen.findByText(/à votre collection$/);
}

test("every game is added in the chosen condition", async () => {
  const { listQueuedAdds } = await renderBatch([
    buildBatchEntry(),
    buildBatchEntry({ game: MANA }),
  ]);

  await userEvent.press(screen.getByRole("radio", { name: "Loose" }));
  await addGames("Ajouter 2 jeux");

  expect(listQueuedAdds().map((add) => add.fields.condition)).toEqual(["loose", "loose"]);
});

test("a row shows the price in the chosen condition", async () => {
  await renderBatch([buildBatchEntry()], [buildCopy()]);

  await userEvent.press(screen.getByRole("radio", { name: "Neuf" }));

  expect(screen.getByText("90 €")).toBeOnTheScreen();
});

test("a game that is already owned is flagged and left unticked", async () => {
  await renderBatch([buildBatchEntry()], [buildCopy()]);

  expect(screen.getByText("Déjà possédé ×1")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Ajouter Super Metroid" })).not.toBeChecked();
});

test("an unknown barcode is attached to the game that the user picks", async () => {
  const { listQueuedAdds } = await renderBatch([UNKNOWN_ENTRY]);

  await userEvent.press(screen.getByRole("button", { name: "Identifier" }));
  await userEvent.type(screen.getByLabelText("Titre du jeu"), "mana");
  await userEvent.press(await screen.findByRole("button", { name: /Secret of Mana/ }));
  await addGames("Ajouter 1 jeu");

  expect(listQueuedAdds()).toMatchObject([{ game: MANA, barcode: UNKNOWN_ENTRY.barcode }]);
});

test("a game that the catalog lacks can be created with its barcode", async () => {
  const { navigations } = await renderBatch([UNKNOWN_ENTRY]);

  await userEvent.press(screen.getByRole("button", { name: "Identifier" }));
  await userEvent.type(screen.getByLabelText("Titre du jeu"), "Zorglub");
  await userEvent.press(await screen.findByRole("button", { name: fr.common.gamePicker.create }));

  const params = { title: "Zorglub", barcode: UNKNOWN_ENTRY.barcode };
  await waitFor(() => expect(navigations).toEqual([{ name: "GameCreate", params }]));
});

test("an unknown barcode is looked up again after a change to the catalog", async () => {
  await renderBatch([UNKNOWN_ENTRY]);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  fakeApi.reply({ "GET /games/barcode/{code}": { items: [MANA] } });

  await act(() => invalidateRoutes("/games"));

  expect(await screen.findByRole("checkbox", { name: "Ajouter Secret of Mana" })).toBeChecked();
});

test("a barcode that was scanned offline is looked up once there is a connection", async () => {
  await renderBatch([UNKNOWN_ENTRY], [], [MANA]);

  expect(await screen.findByRole("checkbox", { name: "Ajouter Secret of Mana" })).toBeChecked();
});

test("an unidentified scan stays in the batch after the others are added", async () => {
  const { batchStore } = await renderBatch([buildBatchEntry(), UNKNOWN_ENTRY]);

  await addGames("Ajouter 1 jeu");

  expect(batchStore.getState().entries).toEqual([UNKNOWN_ENTRY]);
});

test("an empty batch says how to fill it", async () => {
  await renderBatch([]);

  expect(screen.getByText("Votre lot est vide")).toBeOnTheScreen();
});
