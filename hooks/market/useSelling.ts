// What a seller does: draft, publish, edit and withdraw a listing.
import { useMutation } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { api, apiClient } from "@/stores/api";
import { invalidateRoutes } from "@/stores/queryClient";

export type ListingValues = Omit<Required<Schemas["CreateListingRequest"]>, "copyId">;

function refetchListings(): void {
  void invalidateRoutes(
    "/listings",
    "/me/listings",
    "/games/{game_id}/listings",
    "/threads",
    "/copies",
    "/portfolio",
  );
}

export function useListingDraft(copyId: string) {
  const params = { path: { copy_id: copyId } };
  // A cached draft would prefill the form with the photos that the copy had earlier.
  return api.useQuery(
    "get",
    "/copies/{copy_id}/listing-draft",
    { params },
    { staleTime: 0, gcTime: 0 },
  );
}

export function usePublishListing(copyId: string) {
  return useMutation({
    mutationFn: (values: ListingValues) =>
      readData(apiClient.POST("/listings", { body: { copyId, ...values } })),
    // After a timeout the listing may exist; the refetched draft then links to it.
    onSettled: refetchListings,
  });
}

export function useUpdateListing(listingId: string) {
  const params = { path: { listing_id: listingId } };
  return useMutation({
    mutationFn: (body: ListingValues) =>
      readData(apiClient.PATCH("/listings/{listing_id}", { params, body })),
    onSettled: refetchListings,
  });
}

export function useWithdrawListing(listingId: string) {
  const params = { path: { listing_id: listingId } };
  return useMutation({
    mutationFn: () => apiClient.DELETE("/listings/{listing_id}", { params }),
    onSettled: refetchListings,
  });
}
