// The root of the progress tab.
import { useTranslation } from "react-i18next";

import { Screen, SkeletonRows } from "@/components/ui";

export function ProgressScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.ProgressTab")} hasLargeTitle>
      <SkeletonRows />
    </Screen>
  );
}
