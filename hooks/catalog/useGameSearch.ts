// Searches the server's catalog, page by page. The last results stay while the next ones load.
import { keepPreviousData } from "@tanstack/react-query";

import type { Region } from "@/constants/regions";
import { api } from "@/stores/api";

export interface GameSearch {
  text: string;
  consoleId?: string | null;
  region?: Region | null;
}

export function useGameSearch({ text, consoleId, region }: GameSearch) {
  const query = { q: text.trim(), console: consoleId ?? undefined, region: region ?? undefined };
  return api.useInfiniteQuery(
    "get",
    "/games",
    { params: { query } },
    {
      pageParamName: "page",
      initialPageParam: 1,
      getNextPageParam: ({ page, hasMore }) => (hasMore ? page + 1 : null),
      placeholderData: keepPreviousData,
    },
  );
}
