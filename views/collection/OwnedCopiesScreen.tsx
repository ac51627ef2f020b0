// The root of the collection tab.
import { useTranslation } from "react-i18next";

import { Screen, SkeletonRows } from "@/components/ui";

export function OwnedCopiesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.CollectionTab")} hasLargeTitle>
      <SkeletonRows />
    </Screen>
  );
}
