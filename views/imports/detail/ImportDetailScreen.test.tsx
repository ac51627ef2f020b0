import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ImportDetailScreen } from "./ImportDetailScreen";

import type { CollectionImport } from "@/hooks/imports/useImports";
import { buildAmbiguousRow, buildImport, buildImportRow } from "@/test/builders/imports";
import { failWithNetworkError, fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const IN_DOLLARS = { currency: "USD", hasAmounts: true, needsExchangeRate: true };

function renderImport(overrides: Partial<CollectionImport>, api: Replies = {}) {
  return renderScreen(ImportDetailScreen, {
    params: { importId: "import-1" },
    api: { "GET /imports/{id}": buildImport(overrides), ...api },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function enterRate(text: string) {
  await pressButton(/Taux de change/);
  fireEvent.changeText(await screen.findByLabelText(/euros pour 1\sUSD/), text);
  await pressButton("Valider");
}

test("confirming shows the result", async () => {
  await renderImport({}, { "POST /imports/{id}/confirm": buildImport({ status: "confirmed" }) });

  await pressButton("Importer 1 jeu");

  expect(await screen.findByText("1 jeu ajouté")).toBeOnTheScreen();
});

test("an import of wishes alone does not announce zero games", async () => {
  await renderImport({ status: "confirmed", copyCount: 0, wishCount: 3 });

  expect(await screen.findByText("3 envies ajoutées")).toBeOnTheScreen();
});

test("a failed confirmation keeps the preview", async () => {
  await renderImport({}, { "POST /imports/{id}/confirm": failWithNetworkError });

  await pressButton("Importer 1 jeu");

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Importer 1 jeu" })).toBeEnabled();
});

test("confirming with doubtful rows asks first", async () => {
  await renderImport({ rows: [buildImportRow(), buildAmbiguousRow(1, "Donkey Kong")] });

  await pressButton("Importer 1 jeu");

  expect(await screen.findByText(/Laisser 1 ligne de côté/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /imports/{id}/confirm")).toEqual([]);
});

test("GAMEYE’s American rows can be moved to PAL from the summary", async () => {
  await renderImport({ doubtfulRegionCount: 3 }, { "PUT /imports/{id}/options": buildImport() });

  fireEvent.press(await screen.findByText("Les passer en PAL"));

  await waitFor(() =>
    expect(fakeApi.getRequests("PUT /imports/{id}/options")[0]?.body).toMatchObject({
      replacesDoubtfulRegions: true,
    }),
  );
});

test("a file in dollars cannot be confirmed without a rate", async () => {
  await renderImport(IN_DOLLARS);

  expect(await screen.findByRole("button", { name: "Importer 1 jeu" })).toBeDisabled();
});

test("a rate with a decimal comma is sent as a number", async () => {
  await renderImport(IN_DOLLARS, { "PUT /imports/{id}/options": buildImport() });

  await enterRate("0,92");

  await waitFor(() =>
    expect(fakeApi.getRequests("PUT /imports/{id}/options")[0]?.body).toMatchObject({
      exchangeRate: 0.92,
    }),
  );
});

test("a rate of zero is refused beside the field", async () => {
  await renderImport(IN_DOLLARS);

  await enterRate("0");

  expect(await screen.findByText(/Saisissez un taux/)).toBeOnTheScreen();
});

test("an undo says how many copies it left", async () => {
  const undone = buildImport({ status: "undone", keptCopyCount: 2 });
  await renderImport({ status: "confirmed" }, { "POST /imports/{id}/undo": undone });

  await pressButton("Annuler cet import");
  await pressButton("Retirer les jeux");

  expect(await screen.findByText(/2 exemplaires ont été conservés/)).toBeOnTheScreen();
});

test("an expired import says so", async () => {
  await renderImport({}, { "GET /imports/{id}": replyWithError(404, "import_not_found") });

  expect(await screen.findByText(/Cet import a expiré/)).toBeOnTheScreen();
});
