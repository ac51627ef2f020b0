// The account's scan batch, and scanning into it.
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useStore } from "zustand";

import { useScan, type ScanInput, type ScanResult } from "./useScan";

import { useDevice } from "@/device/context";
import { useProfile } from "@/stores/profile";
import { getScanBatchStore, type BatchEntry } from "@/stores/scanBatch";
import { showErrorToast } from "@/stores/toast";

export type BatchFeedback =
  { outcome: "added" | "repeated"; entry: BatchEntry } | { outcome: "unrecognized" };

export function useScanBatch() {
  return useStore(getScanBatchStore(useProfile().id));
}

function buildEntry(input: ScanInput, { candidates, isConfident }: ScanResult): BatchEntry {
  const suggestions = candidates
    .flatMap((candidate) => [candidate, ...candidate.otherReleases])
    .map((release) => release.game);
  return {
    id: randomUUID(),
    game: (isConfident && suggestions[0]) || null,
    suggestions,
    barcode: input.kind === "barcode" ? input.barcode : null,
  };
}

function isSameItem(first: BatchEntry, second: BatchEntry): boolean {
  const hasSameBarcode = first.barcode !== null && first.barcode === second.barcode;
  return hasSameBarcode || (first.game !== null && first.game.id === second.game?.id);
}

/** Scans can overlap, so that the user never waits between two boxes. */
export function useBatchScanner() {
  const store = getScanBatchStore(useProfile().id);
  const { playHaptic } = useDevice();
  const { mutateAsync: identifyInput } = useScan();
  const [pendingCount, setPendingCount] = useState(0);
  const [feedback, setFeedback] = useState<BatchFeedback | null>(null);

  function addEntry(entry: BatchEntry) {
    store.getState().addEntry(entry);
    setFeedback({ outcome: "added", entry });
    playHaptic(entry.game ? "success" : "light");
  }

  function recordEntry(entry: BatchEntry) {
    if (entry.barcode === null && entry.suggestions.length === 0) {
      setFeedback({ outcome: "unrecognized" });
      playHaptic("error");
    } else if (store.getState().entries.some((other) => isSameItem(other, entry))) {
      setFeedback({ outcome: "repeated", entry });
      playHaptic("light");
    } else {
      addEntry(entry);
    }
  }

  async function scanIntoBatch(input: ScanInput) {
    setPendingCount((count) => count + 1);
    try {
      recordEntry(buildEntry(input, await identifyInput(input)));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return {
    feedback,
    isPending: pendingCount > 0,
    scanIntoBatch,
    addEntry,
    clearFeedback: () => setFeedback(null),
  };
}
