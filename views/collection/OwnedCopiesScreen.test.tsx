import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { OwnedCopiesScreen } from "./OwnedCopiesScreen";

import { showToast, useToastStore } from "@/stores/toast";
import { getOfflineData } from "@/sync/runtime";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { buildSyncReplies } from "@/test/builders/syncReplies";
import { fakeApi, neverReply, type Replies, replyWithError } from "@/test/fakeApi";
import { createFakeDevice } from "@/test/fakeDevice";
import { renderScreen } from "@/test/render";

const ico = buildGame({ id: "ico", workId: "ico", title: "Ico", searchKeys: ["ico"] });

function createAccount() {
  const profile = storeCollection([]);
  return { profile, ...getOfflineData(profile.id, createFakeDevice().files) };
}

async function renderWithQueuedAdd(options: { api?: Replies; isOnline?: boolean }) {
  const { profile, collection } = createAccount();
  await collection.addCopies([{ game: ico }]);
  return renderScreen(OwnedCopiesScreen, { profile, ...options });
}

test("an empty collection leads to the scanner", async () => {
  const { navigations } = await renderScreen(OwnedCopiesScreen, { api: buildSyncReplies([]) });

  fireEvent.press(await screen.findByRole("button", { name: "Scanner" }));

  expect(navigations).toEqual([{ name: "Tabs", params: { screen: "ScanTab" } }]);
});

test("a first sync that fails is not shown as an empty collection", async () => {
  const api = { "GET /copies/changes": replyWithError(500, "server_error") };
  await renderScreen(OwnedCopiesScreen, { api });

  expect(await screen.findByText("Chargement impossible")).toBeOnTheScreen();
});

test("offline, the collection and its total come from the cache", async () => {
  const profile = storeCollection([buildCopy(), buildCopy({ game: ico, value: 2000 })]);
  await renderScreen(OwnedCopiesScreen, { profile, isOnline: false });

  expect(screen.getByText("Ico")).toBeOnTheScreen();
  expect(screen.getByText("65,00 €")).toBeOnTheScreen();
});

test("the total says what the owner estimated and what has no price", async () => {
  const copies = [buildCopy({ value: 700, usesOwnEstimate: true }), buildCopy({ value: null })];
  await renderScreen(OwnedCopiesScreen, { api: buildSyncReplies(copies) });

  expect(await screen.findByText("7 € selon vos estimations · 1 jeu sans cote")).toBeOnTheScreen();
});

test("the percentage is that of the market movement", async () => {
  const summary = { totalValue: 4500, totalChange: 900, marketChange: 200, marketChangeRatio: 0.1 };
  await renderScreen(OwnedCopiesScreen, { api: buildSyncReplies([buildCopy()], summary) });

  expect(await screen.findByText("+9,00 € sur 30 jours")).toBeOnTheScreen();
  expect(screen.getByText("Dont +2,00 € de cote (+10,0 %)")).toBeOnTheScreen();
});

test("a change that comes from additions alone is not presented as a market gain", async () => {
  const summary = { totalValue: 4500, totalChange: 4500, marketChange: 0, marketChangeRatio: null };
  await renderScreen(OwnedCopiesScreen, { api: buildSyncReplies([buildCopy()], summary) });

  expect(await screen.findByText("Sans variation de cote")).toBeOnTheScreen();
});

test("a first sync that is still incomplete shows the total of the whole collection", async () => {
  const firstPage = { items: [buildCopy()], removedIds: [], cursor: "page-2", hasMore: true };
  const api: Replies = {
    ...buildSyncReplies([], { totalValue: 99_000, copyCount: 600 }),
    "GET /copies/changes": ({ query }) => (query.cursor ? neverReply() : firstPage),
  };
  await renderScreen(OwnedCopiesScreen, { profile: { id: "first-sync" }, api });

  expect(await screen.findByText("990,00 €")).toBeOnTheScreen();
});

