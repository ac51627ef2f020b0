// The root of the market tab.
import { useTranslation } from "react-i18next";

import { Screen, SkeletonRows } from "@/components/ui";

export function MarketScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.MarketTab")} hasLargeTitle>
      <SkeletonRows />
    </Screen>
  );
}
