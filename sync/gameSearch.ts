// Finds games on the device, by text or by barcode, from the keys that the server gave them.
import type { Game } from "./types";

import { normalizeBarcode } from "@/utils/barcodes";
import { foldText } from "@/utils/text";

const MAX_RESULT_COUNT = 60;
// Sources and collectors omit these words freely, so a title need not have them.
const OPTIONAL_WORDS = new Set(["the", "and", "et", "version"]);

export interface GameFilters {
  consoleId?: string | null;
  region?: Game["region"];
}

/** Splits as the server splits titles: "L'Odyssée d'Abe" gives l, odyssee, d and abe. */
function splitWords(text: string): string[] {
  return foldText(text)
    .normalize("NFC")
    .replace(/œ/g, "oe")
    .replace(/\b([ld])['’]/g, "$1 ")
    .replace(/['’]/g, "")
    .split(/[^a-z0-9\u3040-\u9fff]+/)
    .filter(Boolean);
}

/** Each word of `query` has to start a word of the game's title or of its console's name. */
export function createGameMatcher(query: string): (game: Game) => boolean {
  const allWords = splitWords(query);
  const requiredWords = allWords.filter((word) => !OPTIONAL_WORDS.has(word));
  const queryWords = requiredWords.length > 0 ? requiredWords : allWords;
  const keysByConsole = new Map<string, string[]>();

  function getConsoleKeys({ consoleId, console: name, consoleShortName }: Game): string[] {
    const keys =
      keysByConsole.get(consoleId) ??
      splitWords(`${consoleId} ${consoleShortName} ${name} ${name.replace(/ /g, "")}`);
    keysByConsole.set(consoleId, keys);
    return keys;
  }

  return (game) =>
    queryWords.every((word) => {
      const startsWithWord = (key: string) => key.startsWith(word);
      return game.searchKeys.some(startsWithWord) || getConsoleKeys(game).some(startsWithWord);
    });
}

function selectGames(games: Game[], isMatch: (game: Game) => boolean): Game[] {
  const matches = new Map<string, Game>();
  for (const game of games) {
    if (matches.size === MAX_RESULT_COUNT) break;
    if (!matches.has(game.id) && isMatch(game)) matches.set(game.id, game);
  }
  return [...matches.values()];
}

/** Keeps the order of `games`, and the first occurrence of each game. */
export function searchGames(games: Game[], query: string, filters: GameFilters = {}): Game[] {
  const matchesQuery = createGameMatcher(query);
  return selectGames(
    games,
    (game) =>
      (!filters.consoleId || game.consoleId === filters.consoleId) &&
      (!filters.region || game.region === filters.region) &&
      matchesQuery(game),
  );
}

export function findGamesByBarcode(games: Game[], barcode: string): Game[] {
  const gtin = normalizeBarcode(barcode);
  return selectGames(games, (game) => gtin !== null && game.barcodes.includes(gtin));
}
