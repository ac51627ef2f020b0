// The games that a title, or else a barcode, can stand for: from the server, or offline the cache.
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useCachedCatalog } from "./useCachedCatalog";

import { readData } from "@/api/client";
import { apiClient } from "@/stores/api";
import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";

export function useGameCandidates(text: string, barcode: string | undefined) {
  const isOnline = useIsOnline();
  const cachedCatalog = useCachedCatalog();

  async function findGames(): Promise<Game[]> {
    if (text) {
      if (!isOnline) return cachedCatalog.searchGames(text);
      return (await readData(apiClient.GET("/games", { params: { query: { q: text } } }))).items;
    }
    if (!barcode) return [];
    if (!isOnline) return cachedCatalog.findByBarcode(barcode);
    const params = { path: { code: barcode } };
    return (await readData(apiClient.GET("/games/barcode/{code}", { params }))).items;
  }

  return useQuery({
    queryKey: ["gameCandidates", text, barcode, isOnline],
    queryFn: findGames,
    networkMode: "always",
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}
