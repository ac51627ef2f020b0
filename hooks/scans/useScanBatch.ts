// The account's scan batch, and scanning into it.
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useStore } from "zustand";

import { useScan, type ScanInput, type ScanResult } from "./useScan";

import { readData } from "@/api/client";
import { useDevice } from "@/device/context";
import { apiClient } from "@/stores/api";
import { useProfile } from "@/stores/profile";
import { getScanBatchStore, type BatchEntry } from "@/stores/scanBatch";
import { showErrorToast } from "@/stores/toast";

export type BatchFeedback =
  { outcome: "added" | "repeated"; entry: BatchEntry } | { outcome: "unrecognized" };

export function useScanBatch() {
  return useStore(getScanBatchStore(useProfile().id));
}

/** Returns the entry's barcode when no game was found for it. */
export function getUnknownBarcode({ barcode, suggestions }: BatchEntry): string | undefined {
  return barcode && suggestions.length === 0 ? barcode : undefined;
}

/** Looks up the barcodes that were scanned offline, as soon as there is a connection. */
export function useBatchBarcodeLookup(): void {
  const store = getScanBatchStore(useProfile().id);

  async function lookUpEntry(id: string, code: string) {
    const options = { params: { path: { code } } };
    const { items } = await readData(apiClient.GET("/games/barcode/{code}", options));
    const { entries, updateEntry } = store.getState();
    const isStillUnidentified = entries.some((entry) => entry.id === id && !entry.game);
    if (!isStillUnidentified) return;
    updateEntry(id, { suggestions: items, game: (items.length === 1 && items[0]) || null });
  }

  useQuery({
    // Keyed as its route, so that creating a game or attaching a barcode repeats the lookup.
    queryKey: ["get", "/games/barcode/{code}", "scanBatch"],
    async queryFn() {
      for (const entry of store.getState().entries) {
        const barcode = getUnknownBarcode(entry);
        if (barcode) await lookUpEntry(entry.id, barcode);
      }
      return null;
    },
    staleTime: 0,
  });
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
