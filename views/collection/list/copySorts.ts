// The sort orders of the collection list.
import { getChangeRatio } from "../copyValues";

import type { Game, OwnedCopy } from "@/sync/types";
import { foldText } from "@/utils/text";

export const COPY_SORTS = [
  "newest",
  "title",
  "console",
  "highestValue",
  "lowestValue",
  "rise",
] as const;

export type CopySort = (typeof COPY_SORTS)[number];

// Past this count, one sort costs less than inserting each copy.
const MAX_INSERTION_COUNT = 500;

interface SortEntry {
  copy: OwnedCopy;
  key: string | number;
  titleKey: string;
}

// localeCompare calls into the platform for each pair on Hermes, which is too slow for a long list.
const titleKeys = new WeakMap<Game, string>();

/** Ignores case, accents and a leading article, and orders "Tekken 2" before "Tekken 10". */
function getTitleKey(game: Game): string {
  const titleKey =
    titleKeys.get(game) ??
    foldText(game.title)
      .replace(/^(the |les? |la |l['’])/, "")
      .replace(/\d+/g, (digits) => digits.padStart(6, "0"));
  titleKeys.set(game, titleKey);
  return titleKey;
}

const SORT_KEYS: Record<CopySort, (copy: OwnedCopy) => string | number> = {
  newest: (copy) => -Date.parse(copy.createdAt),
  title: () => 0,
  console: (copy) => copy.game.console.toLowerCase(),
  highestValue: (copy) => -(copy.value ?? -Infinity),
  lowestValue: (copy) => copy.value ?? Infinity,
  rise: (copy) => -(getChangeRatio(copy) ?? 0),
};

function compareKeys(first: string | number, second: string | number): number {
  return Number(first > second) - Number(first < second);
}

function buildEntry(copy: OwnedCopy, sort: CopySort): SortEntry {
  return { copy, key: SORT_KEYS[sort](copy), titleKey: getTitleKey(copy.game) };
}

/** Ties are ordered by title, which keeps duplicates together. A copy with no value is last. */
function compareEntries(first: SortEntry, second: SortEntry): number {
  return (
    compareKeys(first.key, second.key) ||
    compareKeys(first.titleKey, second.titleKey) ||
    compareKeys(first.copy.gameId, second.copy.gameId) ||
    compareKeys(first.copy.id, second.copy.id)
  );
}

/** Inserts `entry` into the sorted `entries`, by binary search. */
function insertEntry(entries: SortEntry[], entry: SortEntry): void {
  let start = 0;
  let end = entries.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (compareEntries(entries[middle] ?? entry, entry) < 0) start = middle + 1;
    else end = middle;
  }
  entries.splice(start, 0, entry);
}

/** The returned function keeps its last order, so an add or an edit does not sort the list again. */
export function createCopySorter(sort: CopySort): (copies: OwnedCopy[]) => OwnedCopy[] {
  let entries: SortEntry[] = [];
  return (copies) => {
    const unsortedCopies = new Set(copies);
    entries = entries.filter(({ copy }) => unsortedCopies.delete(copy));
    const newEntries = [...unsortedCopies].map((copy) => buildEntry(copy, sort));
    if (newEntries.length > MAX_INSERTION_COUNT)
      entries = entries.concat(newEntries).sort(compareEntries);
    else for (const entry of newEntries) insertEntry(entries, entry);
    return entries.map(({ copy }) => copy);
  };
}
