// Replaces a listing that was withdrawn or hidden, or whose seller is blocked.
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";
import { useOpenTab } from "@/hooks/useOpenTab";

export function UnavailableListingScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen title={t("market.listing.title")}>
      <EmptyState
        tone="plain"
        icon="storefront-outline"
        title={t("market.listing.unavailableTitle")}
        message={t("market.listing.unavailableMessage")}
        action={{ label: t("market.browse"), onPress: () => openTab({ screen: "MarketTab" }) }}
      />
    </Screen>
  );
}
