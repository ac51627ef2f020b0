// Stands in for a copy that the device does not have: not synced yet, sold or deleted.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useSyncQuery } from "@/hooks/collection/useOfflineData";
import { useOpenTab } from "@/hooks/useOpenTab";

export function MissingCopyScreen({ title, skeleton }: { title: string; skeleton: ReactNode }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { error, isPaused, refetch, isFetchedAfterMount, isSuccess } = useSyncQuery();
  // Only a sync that ends without the copy shows that it is gone.
  const data = isFetchedAfterMount && isSuccess ? null : undefined;
  return (
    <Screen title={title}>
      <QueryView query={{ data, error, isPaused, refetch }} skeleton={skeleton}>
        {() => (
          <EmptyState
            tone="plain"
            icon="help-outline"
            title={t("collection.detail.missingTitle")}
            message={t("collection.detail.missingMessage")}
            action={{
              label: t("collection.detail.showCollection"),
              onPress: () => openTab({ screen: "CollectionTab" }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
