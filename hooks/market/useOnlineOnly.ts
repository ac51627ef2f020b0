// Makes a query read as paused while the phone is offline, whatever its cache holds.
import { useIsOnline } from "@/stores/connection";

/** For prices and availability, which would mislead once they cannot be refreshed. */
export function useOnlineOnly<Query extends { data: unknown; isPaused: boolean }>(
  query: Query,
): Query {
  return useIsOnline() ? query : { ...query, data: undefined, isPaused: true };
}
