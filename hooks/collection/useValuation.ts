// The collection's summary and snapshots from the last sync, and a copy's price history.
import { useStore } from "zustand";

import { useOfflineData } from "./useOfflineData";

import { api } from "@/stores/api";
import type { Valuation } from "@/sync/copyCache";

export function useValuation(): Valuation | undefined {
  return useStore(useOfflineData().collection.cacheStore, (state) => state.valuation);
}

export function useCopyHistory(copyId: string) {
  return api.useQuery("get", "/copies/{copy_id}/history", {
    params: { path: { copy_id: copyId } },
  });
}
