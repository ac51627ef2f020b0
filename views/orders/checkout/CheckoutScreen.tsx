// Loads what checkout needs, then shows its form.
import { useTranslation } from "react-i18next";

import { OrderSkeleton } from "../OrderSkeleton";
import { CheckoutForm } from "./CheckoutForm";

import { MarketClosedState } from "@/components/market/MarketClosedState";
import { QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useListing } from "@/hooks/market/useListings";
import { useCheckout } from "@/hooks/orders/useCheckout";
import { useMarketplaceTerms } from "@/hooks/orders/useMarketplaceTerms";

export function CheckoutScreen({ route }: ScreenProps<"Checkout">) {
  const { t } = useTranslation();
  const terms = useMarketplaceTerms();
  const listing = useListing(route.params.listingId);
  const checkout = useCheckout(route.params.listingId);

  if (terms.data?.isOpen && listing.data && checkout.data) {
    return <CheckoutForm listing={listing.data} checkout={checkout.data} terms={terms.data} />;
  }

  const queries = [terms, listing, checkout];
  const combinedQuery = {
    data: terms.data?.isOpen === false ? terms.data : undefined,
    error: queries.find((query) => query.error)?.error,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
  return (
    <Screen title={t("orders.checkout.title")}>
      <QueryView query={combinedQuery} skeleton={<OrderSkeleton />}>
        {() => <MarketClosedState />}
      </QueryView>
    </Screen>
  );
}
