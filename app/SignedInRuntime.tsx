// The work that lasts as long as a session: profile refresh, offline cache, and each area's own.
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useEffect } from "react";

import { AREAS } from "./areas";
import { useDeferredLink } from "./linking";

import { api } from "@/stores/api";
import { useProfile } from "@/stores/profile";
import { queryClient } from "@/stores/queryClient";
import { updateSessionProfile } from "@/stores/session";
import { getAccountStorage, toStringStorage } from "@/stores/storage";

function useProfileRefresh(): void {
  const { data: profile } = api.useQuery("get", "/me");
  useEffect(() => {
    if (profile) updateSessionProfile(profile);
  }, [profile]);
}

/** Stores the queries that use `persistedQueryOptions`, until the app's version changes. */
function useQueryPersistence(userId: string): void {
  useEffect(() => {
    const [stopPersisting] = persistQueryClient({
      queryClient,
      persister: createAsyncStoragePersister({
        storage: toStringStorage(getAccountStorage(userId)),
      }),
      maxAge: Infinity,
      buster: Constants.expoConfig?.version,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
      },
    });
    return stopPersisting;
  }, [userId]);
}

export function SignedInRuntime() {
  useDeferredLink();
  useProfileRefresh();
  useQueryPersistence(useProfile().id);
  return Object.entries(AREAS).map(([name, { Runtime }]) => Runtime && <Runtime key={name} />);
}
