// Counts the duplicates of a collection.
import type { OwnedCopy } from "./types";

export type CountDuplicates = (copy: OwnedCopy) => number;

/** Returns a function that gives how many of `copies` share a copy's game and region. */
export function createDuplicateCounter(copies: OwnedCopy[]): CountDuplicates {
  const getKey = (copy: OwnedCopy) => `${copy.gameId} ${copy.region}`;
  const counts = new Map<string, number>();
  for (const key of copies.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (copy) => counts.get(getKey(copy)) ?? 0;
}
