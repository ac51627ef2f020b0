// The filters of the feed, and the query that they stand for.
import type { Schemas } from "@/api/types";
import type { FeedQuery } from "@/hooks/market/useListings";

export const PARTS_BY_COMPLETION = {
  full: { hasBox: true, hasManual: true, hasMedia: true },
  box: { hasBox: true },
  manual: { hasManual: true },
  mediaOnly: { hasBox: false, hasManual: false, hasMedia: true },
  noMedia: { hasMedia: false },
} satisfies Record<string, FeedQuery>;

export type CompletionFilter = keyof typeof PARTS_BY_COMPLETION;

export interface PriceRange {
  minPrice: number | null;
  maxPrice: number | null;
}

export interface FeedFilters extends PriceRange {
  console: string | null;
  region: Schemas["Region"] | null;
  condition: Schemas["Condition"] | null;
  completion: CompletionFilter | null;
}

export const NO_FILTERS: FeedFilters = {
  console: null,
  region: null,
  condition: null,
  completion: null,
  minPrice: null,
  maxPrice: null,
};

export function buildFeedQuery({ completion, ...filters }: FeedFilters): FeedQuery {
  return { ...filters, ...(completion && PARTS_BY_COMPLETION[completion]) };
}

export function hasAnyFilter(filters: FeedFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}
