// The root of the scans tab.
import { useTranslation } from "react-i18next";

import { Screen, SkeletonRows } from "@/components/ui";

export function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.ScanTab")} hasLargeTitle>
      <SkeletonRows />
    </Screen>
  );
}
