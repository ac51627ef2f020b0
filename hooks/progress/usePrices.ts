// A game's price history and the sales behind it, and the user's portfolio.
import type { Condition } from "@/constants/conditions";
import { api } from "@/stores/api";
import { cursorPagingOptions } from "@/stores/queryClient";

export function usePriceHistory(gameId: string) {
  return api.useQuery("get", "/games/{game_id}/price-history", {
    params: { path: { game_id: gameId } },
  });
}

export function useGameSales(gameId: string, condition: Condition) {
  return api.useInfiniteQuery(
    "get",
    "/games/{game_id}/sales",
    { params: { path: { game_id: gameId }, query: { condition } } },
    cursorPagingOptions,
  );
}

export function usePortfolio() {
  return api.useQuery("get", "/portfolio", {}, { staleTime: 0 });
}
