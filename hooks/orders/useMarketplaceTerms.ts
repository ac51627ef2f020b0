// Whether buying and selling are open, and what a seller receives for a price.
import { keepPreviousData } from "@tanstack/react-query";

import { api } from "@/stores/api";

export function useMarketplaceTerms() {
  return api.useQuery("get", "/marketplace/terms");
}

/** Pass null for an amount that is not valid yet. Debounce amounts that are being typed. */
export function useSellerProceeds(price: number | null, shippingCost: number | null) {
  const isEnabled = price !== null && shippingCost !== null;
  return api.useQuery(
    "get",
    "/marketplace/proceeds",
    { params: { query: { price: price ?? 0, shippingCost: shippingCost ?? 0 } } },
    { enabled: isEnabled, placeholderData: isEnabled ? keepPreviousData : undefined },
  );
}
