import { fireEvent, screen } from "@testing-library/react-native";

import { CopyDetailScreen } from "./CopyDetailScreen";

import type { Copy } from "@/sync/types";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { buildSyncReplies } from "@/test/builders/syncReplies";
import { renderScreen } from "@/test/render";

function renderCopy(overrides: Partial<Copy> = {}) {
  return renderScreen(CopyDetailScreen, {
    profile: storeCollection([buildCopy({ id: "copy-1", ...overrides })]),
    params: { copyId: "copy-1" },
    api: { "GET /copies/{id}/history": { items: [{ date: "2026-01-04", value: 4000 }] } },
  });
}

test("the history runs from the first price to today's value", async () => {
  await renderCopy();

  expect(await screen.findByLabelText(/Évolution de 40.* à 45/)).toBeOnTheScreen();
});

test("the gain is the value minus the purchase price", async () => {
  await renderCopy({ purchasePrice: 1000 });

  expect(screen.getByText("+35,00 €")).toBeOnTheScreen();
});

test("a missing part is announced to screen readers", async () => {
  await renderCopy({ hasManual: false });

  expect(screen.getByRole("img", { name: /Notice\s: non/ })).toBeOnTheScreen();
});

test("a copy with no price says so instead of 0 €", async () => {
  await renderCopy({ value: null });

  expect(screen.getByText("Pas encore de cote")).toBeOnTheScreen();
});

test("a copy with no price opens the form on the owner's estimate", async () => {
  const { navigations } = await renderCopy({ value: null });

  fireEvent.press(screen.getByText("Saisir mon estimation"));

  expect(navigations).toMatchObject([
    { name: "CopyForm", params: { focusedField: "ownEstimate" } },
  ]);
});

test("selling opens the listing form for this copy", async () => {
  const { navigations } = await renderCopy();

  fireEvent.press(screen.getByRole("button", { name: "Vendre cet exemplaire" }));

  expect(navigations).toEqual([{ name: "ListingForm", params: { copyId: "copy-1" } }]);
});

test("a listed copy opens its listing instead", async () => {
  const { navigations } = await renderCopy({ listed: true, listingId: "listing-1" });

  fireEvent.press(screen.getByRole("button", { name: "Voir mon annonce" }));

  expect(navigations).toEqual([{ name: "ListingDetail", params: { listingId: "listing-1" } }]);
});

test("a copy of a private game cannot be sold", async () => {
  await renderCopy({ game: buildGame({ status: "pending" }) });

  expect(screen.getByRole("button", { name: "Vendre cet exemplaire" })).toBeDisabled();
});

test("a link to a copy that is gone says so once the collection has synced", async () => {
  await renderScreen(CopyDetailScreen, { params: { copyId: "sold" }, api: buildSyncReplies([]) });

  expect(await screen.findByText("Exemplaire introuvable")).toBeOnTheScreen();
});
