// A copy and a collection summary, as the API returns them.
import { randomUUID } from "node:crypto";

import { buildGame } from "./game";

import { buildDefaultFields } from "@/sync/ownedCopies";
import type { ValueSummary, Copy } from "@/sync/types";

export function buildCopy(overrides: Partial<Copy> = {}): Copy {
  const { game = buildGame() } = overrides;
  return {
    ...buildDefaultFields(game),
    id: randomUUID(),
    ownerId: "user-1",
    gameId: game.id,
    game,
    photoUrls: [],
    listed: false,
    listingId: null,
    createdAt: "2027-01-04T10:00:00Z",
    value: game.prices.cib,
    usesOwnEstimate: false,
    isLowConfidence: false,
    marketChange: 0,
    ...overrides,
  };
}

export function buildSummary(overrides: Partial<ValueSummary> = {}): ValueSummary {
  return {
    date: "2027-01-04",
    copyCount: 0,
    unvaluedCount: 0,
    totalValue: 0,
    ownEstimateValue: 0,
    totalChange: 0,
    marketChange: 0,
    holdingsChange: 0,
    marketChangeRatio: null,
    ...overrides,
  };
}
