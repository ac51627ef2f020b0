// The server's copies and totals. Each copy has its own key, so a change rewrites only that copy.
import { createStore } from "zustand/vanilla";

import { readRecord, readRecords, removeRecords, writeRecord } from "./storage";
import type { ValueSummary, Copy, KeyValueStorage, Snapshot } from "./types";

const KEY_PREFIX = "cache.collection.";
const COPY_KEY_PREFIX = `${KEY_PREFIX}copy.`;
const PROGRESS_KEY = `${KEY_PREFIX}progress`;
const VALUATION_KEY = `${KEY_PREFIX}valuation`;

interface SyncProgress {
  cursor?: string;
  /** False until the last page of the first sync has arrived. */
  isComplete: boolean;
}

export interface Valuation {
  summary: ValueSummary;
  snapshots: Snapshot[];
}

interface CopyCacheState {
  copies: ReadonlyMap<string, Copy>;
  progress: SyncProgress;
  valuation?: Valuation;
}

export type CopyCache = ReturnType<typeof createCopyCache>;

export function createCopyCache(storage: KeyValueStorage) {
  const storedCopies = readRecords<Copy>(storage, COPY_KEY_PREFIX);
  const store = createStore<CopyCacheState>(() => ({
    copies: new Map(storedCopies.map((copy) => [copy.id, copy])),
    progress: readRecord(storage, PROGRESS_KEY) ?? { isComplete: false },
    valuation: readRecord(storage, VALUATION_KEY),
  }));
  let isStorageFull = false;

  /** When the storage is full, the cache continues in memory and leaves its space to the queue. */
  function writeToStorage(write: () => void): void {
    if (isStorageFull) return;
    try {
      write();
    } catch {
      isStorageFull = true;
      removeRecords(storage, KEY_PREFIX);
    }
  }

  function applyChanges(changedCopies: Copy[], removedIds: string[]): void {
    if (changedCopies.length === 0 && removedIds.length === 0) return;
    writeToStorage(() => {
      for (const copy of changedCopies) writeRecord(storage, COPY_KEY_PREFIX + copy.id, copy);
      for (const id of removedIds) storage.remove(COPY_KEY_PREFIX + id);
    });
    const copies = new Map(store.getState().copies);
    for (const copy of changedCopies) copies.set(copy.id, copy);
    for (const id of removedIds) copies.delete(id);
    store.setState({ copies });
  }

  function saveProgress(progress: SyncProgress): void {
    writeToStorage(() => writeRecord(storage, PROGRESS_KEY, progress));
    store.setState({ progress });
  }

  function saveValuation(valuation: Valuation): void {
    writeToStorage(() => writeRecord(storage, VALUATION_KEY, valuation));
    store.setState({ valuation });
  }

  function clearCache(): void {
    removeRecords(storage, KEY_PREFIX);
    store.setState({ copies: new Map(), progress: { isComplete: false }, valuation: undefined });
  }

  return { store, applyChanges, saveProgress, saveValuation, clearCache };
}
