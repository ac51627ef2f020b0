// The other party of an order: the seller for its buyer, and the buyer for anyone else.
import { useTranslation } from "react-i18next";

import type { Order } from "@/hooks/orders/useOrders";

export function getOtherParty(order: Order): Order["seller"] {
  return order.role === "buyer" ? order.seller : order.buyer;
}

export function useOtherPartyName(order: Order): string {
  const { t } = useTranslation();
  return getOtherParty(order)?.displayName ?? t("market.profile.deletedUser");
}
