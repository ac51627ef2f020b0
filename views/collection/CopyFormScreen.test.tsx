import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CopyFormScreen } from "./CopyFormScreen";

import { getOfflineData } from "@/sync/runtime";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { failWithNetworkError, fakeApi, type Replies, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

const JAPANESE_RELEASE = buildGame({
  id: "game-jap",
  region: "JAP",
  prices: { ...buildGame().prices, cib: 1200 },
});

async function renderAddForm(params = {}) {
  const profile = storeCollection([]);
  const { device, navigations } = await renderScreen(CopyFormScreen, {
    profile,
    params: { gameId: "game-1", ...params },
    api: { "GET /games/{id}": { ...buildGame(), otherReleases: [JAPANESE_RELEASE] } },
  });
  await screen.findByText("Super Metroid");
  const { store } = getOfflineData(profile.id, device.files).collection;
  return { navigations, listCopies: () => store.getState().ownedCopies };
}

function renderEditForm(api: Replies, copy = buildCopy()) {
  const profile = storeCollection([copy]);
  return renderScreen(CopyFormScreen, { profile, params: { copyId: copy.id }, api });
}

test("saving queues the copy and returns to the collection", async () => {
  const { navigations, listCopies } = await renderAddForm({ barcode: "2000000000015" });

  fireEvent.press(screen.getByRole("radio", { name: /Loose/ }));
  fireEvent.changeText(screen.getByLabelText("Prix d’achat"), "12,50");
  pressButton("Ajouter à ma collection");

  await waitFor(() => expect(navigations).toMatchObject([{ params: { screen: "CollectionTab" } }]));
  expect(listCopies()).toMatchObject([
    {
      condition: "loose",
      hasBox: false,
      purchasePrice: 1250,
      queuedAdd: { barcode: "02000000000015" },
    },
  ]);
});

test("the value follows the parts that are ticked", async () => {
  await renderAddForm();

  fireEvent.press(screen.getByRole("checkbox", { name: "Notice" }));

  expect(await screen.findByText("35,00 €")).toBeOnTheScreen();
});

test("the value is that of the chosen region's release", async () => {
  await renderAddForm();

  fireEvent.press(screen.getByRole("radio", { name: "JAP" }));

  expect(await screen.findByText("12,00 €")).toBeOnTheScreen();
});

test("the queued copy belongs to the chosen region's release", async () => {
  const { listCopies } = await renderAddForm();

  fireEvent.press(screen.getByRole("radio", { name: "JAP" }));
  pressButton("Ajouter à ma collection");

  await waitFor(() => expect(listCopies()).toMatchObject([{ gameId: "game-jap" }]));
});

test("a region with no release says whose price is shown", async () => {
  await renderAddForm();

  fireEvent.press(screen.getByRole("radio", { name: "NTSC" }));

  expect(await screen.findByText(/celle de la version PAL/)).toBeOnTheScreen();
});

test("offline, the edit form warns before anything is typed", async () => {
  const profile = storeCollection([buildCopy({ id: "copy-1" })]);

  await renderScreen(CopyFormScreen, { profile, params: { copyId: "copy-1" }, isOnline: false });

  expect(screen.getByText(/Il faudra du réseau/)).toBeOnTheScreen();
});

test("a price that is not an amount is explained and nothing is queued", async () => {
  const { listCopies } = await renderAddForm();

  fireEvent.changeText(screen.getByLabelText("Prix d’achat"), "douze");
  pressButton("Ajouter à ma collection");

  expect(await screen.findByText(/Saisissez un montant/)).toBeOnTheScreen();
  expect(listCopies()).toEqual([]);
});

test("an edit with no connection says so and keeps the form", async () => {
  await renderEditForm({ "PATCH /copies/{id}": failWithNetworkError });

  fireEvent.changeText(screen.getByLabelText("Note privée"), "Cadeau");
  pressButton("Enregistrer");

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note privée")).toHaveDisplayValue("Cadeau");
});

test("an edit that affects the listing withdraws it only after a confirmation", async () => {
  const copy = buildCopy({ listed: true, listingId: "listing-1" });
  await renderEditForm({ "PATCH /copies/{id}": replyWithError(409, "copy_listed") }, copy);

  fireEvent.press(screen.getByRole("checkbox", { name: "Notice" }));
  pressButton("Enregistrer");
  await screen.findByText("Retirer l’annonce ?");
  fakeApi.reply({ "PATCH /copies/{id}": copy });
  pressButton("Retirer et enregistrer");

  await screen.findByText("Modifications enregistrées");
  const requests = fakeApi.getRequests("PATCH /copies/{id}");
  expect(requests.map(({ query }) => query.withdrawListing)).toEqual(["false", "true"]);
});

test("cancelling the confirmation deletes nothing", async () => {
  await renderEditForm({});

  pressButton("Supprimer cet exemplaire");
  fireEvent.press(await screen.findByRole("button", { name: "Annuler" }));

  await waitFor(() => expect(screen.queryByText(/sera supprimé, avec sa note/)).toBeNull());
  expect(fakeApi.getRequests("DELETE /copies/{id}")).toEqual([]);
});
