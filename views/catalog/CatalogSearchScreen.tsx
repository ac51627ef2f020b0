// Searches the catalog as the user types. An unknown barcode is kept until a game is chosen.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CatalogGameRow } from "./CatalogGameRow";
import { OfflineResults } from "./OfflineResults";

import { isNetworkError } from "@/api/errors";
import { ConsoleFilterPill, RegionFilterPill } from "@/components/CatalogFilterPills";
import {
  EmptyState,
  IconButton,
  Notice,
  PagedList,
  PillBar,
  Screen,
  SearchField,
  SectionHeader,
  Text,
  YStack,
} from "@/components/ui";
import type { Region } from "@/constants/regions";
import type { ScreenProps } from "@/constants/routes";
import { useConsoleOptions } from "@/hooks/catalog/useConsoles";
import { useGameSearch } from "@/hooks/catalog/useGameSearch";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";
import { formatBarcode } from "@/utils/barcodes";

export function CatalogSearchScreen({ route, navigation }: ScreenProps<"CatalogSearch">) {
  const { t } = useTranslation();
  const barcode = route.params?.barcode;
  const [text, setText] = useState(route.params?.query ?? "");
  const [consoleId, setConsoleId] = useState<string | null>(null);
  const [region, setRegion] = useState<Region | null>(null);
  const search = { text: useDebouncedValue(text.trim()), consoleId, region };
  const results = useGameSearch(search);
  const consoleOptions = useConsoleOptions();
  const isOffline = !useIsOnline() || isNetworkError(results.error);

  const createAction = {
    label: t("catalog.search.create"),
    onPress: () =>
      navigation.navigate("GameCreate", {
        title: text.trim(),
        consoleId: consoleId ?? undefined,
        barcode,
      }),
  };
  const createEntryAction = { ...createAction, label: t("catalog.search.createEntry") };
  const clearFiltersAction = {
    label: t("catalog.search.clearFilters"),
    onPress() {
      setConsoleId(null);
      setRegion(null);
    },
  };
  const hasFilters = consoleId !== null || region !== null;
  const barcodeNotice = barcode ? (
    <Notice
      icon="barcode-outline"
      title={t("catalog.search.barcodeTitle", { barcode: formatBarcode(barcode) })}
      message={t("catalog.search.barcodeMessage")}
    />
  ) : null;
  const firstPage = results.data?.pages[0];
  const resultsHeading = firstPage?.isApproximate ? (
    <Text variant="secondary">{t("catalog.search.approximate")}</Text>
  ) : (
    search.text === "" &&
    firstPage?.items.length !== 0 && <SectionHeader title={t("catalog.search.popular")} />
  );
  const renderGame = (game: Game) => (
    <CatalogGameRow
      game={game}
      onPress={() => navigation.navigate("GameDetail", { gameId: game.id, barcode })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      headerContent={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("catalog.search.placeholder")}
          autoFocus={!route.params?.query}
        />
      }
      actions={<IconButton icon="add" {...createAction} />}
    >
      <YStack paddingHorizontal="$gutter" paddingTop={2} paddingBottom="$card">
        <PillBar>
          <ConsoleFilterPill options={consoleOptions} value={consoleId} onChange={setConsoleId} />
          <RegionFilterPill value={region} onChange={setRegion} />
        </PillBar>
      </YStack>
      {isOffline ? (
        <OfflineResults
          search={search}
          header={barcodeNotice}
          renderGame={renderGame}
          onRefresh={results.refetch}
        />
      ) : (
        <PagedList
          // A new search starts at the top of the list.
          key={firstPage?.items[0]?.id}
          query={results}
          getKey={(game) => game.id}
          renderItem={renderGame}
          header={
            (barcodeNotice || resultsHeading) && (
              <>
                {barcodeNotice}
                {resultsHeading}
              </>
            )
          }
          empty={
            <EmptyState
              tone="plain"
              icon="search-outline"
              title={t("catalog.search.emptyTitle")}
              message={t(
                hasFilters ? "catalog.search.emptyFilteredMessage" : "catalog.search.emptyMessage",
              )}
              action={hasFilters ? clearFiltersAction : createEntryAction}
              secondaryAction={hasFilters ? createEntryAction : undefined}
            />
          }
        />
      )}
    </Screen>
  );
}
