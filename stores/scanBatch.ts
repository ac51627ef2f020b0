// The games scanned in batch mode. Each account's batch survives a restart.
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getAccountStorage, toStringStorage } from "./storage";

import type { Schemas } from "@/api/types";

type Game = Schemas["GameResponse"];

export interface BatchEntry {
  id: string;
  /** Null until the user identifies an unknown barcode or an uncertain photo. */
  game: Game | null;
  suggestions: Game[];
  barcode: string | null;
  /** The user's choice. Without one, a game is added unless it is already owned. */
  isIncluded?: boolean;
}

export type IdentifiedEntry = BatchEntry & { game: Game };

export function isIdentified(entry: BatchEntry): entry is IdentifiedEntry {
  return entry.game !== null;
}

interface ScanBatch {
  /** The latest scan comes first. */
  entries: BatchEntry[];
  addEntry(entry: BatchEntry): void;
  updateEntry(id: string, changes: Partial<BatchEntry>): void;
  removeEntries(ids: string[]): void;
}

const stores = new Map<string, StoreApi<ScanBatch>>();

function createScanBatchStore(userId: string): StoreApi<ScanBatch> {
  const storage = toStringStorage(getAccountStorage(userId));
  return createStore<ScanBatch>()(
    persist(
      (set, get) => ({
        entries: [],
        addEntry: (entry) => set({ entries: [entry, ...get().entries] }),
        updateEntry: (id, changes) =>
          set({
            entries: get().entries.map((entry) =>
              entry.id === id ? { ...entry, ...changes } : entry,
            ),
          }),
        removeEntries: (ids) =>
          set({ entries: get().entries.filter((entry) => !ids.includes(entry.id)) }),
      }),
      { name: "scanBatch", version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}

export function getScanBatchStore(userId: string): StoreApi<ScanBatch> {
  const store = stores.get(userId) ?? createScanBatchStore(userId);
  stores.set(userId, store);
  return store;
}
