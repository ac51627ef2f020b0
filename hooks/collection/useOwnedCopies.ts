// Reads the collection from the device. These hooks never wait for the network.
import { useMemo } from "react";
import { useStore } from "zustand";

import { useOfflineData } from "./useOfflineData";

import type { Ownership, OwnershipLookup } from "@/sync/ownedCopies";
import type { Game, OwnedCopy } from "@/sync/types";

const NO_OWNERSHIP: Ownership = { copies: [], ownedCount: 0, otherRegions: [] };

/** Every copy, in no particular order. One that is not on the server yet has a `queuedAdd`. */
export function useOwnedCopies(): OwnedCopy[] {
  return useStore(useOfflineData().collection.store, (state) => state.ownedCopies);
}

export function useOwnedCopy(copyId: string | undefined): OwnedCopy | undefined {
  const copies = useOwnedCopies();
  return useMemo(() => copies.find((copy) => copy.id === copyId), [copies, copyId]);
}

/** For lists: the function changes whenever the collection does. */
export function useOwnershipLookup(): OwnershipLookup {
  return useStore(useOfflineData().collection.store, (state) => state.getOwnership);
}

export function useOwnership(game: Pick<Game, "id" | "workId"> | undefined): Ownership {
  const getOwnership = useOwnershipLookup();
  return game ? getOwnership(game) : NO_OWNERSHIP;
}

/** False until this device has received the whole collection once. */
export function useIsCollectionLoaded(): boolean {
  return useStore(useOfflineData().collection.cacheStore, (state) => state.progress.isComplete);
}
