// Looks games up on the device: owned games, then recently viewed ones, then downloaded consoles.
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useOfflineData } from "./useOfflineData";
import { useOwnedCopies } from "./useOwnedCopies";

import { findGamesByBarcode, type GameFilters, searchGames } from "@/sync/gameSearch";
import type { Game, OwnedCopy } from "@/sync/types";
import { normalizeBarcode } from "@/utils/barcodes";

export interface CachedCatalog {
  findGame(gameId: string): Game | undefined;
  findByBarcode(barcode: string): Game[];
  searchGames(query: string, filters?: GameFilters): Game[];
}

/** A barcode that waits in the queue with its copy already finds the game. */
function getOwnedGame({ game, queuedAdd }: OwnedCopy): Game {
  const gtin = queuedAdd?.barcode && normalizeBarcode(queuedAdd.barcode);
  return gtin ? { ...game, barcodes: [...game.barcodes, gtin] } : game;
}

export function useCachedCatalog(): CachedCatalog {
  const { catalog } = useOfflineData();
  const ownedCopies = useOwnedCopies();
  const downloads = useStore(catalog.store, (state) => state.downloads);
  return useMemo(() => {
    const listGames = () => ownedCopies.map(getOwnedGame).concat(catalog.listGames(downloads));
    return {
      findGame: (gameId) => listGames().find((game) => game.id === gameId),
      findByBarcode: (barcode) => findGamesByBarcode(listGames(), barcode),
      searchGames: (query, filters) => searchGames(listGames(), query, filters),
    };
  }, [catalog, ownedCopies, downloads]);
}

/** Keeps `game` available offline, as one of the recently viewed games. */
export function useRememberGame(game: Game | undefined): void {
  const { catalog } = useOfflineData();
  useEffect(() => {
    if (game) catalog.rememberGame(game);
  }, [catalog, game]);
}
