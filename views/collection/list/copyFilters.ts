// The filters of the collection list.
import type { CountDuplicates } from "@/sync/duplicates";
import { createGameMatcher } from "@/sync/gameSearch";
import type { OwnedCopy } from "@/sync/types";
import { foldText } from "@/utils/text";

/** `complete` has all three parts; the others name the part that is missing. */
export type Completion = "complete" | "box" | "manual" | "media";

export interface CopyFilters {
  text: string;
  consoleId: string | null;
  region: OwnedCopy["region"] | null;
  condition: OwnedCopy["condition"] | null;
  completion: Completion | null;
  isDuplicatesOnly: boolean;
}

export const NO_FILTERS: CopyFilters = {
  text: "",
  consoleId: null,
  region: null,
  condition: null,
  completion: null,
  isDuplicatesOnly: false,
};

export function hasActiveFilter(filters: CopyFilters): boolean {
  return Object.values(filters).some(Boolean);
}

function hasCompletion({ hasBox, hasManual, hasMedia }: OwnedCopy, completion: Completion) {
  if (completion === "complete") return hasBox && hasManual && hasMedia;
  return !{ box: hasBox, manual: hasManual, media: hasMedia }[completion];
}

export function filterCopies(
  copies: OwnedCopy[],
  filters: CopyFilters,
  countDuplicates: CountDuplicates,
): OwnedCopy[] {
  const { text, consoleId, region, condition, completion, isDuplicatesOnly } = filters;
  const matchesGame = createGameMatcher(text);
  const foldedText = foldText(text.trim());
  const matchesText = (copy: OwnedCopy) =>
    matchesGame(copy.game) ||
    [copy.note, copy.edition].some((field) => field && foldText(field).includes(foldedText));
  return copies.filter(
    (copy) =>
      (!consoleId || copy.game.consoleId === consoleId) &&
      (!region || copy.region === region) &&
      (!condition || copy.condition === condition) &&
      (!completion || hasCompletion(copy, completion)) &&
      (!isDuplicatesOnly || countDuplicates(copy) > 1) &&
      matchesText(copy),
  );
}
