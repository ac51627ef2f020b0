// Barcodes and titles saved offline. The Collection tab offers to identify them later.
import { useStore } from "zustand";

import { useOfflineData } from "./useOfflineData";

import type { Lookup, SavedLookup } from "@/sync/savedLookups";

export function useSavedLookups(): SavedLookup[] {
  return useStore(useOfflineData().savedLookups.store, (state) => state.lookups);
}

/** `saveLookup({ barcode })` or `saveLookup({ title })`. Saving one twice keeps one. */
export function useSaveLookup(): (lookup: Lookup) => void {
  return useOfflineData().savedLookups.saveLookup;
}

export function useRemoveLookup(): (lookupId: string) => void {
  return useOfflineData().savedLookups.removeLookup;
}
