// The root of the accounts tab.
import { useTranslation } from "react-i18next";

import { Screen, SkeletonRows } from "@/components/ui";

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.ProfileTab")} hasLargeTitle>
      <SkeletonRows />
    </Screen>
  );
}
