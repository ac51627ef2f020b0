// The response of POST /scans, and the entries of a scan batch.
import { randomUUID } from "node:crypto";

import { buildGame } from "./game";

import type { Schemas } from "@/api/types";
import type { BatchEntry } from "@/stores/scanBatch";

type Candidate = Schemas["ScanCandidate"];

export function buildCandidate(overrides: Partial<Candidate> = {}): Candidate {
  const { game = buildGame() } = overrides;
  return {
    game,
    gameId: game.id,
    confidence: 0.97,
    ownedCount: 0,
    hints: { isWishlisted: false, isMissingFromSet: false },
    otherReleases: [],
    ...overrides,
  };
}

export function buildScan(candidates = [buildCandidate()], isConfident = candidates.length === 1) {
  return { id: "scan-1", candidates, isConfident, gainedXp: 0 };
}

export function buildBatchEntry(overrides: Partial<BatchEntry> = {}): BatchEntry {
  const { game = buildGame() } = overrides;
  return { id: randomUUID(), game, suggestions: game ? [game] : [], barcode: null, ...overrides };
}
