// Figures derived from the values of copies.
import type { OwnedCopy } from "@/sync/types";

/** The 30-day movement of the copy's price, or null when it did not move. */
export function getChangeRatio({ value, marketChange }: OwnedCopy): number | null {
  const startValue = (value ?? 0) - marketChange;
  return marketChange !== 0 && startValue > 0 ? marketChange / startValue : null;
}

export function sumValues(copies: OwnedCopy[]): number {
  return copies.reduce((total, copy) => total + (copy.value ?? 0), 0);
}
