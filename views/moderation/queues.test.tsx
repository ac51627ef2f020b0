import { fireEvent, screen } from "@testing-library/react-native";

import { BarcodeReviewScreen } from "./BarcodeReviewScreen";
import { DecisionLogScreen } from "./DecisionLogScreen";
import { DisputeReviewScreen } from "./DisputeReviewScreen";
import { GameReviewScreen } from "./GameReviewScreen";
import { ModerationQueueScreen } from "./ModerationQueueScreen";
import { PayoutReviewScreen } from "./PayoutReviewScreen";
import { PhotoReviewScreen } from "./PhotoReviewScreen";
import { SaleReviewScreen } from "./SaleReviewScreen";

import { buildGame } from "@/test/builders/game";
import { CREATED_AT as createdAt, QUEUE_COUNTS } from "@/test/builders/moderation";
import { buildOrder } from "@/test/builders/order";
import { buildPage } from "@/test/builders/page";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const game = buildGame({ status: "approved" });
const order = buildOrder({ id: "order-1" });

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function confirmWithExplanation() {
  fireEvent.changeText(await screen.findByLabelText("Motif"), "Vu.");
  await pressButton("Confirmer");
}

/** Accepts requests to `route`. The returned function resolves to the body that was sent. */
function expectDecision(route: string) {
  fakeApi.reply({ [route]: null });
  return async () => {
    await screen.findByText("Décision enregistrée");
    return fakeApi.getRequests(route)[0]?.body;
  };
}

test("the overview leads to each queue", async () => {
  const api = { "GET /moderation/counts": QUEUE_COUNTS };
  const { navigations } = await renderScreen(ModerationQueueScreen, { api });

  await pressButton(/Litiges/);

  expect(navigations).toEqual([{ name: "DisputeReview" }]);
});

test("the overview tells an ordinary user that it is for moderators", async () => {
  const api = { "GET /moderation/counts": replyWithError(403, "moderator_required") };

  await renderScreen(ModerationQueueScreen, { api });

  expect(await screen.findByText("Cette page est réservée à la modération.")).toBeOnTheScreen();
});

test("a refund says whether the game came back", async () => {
  const dispute = { id: "d", reason: "damaged", description: "", photoUrls: [], createdAt };
  const item = { order, dispute, allowedOutcomes: ["refunded"], asksGameReturn: true };
  await renderScreen(DisputeReviewScreen, {
    api: { "GET /moderation/disputes": buildPage([item]) },
  });
  const getSentBody = expectDecision("POST /orders/order-1/dispute/resolution");

  await pressButton("Rembourser");
  fireEvent.press(await screen.findByRole("radio", { name: "Non" }));
  await confirmWithExplanation();

  expect(await getSentBody()).toEqual({
    outcome: "refunded",
    isGameReturned: false,
    explanation: "Vu.",
  });
});

test("a held payout can be released", async () => {
  const api = { "GET /moderation/payouts": buildPage([{ order, amount: 3450, createdAt }]) };
  await renderScreen(PayoutReviewScreen, { api });
  const getSentBody = expectDecision("POST /moderation/payouts/order-1/decision");

  await pressButton("Verser");
  await confirmWithExplanation();

  expect(await getSentBody()).toEqual({ isReleased: true, explanation: "Vu." });
});

test("a proposed game can be merged into a search result", async () => {
  const proposed = buildGame({ id: "game-2", title: "Metroid 3", status: "pending" });
  const item = { id: "game-2", game: proposed, creatorName: "Léa", claimedBarcodes: [], createdAt };
  await renderScreen(GameReviewScreen, {
    api: {
      "GET /moderation/games": buildPage([item]),
      "GET /games": { items: [game], page: 1, hasMore: false },
    },
  });
  const getSentBody = expectDecision("POST /moderation/games/game-2/merge");

  fireEvent.press(await screen.findByText("Super Metroid"));
  await screen.findByText(/Fusionner ces deux jeux/);
  fireEvent.press(screen.getByLabelText("Fusionner"));

  expect(await getSentBody()).toEqual({ targetGameId: game.id });
});

test("a proposed barcode warns of the game that already has it", async () => {
  await renderScreen(BarcodeReviewScreen, {
    api: {
      "GET /moderation/barcodes": buildPage([{ game, gtin: "02900000000018", createdAt }]),
      "GET /games/barcode/{code}": { items: [buildGame({ id: "game-2", title: "Ico" })] },
    },
  });

  expect(await screen.findByText(/Ce code mène déjà à Ico/)).toBeOnTheScreen();
});

test("an offered photo is approved in one press", async () => {
  const offer = { id: "offer-1", game, photoUrl: "/media/box.jpg", createdAt };
  await renderScreen(PhotoReviewScreen, { api: { "GET /moderation/photos": buildPage([offer]) } });
  const getSentBody = expectDecision("POST /moderation/photos/offer-1/decision");

  await pressButton("Valider");

  expect(await getSentBody()).toEqual({ isApproved: true });
});

test("an offered photo opens full screen", async () => {
  const offer = { id: "offer-1", game, photoUrl: "/media/box.jpg", createdAt };
  await renderScreen(PhotoReviewScreen, { api: { "GET /moderation/photos": buildPage([offer]) } });

  await pressButton("Agrandir la photo proposée");

  expect(await screen.findByRole("button", { name: "Fermer" })).toBeOnTheScreen();
});

test("an unusual sale can be excluded", async () => {
  const sale = { ...order, estimate: 4500, isOutlier: true, completedAt: createdAt };
  await renderScreen(SaleReviewScreen, { api: { "GET /moderation/sales": buildPage([sale]) } });
  const getSentBody = expectDecision("POST /moderation/sales/order-1/exclusion");

  await pressButton(/Prix anormal/);
  await confirmWithExplanation();

  expect(await getSentBody()).toEqual({ explanation: "Vu." });
});

test("a suspension is lifted from the log", async () => {
  const decision = { id: "d-1", action: "suspend_user", reversalAction: "lift_suspension" };
  const api = { "GET /moderation/decisions": buildPage([{ ...decision, createdAt }]) };
  await renderScreen(DecisionLogScreen, { api });
  const getSentBody = expectDecision("POST /moderation/decisions/d-1/reversal");

  await pressButton("Lever la suspension");
  await confirmWithExplanation();

  expect(await getSentBody()).toEqual({ explanation: "Vu." });
});
