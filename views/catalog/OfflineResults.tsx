// Search results from the games on the phone, while the server cannot be reached.
import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ItemList, Notice } from "@/components/ui";
import type { GameSearch } from "@/hooks/catalog/useGameSearch";
import { useCachedCatalog } from "@/hooks/collection/useCachedCatalog";
import { useSaveLookup } from "@/hooks/collection/useSavedLookups";
import { showToast } from "@/stores/toast";
import type { Game } from "@/sync/types";

interface OfflineResultsProps {
  search: GameSearch;
  header: ReactNode;
  renderGame: (game: Game) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function OfflineResults({
  search: { text, consoleId, region },
  header,
  renderGame,
  onRefresh,
}: OfflineResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCachedCatalog();
  const saveLookup = useSaveLookup();
  const games = useMemo(
    () => catalog.searchGames(text, { consoleId, region }),
    [catalog, text, consoleId, region],
  );

  function saveTitle() {
    saveLookup({ title: text });
    showToast(t("catalog.search.savedForLater"));
  }

  return (
    <ItemList
      items={games}
      getKey={(game) => game.id}
      renderItem={renderGame}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message={t("catalog.search.offlineNotice")}
          />
        </>
      }
      empty={
        <EmptyState
          tone="plain"
          icon="search-outline"
          title={t("catalog.search.offlineEmptyTitle")}
          message={t("catalog.search.offlineEmptyMessage")}
          action={
            text === ""
              ? undefined
              : {
                  label: t("catalog.search.saveForLater"),
                  icon: "bookmark-outline",
                  onPress: saveTitle,
                }
          }
          secondaryAction={{
            label: t("catalog.search.openOfflineCatalog"),
            onPress: () => navigation.navigate("OfflineCatalog"),
          }}
        />
      }
    />
  );
}
