// The part of the catalog that works offline: recently viewed games and downloaded consoles.
import { createStore } from "zustand/vanilla";

import { readRecord, readRecords, writeRecord } from "./storage";
import type { Game, KeyValueStorage } from "./types";

export const MAX_VIEWED_GAME_COUNT = 200;

const VIEWED_KEY_PREFIX = "cache.catalog.viewed.";
const DOWNLOAD_KEY_PREFIX = "cache.catalog.download.";
const GAMES_KEY_PREFIX = "cache.catalog.games.";

export interface ConsoleDownload {
  consoleId: string;
  name: string;
  gameCount: number;
  byteCount: number;
  downloadedAt: string;
}

interface CatalogState {
  downloads: ConsoleDownload[];
  /** By console id, for each download in progress: the games received so far. */
  receivedCounts: Record<string, number | undefined>;
}

interface ViewedGame {
  game: Game;
  viewedAt: number;
}

export interface CatalogDependencies {
  storage: KeyValueStorage;
  getConsoleGames(
    consoleId: string,
    cursor: string | undefined,
  ): Promise<{ items: Game[]; nextCursor: string | null }>;
  getNow(): Date;
}

export type CatalogCache = ReturnType<typeof createCatalogCache>;

export function createCatalogCache({ storage, getConsoleGames, getNow }: CatalogDependencies) {
  const store = createStore<CatalogState>(() => ({
    downloads: readRecords(storage, DOWNLOAD_KEY_PREFIX),
    receivedCounts: {},
  }));
  // Both are read on first use, so that they add nothing to the app's start.
  let viewedGames: ViewedGame[] | undefined;
  const gamesByDownload = new WeakMap<ConsoleDownload, Game[]>();

  function listViewedGames(): ViewedGame[] {
    viewedGames ??= readRecords<ViewedGame>(storage, VIEWED_KEY_PREFIX).sort(
      (first, second) => second.viewedAt - first.viewedAt,
    );
    return viewedGames;
  }

  function rememberGame(game: Game): void {
    const viewedGame = { game, viewedAt: getNow().getTime() };
    const otherGames = listViewedGames().filter((viewed) => viewed.game.id !== game.id);
    for (const evicted of otherGames.splice(MAX_VIEWED_GAME_COUNT - 1)) {
      storage.remove(VIEWED_KEY_PREFIX + evicted.game.id);
    }
    viewedGames = [viewedGame, ...otherGames];
    try {
      writeRecord(storage, VIEWED_KEY_PREFIX + game.id, viewedGame);
    } catch {
      // With the storage full, the game is remembered until the app restarts.
      storage.remove(VIEWED_KEY_PREFIX + game.id);
    }
  }

  function listDownloadedGames(download: ConsoleDownload): Game[] {
    const games =
      gamesByDownload.get(download) ??
      readRecord<Game[]>(storage, GAMES_KEY_PREFIX + download.consoleId) ??
      [];
    gamesByDownload.set(download, games);
    return games;
  }

  /** Returns the viewed games, latest first, then those of `downloads`. A game can appear twice. */
  function listGames(downloads: ConsoleDownload[]): Game[] {
    const games = listViewedGames().map((viewed) => viewed.game);
    return games.concat(...downloads.map(listDownloadedGames));
  }

  function reloadDownloads(): void {
    store.setState({ downloads: readRecords<ConsoleDownload>(storage, DOWNLOAD_KEY_PREFIX) });
  }

  function setReceivedCount(consoleId: string, count: number | undefined): void {
    store.setState(({ receivedCounts }) => ({
      receivedCounts: { ...receivedCounts, [consoleId]: count },
    }));
  }

  async function fetchGames(consoleId: string): Promise<Game[]> {
    const games: Game[] = [];
    let cursor: string | undefined;
    do {
      setReceivedCount(consoleId, games.length);
      const page = await getConsoleGames(consoleId, cursor);
      games.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return games;
  }

  /** Stores nothing until the last page has arrived, so a failure keeps the previous download. */
  async function downloadConsole(target: Pick<ConsoleDownload, "consoleId" | "name">) {
    const { consoleId, name } = target;
    const games = await fetchGames(consoleId).finally(() => setReceivedCount(consoleId, undefined));
    const byteCount = writeRecord(storage, GAMES_KEY_PREFIX + consoleId, games);
    const downloadedAt = getNow().toISOString();
    const download = { consoleId, name, gameCount: games.length, byteCount, downloadedAt };
    writeRecord(storage, DOWNLOAD_KEY_PREFIX + consoleId, download satisfies ConsoleDownload);
    reloadDownloads();
  }

  function removeConsole(consoleId: string): void {
    storage.remove(DOWNLOAD_KEY_PREFIX + consoleId);
    storage.remove(GAMES_KEY_PREFIX + consoleId);
    reloadDownloads();
  }

  return { store, rememberGame, listGames, downloadConsole, removeConsole };
}
