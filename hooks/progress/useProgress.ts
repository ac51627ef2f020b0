// The user's level, badges and XP history.
import { api } from "@/stores/api";
import { cursorPagingOptions, persistedQueryOptions } from "@/stores/queryClient";

export function useProgress() {
  return api.useQuery("get", "/progress", {}, persistedQueryOptions);
}

export function useXpHistory() {
  return api.useInfiniteQuery("get", "/progress/xp", {}, cursorPagingOptions);
}
