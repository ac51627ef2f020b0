// Barcodes and titles that the cache lacks, kept until the user can match them with a game.
import { createStore } from "zustand/vanilla";

import { readRecord, writeRecord } from "./storage";
import type { KeyValueStorage } from "./types";

import { normalizeBarcode } from "@/utils/barcodes";
import { foldText } from "@/utils/text";

const STORAGE_KEY = "savedLookups";

export type Lookup =
  { barcode: string; title?: undefined } | { barcode?: undefined; title: string };
export type SavedLookup = Lookup & { id: string; savedAt: string };

/** Two spellings of one barcode or title have the same id. */
export function getLookupId(lookup: Lookup): string {
  if (lookup.barcode === undefined) return foldText(lookup.title.trim());
  return normalizeBarcode(lookup.barcode) ?? lookup.barcode;
}

export function createSavedLookups(storage: KeyValueStorage, getNow: () => Date) {
  const store = createStore(() => ({
    lookups: readRecord<SavedLookup[]>(storage, STORAGE_KEY) ?? [],
  }));

  function replaceLookup(id: string, replacements: SavedLookup[]): void {
    const otherLookups = store.getState().lookups.filter((lookup) => lookup.id !== id);
    const lookups = [...otherLookups, ...replacements];
    writeRecord(storage, STORAGE_KEY, lookups);
    store.setState({ lookups });
  }

  function saveLookup(lookup: Lookup): void {
    const id = getLookupId(lookup);
    replaceLookup(id, [{ ...lookup, id, savedAt: getNow().toISOString() }]);
  }

  return { store, saveLookup, removeLookup: (id: string) => replaceLookup(id, []) };
}