test("an add that is being sent does not insert the sync line", async () => {
  const api = { ...buildSyncReplies([]), "POST /copies": neverReply };
  await renderWithQueuedAdd({ api });

  expect(screen.queryByText(/en attente de synchronisation/)).toBeNull();
});

test("a search with no match continues in the catalog", async () => {
  const profile = storeCollection([buildCopy()]);
  const { navigations } = await renderScreen(OwnedCopiesScreen, { profile, isOnline: false });

  fireEvent.changeText(screen.getByLabelText("Dans mes jeux"), "ico");
  fireEvent.press(await screen.findByText("Chercher dans le catalogue"));

  expect(navigations).toEqual([{ name: "CatalogSearch", params: { query: "ico" } }]);
});

describe("a link to the duplicates", () => {
  function renderDuplicates() {
    const profile = storeCollection([
      buildCopy(),
      buildCopy(),
      buildCopy({ game: ico, gameId: ico.id }),
    ]);
    const params = { showsDuplicates: true } as const;
    return renderScreen(OwnedCopiesScreen, { profile, params, isOnline: false });
  }

  test("hides the other copies", async () => {
    await renderDuplicates();

    expect(screen.queryByText("Ico")).toBeNull();
  });

  test("can be cleared like any filter", async () => {
    await renderDuplicates();

    fireEvent.press(screen.getByText("Effacer les filtres"));

    expect(await screen.findByText("Ico")).toBeOnTheScreen();
  });
});

test("a long press offers to sell the copy", async () => {
  const profile = storeCollection([buildCopy({ id: "copy-1" })]);
  const { navigations } = await renderScreen(OwnedCopiesScreen, { profile, isOnline: false });

  fireEvent(screen.getByText("Super Metroid"), "longPress");
  fireEvent.press(await screen.findByRole("button", { name: "Vendre cet exemplaire" }));

  await waitFor(() =>
    expect(navigations).toEqual([{ name: "ListingForm", params: { copyId: "copy-1" } }]),
  );
});

test("a queued add is marked as pending and counted in the sync line", async () => {
  await renderWithQueuedAdd({ isOnline: false });

  expect(screen.getByText("En attente")).toBeOnTheScreen();
  expect(screen.getByText("1 ajout en attente de synchronisation")).toBeOnTheScreen();
});

test("a refused add says why, and a retry sends it again", async () => {
  const api = { ...buildSyncReplies([]), "POST /copies": replyWithError(422, "collection_full") };
  await renderWithQueuedAdd({ api });
  expect(await screen.findByText(/limite de 50 000 exemplaires/)).toBeOnTheScreen();

  fakeApi.reply({ "POST /copies": buildCopy({ game: ico }) });
  fireEvent.press(screen.getByRole("button", { name: "Réessayer" }));

  await waitFor(() => expect(fakeApi.getRequests("POST /copies")).toHaveLength(2));
  await waitFor(() => expect(screen.queryByText("Non ajouté")).toBeNull());
});

test("a refused add hides the toast that confirmed it", async () => {
  const api = { ...buildSyncReplies([]), "POST /copies": replyWithError(422, "collection_full") };
  showToast("Ajouté à votre collection");

  await renderWithQueuedAdd({ api });
  await screen.findByText("Non ajouté");

  expect(useToastStore.getState().toast).toBeNull();
});

test("a barcode saved offline opens the form of the game that it matches", async () => {
  const { profile, savedLookups } = createAccount();
  const barcode = "2000000000015";
  savedLookups.saveLookup({ barcode });
  const api = { ...buildSyncReplies([]), "GET /games/barcode/{code}": { items: [ico] } };
  const { navigations } = await renderScreen(OwnedCopiesScreen, { profile, api });

  fireEvent.press(screen.getByText(barcode));
  fireEvent.press(await screen.findByText("Ico"));

  await waitFor(() =>
    expect(navigations).toMatchObject([{ name: "CopyForm", params: { gameId: "ico", barcode } }]),
  );
});
