import { fireEvent, screen } from "@testing-library/react-native";

import { GameDetailScreen } from "./GameDetailScreen";

import type { Schemas } from "@/api/types";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const params = { gameId: "game-1" };
const FROM_SALES = {
  source: "marketplace",
  sampleCount: 14,
  isLowConfidence: false,
  marketChange: 0,
} as const;
const PRICES = { ...buildGame().prices, cibDetails: FROM_SALES };

function buildReplies(overrides: Partial<Schemas["GameDetailResponse"]> = {}) {
  return {
    "GET /games/{id}": { ...buildGame({ prices: PRICES }), otherReleases: [], ...overrides },
    "GET /games/{id}/price-history": { points: [], referenceName: null, referenceDate: null },
    "GET /games/{id}/listings": { items: [], totalCount: 0, nextCursor: null },
    "GET /games/{id}/sets": { items: [] },
    "POST /games/{id}/barcodes": { isConfirmed: false },
  };
}

test("the complete price says how many sales it comes from", async () => {
  await renderScreen(GameDetailScreen, { params, api: buildReplies() });

  expect(await screen.findByText(/Médiane de 14 ventes/)).toBeOnTheScreen();
});

test("the price leads to the sales behind it", async () => {
  const { navigations } = await renderScreen(GameDetailScreen, { params, api: buildReplies() });

  fireEvent.press(await screen.findByRole("link", { name: /ventes/ }));

  expect(navigations).toEqual([{ name: "GameSales", params: { ...params, condition: "cib" } }]);
});

test("a game without prices shows no amount", async () => {
  const prices = { ...buildGame().prices, loose: null, cib: null, new: null };

  await renderScreen(GameDetailScreen, { params, api: buildReplies({ prices }) });

  expect(await screen.findAllByText("Pas encore de cote")).toHaveLength(3);
  expect(screen.queryByText(/€/)).toBeNull();
});

test("adding the game keeps the scanned barcode", async () => {
  const scanParams = { ...params, barcode: "12345678" };
  const { navigations } = await renderScreen(GameDetailScreen, {
    params: scanParams,
    api: buildReplies(),
  });

  fireEvent.press(await screen.findByRole("button", { name: "Ajouter à ma collection" }));

  expect(navigations).toEqual([{ name: "CopyForm", params: scanParams }]);
});

test("the scanned barcode can be attached without adding a copy", async () => {
  await renderScreen(GameDetailScreen, {
    params: { ...params, barcode: "12345678" },
    api: buildReplies(),
  });

  fireEvent.press(await screen.findByRole("link", { name: "Associer à ce jeu" }));

  expect(await screen.findByText(/votre prochain scan le reconnaîtra/)).toBeOnTheScreen();
});

test("an owned copy opens its page", async () => {
  const copy = buildCopy();
  const { navigations } = await renderScreen(GameDetailScreen, {
    params,
    api: buildReplies(),
    profile: storeCollection([copy]),
  });

  fireEvent.press(await screen.findByText("Ajouté le 4 janvier 2027"));

  expect(navigations).toEqual([{ name: "CopyDetail", params: { copyId: copy.id } }]);
});

test("other regions of the work are listed", async () => {
  const otherReleases = [buildGame({ id: "game-2", region: "JAP" })];

  await renderScreen(GameDetailScreen, { params, api: buildReplies({ otherReleases }) });

  expect(await screen.findByText("Super Nintendo · JAP · 1994")).toBeOnTheScreen();
});

test("a private game explains why it cannot be sold", async () => {
  await renderScreen(GameDetailScreen, { params, api: buildReplies({ status: "pending" }) });

  expect(await screen.findByText(/visible que par vous/)).toBeOnTheScreen();
});

test("listings that failed to load can be retried", async () => {
  const api = {
    ...buildReplies(),
    "GET /games/{id}/listings": replyWithError(500, "server_error"),
  };
  await renderScreen(GameDetailScreen, { params, api });
  const retryLink = await screen.findByRole("link", { name: "Réessayer" });
  fakeApi.reply(buildReplies());

  fireEvent.press(retryLink);

  expect(await screen.findByRole("heading", { name: /annonces/i })).toBeOnTheScreen();
});

test("offline, an owned game opens from the phone", async () => {
  await renderScreen(GameDetailScreen, {
    params,
    isOnline: false,
    profile: storeCollection([buildCopy()]),
  });

  expect(screen.getByRole("heading", { name: "Super Metroid" })).toBeOnTheScreen();
});

test("an unknown game cannot be added", async () => {
  await renderScreen(GameDetailScreen, {
    params,
    api: { "GET /games/{id}": replyWithError(404, "game_not_found") },
  });

  expect(await screen.findByText("Introuvable")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Ajouter/ })).toBeNull();
});
