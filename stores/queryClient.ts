// The cache of server data.
import { QueryClient } from "@tanstack/react-query";

import { ApiError } from "@/api/errors";

const STALE_TIME_MS = 30_000;

/** A refusal would be repeated, and a timeout has already kept the user waiting. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const isTransient =
    error instanceof ApiError && (error.code === "network_error" || (error.status ?? 0) >= 500);
  return isTransient && failureCount < 1;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
    // Offline, a write fails at once instead of being sent later without the user knowing.
    mutations: { networkMode: "always" },
  },
});

/** Spread into a query's options to keep its data in the account's storage, for offline use. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

/** Refetches every GET query whose route starts with one of `routePrefixes`, such as "/orders". */
export function invalidateRoutes(...routePrefixes: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [method, route] }) =>
      method === "get" && routePrefixes.some((prefix) => String(route).startsWith(prefix)),
  });
}

/** The options of `api.useInfiniteQuery` for a route that answers `{items, nextCursor}`. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};
