// Adds, edits and deletes copies, then starts a sync.
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useOfflineData } from "./useOfflineData";

import { invalidateRoutes } from "@/stores/queryClient";
import type { CopyEdit, NewCopy } from "@/sync/collectionSync";
import { getLookupId } from "@/sync/savedLookups";

interface CopyTarget {
  copyId: string;
  /** The user has agreed to withdraw the copy's listing. */
  withdrawListing: boolean;
}

// Not awaited: offline, the sync waits for the connection.
function startSync(): void {
  void invalidateRoutes("/copies");
}

/** Resolves to the new ids as soon as the copies are in the queue, online or not. */
export function useAddCopies(): UseMutationResult<string[], Error, NewCopy[]> {
  const { collection, savedLookups } = useOfflineData();
  return useMutation({
    mutationFn: collection.addCopies,
    onSuccess(_, newCopies) {
      for (const { barcode } of newCopies) {
        if (barcode) savedLookups.removeLookup(getLookupId({ barcode }));
      }
      startSync();
    },
  });
}

export function useEditCopy(): UseMutationResult<void, Error, CopyTarget & { edit: CopyEdit }> {
  const { collection } = useOfflineData();
  return useMutation({
    mutationFn: ({ copyId, edit, withdrawListing }) =>
      collection.editCopy(copyId, edit, withdrawListing),
    onSettled: startSync,
  });
}

export function useDeleteCopy(): UseMutationResult<void, Error, CopyTarget> {
  const { collection } = useOfflineData();
  return useMutation({
    mutationFn: ({ copyId, withdrawListing }) => collection.deleteCopy(copyId, withdrawListing),
    onSettled: startSync,
  });
}

export function useRetryAdd(): (copyId: string) => void {
  const { collection } = useOfflineData();
  return (copyId) => {
    collection.retryAdd(copyId);
    startSync();
  };
}
