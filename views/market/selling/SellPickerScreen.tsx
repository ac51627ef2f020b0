// The copies that the user can list, duplicates first. A press opens the listing form.
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConditionTag } from "@/components/ConditionTag";
import { DuplicateTag } from "@/components/DuplicateTag";
import { GameRow } from "@/components/GameRow";
import {
  EmptyState,
  ItemList,
  OfflineState,
  Screen,
  SearchField,
  SkeletonGroup,
  SkeletonRows,
  YStack,
} from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import type { ScreenProps } from "@/constants/routes";
import { useIsCollectionLoaded, useOwnedCopies } from "@/hooks/collection/useOwnedCopies";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useIsOnline } from "@/stores/connection";
import { createDuplicateCounter } from "@/sync/duplicates";
import { createGameMatcher } from "@/sync/gameSearch";
import type { OwnedCopy } from "@/sync/types";

interface SellableCopy {
  copy: OwnedCopy;
  duplicateCount: number;
}

/** Duplicates first, then by descending value. */
function listSellableCopies(copies: OwnedCopy[]): SellableCopy[] {
  const countDuplicates = createDuplicateCounter(copies);
  return copies
    .filter((copy) => !copy.listed && !copy.queuedAdd && copy.game.status === "approved")
    .map((copy) => ({ copy, duplicateCount: countDuplicates(copy) }))
    .sort(
      (first, second) =>
        Number(second.duplicateCount > 1) - Number(first.duplicateCount > 1) ||
        (second.copy.value ?? 0) - (first.copy.value ?? 0),
    );
}

function NoCopyState({ hasSearchText }: { hasSearchText: boolean }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isLoaded = useIsCollectionLoaded();
  const isOnline = useIsOnline();
  if (!isLoaded && !isOnline) return <OfflineState />;
  if (!isLoaded) {
    return (
      <SkeletonGroup>
        <SkeletonRows />
      </SkeletonGroup>
    );
  }
  return (
    <EmptyState
      tone={hasSearchText ? "plain" : "cream"}
      icon={hasSearchText ? "search-outline" : "pricetags-outline"}
      title={t(hasSearchText ? "common.noResults" : "market.picker.emptyTitle")}
      message={t("market.picker.emptyMessage")}
      action={{
        label: t("market.picker.scan"),
        icon: "scan-outline",
        onPress: () => openTab({ screen: "ScanTab" }),
      }}
    />
  );
}

export function SellPickerScreen({ navigation }: ScreenProps<"SellPicker">) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const copies = useOwnedCopies();
  const sellableCopies = useMemo(() => listSellableCopies(copies), [copies]);
  const matchesGame = createGameMatcher(searchText);
  return (
    <Screen title={t("market.picker.title")} isScrollable={false}>
      {sellableCopies.length > 0 && (
        <YStack paddingHorizontal="$gutter" paddingBottom="$card">
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("market.feed.search")}
          />
        </YStack>
      )}
      <ItemList
        items={sellableCopies.filter(({ copy }) => matchesGame(copy.game))}
        getKey={({ copy }) => copy.id}
        renderItem={({ copy, duplicateCount }) => (
          <GameRow
            game={{ ...copy.game, region: copy.region }}
            tags={
              <>
                <ConditionTag {...copy} />
                <DuplicateTag count={duplicateCount} />
              </>
            }
            trailing={<ValueLabel cents={copy.value} />}
            onPress={() => navigation.navigate("ListingForm", { copyId: copy.id })}
          />
        )}
        empty={<NoCopyState hasSearchText={sellableCopies.length > 0} />}
      />
    </Screen>
  );
}
