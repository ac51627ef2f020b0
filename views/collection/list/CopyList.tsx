// The collection as a list or a shelf, under its value and its filters.
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { sumValues } from "../copyValues";
import { hasActiveFilter, NO_FILTERS } from "./copyFilters";
import { CopyMenu } from "./CopyMenu";
import { NoMatchState } from "./EmptyStates";
import { FilterBar } from "./FilterBar";
import { SavedLookupList } from "./SavedLookupList";
import { ShelfTile, useShelfColumnCount } from "./ShelfTile";
import { SwipeableCopyRow } from "./SwipeableCopyRow";
import { SyncStatus } from "./SyncStatus";
import { useCopyList, useListPreferences } from "./useCopyList";
import { ValueCard } from "./ValueCard";

import { ItemList, Text, TextLink, XStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import { useFormat } from "@/locales/useFormat";
import type { OwnedCopy } from "@/sync/types";
import { joinDetails } from "@/utils/text";

/** The copy outlives `isOpen`, since the menu runs its action after it has closed. */
interface MenuState {
  copy: OwnedCopy;
  isOpen: boolean;
}

interface CopyListProps {
  copies: OwnedCopy[];
  onRefresh: () => Promise<unknown>;
}

export function CopyList({ copies, onRefresh }: CopyListProps) {
  const isShelf = useListPreferences((preferences) => preferences.isShelf);
  const shelfColumnCount = useShelfColumnCount();
  const { filters, setFilters, visibleCopies, countDuplicates } = useCopyList(copies);
  const [menu, setMenu] = useState<MenuState | null>(null);
  const clearFilters = () => setFilters(NO_FILTERS);

  return (
    <>
      <ItemList
        items={visibleCopies}
        getKey={(copy) => copy.id}
        layout={isShelf ? "cards" : "rows"}
        columnCount={isShelf ? shelfColumnCount : 1}
        renderItem={(copy) => (
          <CopyCell
            copy={copy}
            duplicateCount={countDuplicates(copy)}
            isShelf={isShelf}
            onMenuChange={setMenu}
          />
        )}
        header={
          <>
            {/* Search results take the card's place, so that they show above the keyboard. */}
            {filters.text === "" && <ValueCard ownedCopies={copies} />}
            <SyncStatus copies={copies} />
            {filters.text === "" && <SavedLookupList />}
            <FilterBar copies={copies} filters={filters} onChange={setFilters} />
            {hasActiveFilter(filters) && visibleCopies.length > 0 && (
              <MatchSummary copies={visibleCopies} onClear={clearFilters} />
            )}
          </>
        }
        empty={<NoMatchState filters={filters} onClear={clearFilters} />}
        onRefresh={onRefresh}
      />
      {menu && <CopyMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

interface CopyCellProps {
  copy: OwnedCopy;
  duplicateCount: number;
  isShelf: boolean;
  onMenuChange: (menu: MenuState) => void;
}

// Memoized, so that typing in the search field does not render the unchanged rows again.
const CopyCell = memo(function CopyCell({ isShelf, onMenuChange, ...itemProps }: CopyCellProps) {
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const { copy } = itemProps;
  const CopyItem = isShelf ? ShelfTile : SwipeableCopyRow;

  function openMenu() {
    playHaptic("light");
    onMenuChange({ copy, isOpen: true });
  }

  return (
    <CopyItem
      {...itemProps}
      onPress={() => navigation.navigate("CopyDetail", { copyId: copy.id })}
      onLongPress={openMenu}
    />
  );
});

function MatchSummary({ copies, onClear }: { copies: OwnedCopy[]; onClear: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totalValue = sumValues(copies);
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12} paddingHorizontal={2}>
      <Text variant="secondary" flexShrink={1}>
        {joinDetails(
          t("collection.gameCount", { count: copies.length }),
          totalValue > 0 && formatMoney(totalValue),
        )}
      </Text>
      <TextLink label={t("collection.filters.clear")} onPress={onClear} />
    </XStack>
  );
}
