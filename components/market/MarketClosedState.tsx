// Shown while the server has no payment gateway, so nothing can be bought or sold.
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";

export function MarketClosedState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t("market.blockers.marketplace_closed.title")}
      message={t("market.blockers.marketplace_closed.message")}
    />
  );
}
