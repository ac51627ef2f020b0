// Sets, with the user's progress in each.
import type { Schemas } from "@/api/types";
import { api } from "@/stores/api";
import { cursorPagingOptions } from "@/stores/queryClient";

// Fills the last row of a grid of two or three columns.
const GAME_PAGE_SIZE = 48;
const SET_PAGE_SIZE = 15;

interface SetSearch {
  status: Schemas["SetStatus"];
  q: string;
  kind?: Schemas["SetKind"];
  region?: Schemas["Region"];
}

export function useSetSearch(search: SetSearch) {
  return api.useInfiniteQuery(
    "get",
    "/sets",
    { params: { query: { ...search, limit: SET_PAGE_SIZE } } },
    cursorPagingOptions,
  );
}

export function useSet(setId: string) {
  return api.useQuery("get", "/sets/{set_id}", { params: { path: { set_id: setId } } });
}

export function useSetGames(setId: string, show: Schemas["SetGameFilter"]) {
  return api.useInfiniteQuery(
    "get",
    "/sets/{set_id}/games",
    { params: { path: { set_id: setId }, query: { show, limit: GAME_PAGE_SIZE } } },
    cursorPagingOptions,
  );
}

export function useGameSets(gameId: string) {
  return api.useQuery("get", "/games/{game_id}/sets", { params: { path: { game_id: gameId } } });
}
