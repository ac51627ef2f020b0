// The signed-in account's offline data, and the query that keeps it in sync with the server.
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDevice } from "@/device/context";
import { useProfile } from "@/stores/profile";
import { getOfflineData, type OfflineData } from "@/sync/runtime";

const RETRY_INTERVAL_MS = 15_000;

export function useOfflineData(): OfflineData {
  return getOfflineData(useProfile().id, useDevice().files);
}

/** As a query, sync runs on reconnection, on foreground and on `invalidateRoutes("/copies")`. */
export function useSyncQuery(): UseQueryResult<null> {
  const { collection } = useOfflineData();
  return useQuery({
    queryKey: ["get", "/copies/changes"],
    queryFn: () => collection.synchronize().then(() => null),
    staleTime: 0,
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : false),
  });
}
