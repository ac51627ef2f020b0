// One set: its progress and cost, then its owned and missing games.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SetGameTile } from "./SetGameTile";
import { SetSummary } from "./SetSummary";

import type { Schemas } from "@/api/types";
import { useSetName } from "@/components/progress/useSetName";
import {
  EmptyState,
  PagedList,
  Pill,
  PillBar,
  QueryView,
  Screen,
  Skeleton,
  useIsTextLarge,
  XStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useSet, useSetGames } from "@/hooks/progress/useSets";

const FILTERS = ["all", "owned", "missing", "for_sale"] as const;

const GRID_SKELETON = [0, 1, 2].map((rowIndex) => (
  <XStack key={rowIndex} gap="$card">
    {[0, 1, 2].map((columnIndex) => (
      <Skeleton key={columnIndex} flex={1} height={160} borderRadius="$button" />
    ))}
  </XStack>
));

export function SetDetailScreen({ route, navigation }: ScreenProps<"SetDetail">) {
  const { t } = useTranslation();
  const getSetName = useSetName();
  const columnCount = useIsTextLarge() ? 2 : 3;
  const [filter, setFilter] = useState<Schemas["SetGameFilter"]>("all");
  const setQuery = useSet(route.params.setId);
  const games = useSetGames(route.params.setId, filter);
  const gameSet = setQuery.data;
  const refetch = () => Promise.all([setQuery.refetch(), games.refetch()]);

  function openGame({ game, offer }: Schemas["SetGameResponse"]) {
    if (offer) navigation.navigate("GameListings", { gameId: offer.gameId });
    else navigation.navigate("GameDetail", { gameId: game.id });
  }

  if (!gameSet) {
    const skeleton = [<Skeleton key="summary" height={200} borderRadius="$card" />, GRID_SKELETON];
    return (
      <Screen title={t("progress.setDetail.title")}>
        <QueryView query={{ ...setQuery, refetch }} skeleton={skeleton}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const header = (
    <>
      <SetSummary gameSet={gameSet} />
      <PillBar>
        {FILTERS.map((value) => (
          <Pill
            key={value}
            label={t(`progress.setDetail.filters.${value}`)}
            isActive={filter === value}
            onPress={() => setFilter(value)}
          />
        ))}
      </PillBar>
    </>
  );
  const empty = (
    <EmptyState
      tone="plain"
      icon={filter === "for_sale" ? "storefront-outline" : "albums-outline"}
      title={t(`progress.setDetail.emptyTitles.${filter}`)}
      message={filter === "for_sale" ? t("progress.setDetail.forSaleEmptyMessage") : undefined}
    />
  );

  return (
    <Screen title={getSetName(gameSet)} isScrollable={false}>
      <PagedList
        query={{ ...games, refetch }}
        layout="cards"
        columnCount={columnCount}
        header={header}
        skeleton={GRID_SKELETON}
        empty={empty}
        getKey={({ game }) => game.id}
        renderItem={(item) => (
          <SetGameTile
            item={item}
            columnCount={columnCount}
            showsConsole={gameSet.kind === "series"}
            onPress={() => openGame(item)}
          />
        )}
      />
    </Screen>
  );
}
