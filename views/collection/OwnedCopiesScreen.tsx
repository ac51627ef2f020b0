// The Collection tab. It opens from the device's cache and syncs in the background.
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { CopyList } from "./list/CopyList";
import { FirstCopyPrompt } from "./list/EmptyStates";
import { SavedLookupList } from "./list/SavedLookupList";
import { EmptyValueCard } from "./list/ValueCard";
import { CollectionSkeleton } from "./Skeletons";

import { IconButton, QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useSyncQuery } from "@/hooks/collection/useOfflineData";
import { useIsCollectionLoaded, useOwnedCopies } from "@/hooks/collection/useOwnedCopies";
import { useUnreadCounts } from "@/hooks/market/useUnreadCounts";

export function OwnedCopiesScreen({ navigation }: ScreenProps<"CollectionTab">) {
  const { t } = useTranslation();
  const copies = useOwnedCopies();
  const isLoaded = useIsCollectionLoaded();
  const { notificationCount } = useUnreadCounts();
  const { error, isPaused, refetch } = useSyncQuery();
  const hasCopies = copies.length > 0;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Screen
      title={t("common.tabs.CollectionTab")}
      hasLargeTitle
      isScrollable={!hasCopies}
      onRefresh={refetch}
      actions={
        <>
          <IconButton
            icon="search"
            label={t("collection.searchCatalog")}
            onPress={() => navigation.navigate("CatalogSearch")}
          />
          <IconButton
            icon="notifications-outline"
            label={t("collection.notifications")}
            count={notificationCount}
            onPress={() => navigation.navigate("NotificationList")}
          />
        </>
      }
    >
      {hasCopies ? (
        <CopyList copies={copies} onRefresh={refetch} />
      ) : (
        <QueryView
          query={{ data: isLoaded ? copies : undefined, error, isPaused, refetch }}
          skeleton={<CollectionSkeleton />}
        >
          {() => (
            <>
              <EmptyValueCard />
              <SavedLookupList />
              <FirstCopyPrompt />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
