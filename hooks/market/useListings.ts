// Reads listings: the feed, one listing, a game's offers and the user's own.
import type { paths } from "@/api/schema";
import type { Schemas } from "@/api/types";
import { api } from "@/stores/api";
import { cursorPagingOptions } from "@/stores/queryClient";

export type FeedQuery = NonNullable<paths["/listings"]["get"]["parameters"]["query"]>;

const FEED_PAGE_SIZE = 20;

/** The previous results stay on screen while those of a new `query` load. */
export function useListingFeed(query: FeedQuery) {
  const params = { query: { ...query, limit: FEED_PAGE_SIZE } };
  return api.useInfiniteQuery(
    "get",
    "/listings",
    { params },
    {
      ...cursorPagingOptions,
      // An empty result would read as the answer to the new query.
      placeholderData: (previous) => (previous?.pages[0]?.items.length ? previous : undefined),
    },
  );
}

export function useListing(listingId: string) {
  const params = { path: { listing_id: listingId } };
  // Another buyer can reserve the listing at any time.
  return api.useQuery("get", "/listings/{listing_id}", { params }, { staleTime: 0 });
}

/** The active listings of one game, cheapest first. */
export function useGameListings(gameId: string) {
  const params = { path: { game_id: gameId } };
  return api.useInfiniteQuery("get", "/games/{game_id}/listings", { params }, cursorPagingOptions);
}

export function useOwnListings(statuses: Schemas["ListingStatus"][]) {
  const params = { query: { status: statuses } };
  return api.useInfiniteQuery("get", "/me/listings", { params }, cursorPagingOptions);
}
