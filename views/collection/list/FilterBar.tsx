// The search field, layout switch, filters and sort order above the collection list.
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Completion, CopyFilters } from "./copyFilters";
import { COPY_SORTS, type CopySort } from "./copySorts";
import { useListPreferences } from "./useCopyList";

import { ConsoleFilterPill, RegionFilterPill } from "@/components/CatalogFilterPills";
import {
  FilterPill,
  IconButton,
  type Option,
  OptionSheet,
  Pill,
  PillBar,
  SearchField,
  XStack,
  YStack,
} from "@/components/ui";
import { CONDITIONS } from "@/constants/conditions";
import type { OwnedCopy } from "@/sync/types";

const PARTS = ["box", "manual", "media"] as const;

interface FilterBarProps {
  copies: OwnedCopy[];
  filters: CopyFilters;
  onChange: (filters: CopyFilters) => void;
}

/** The consoles of the collection with their copy counts, the largest first. */
function listConsoleOptions(copies: OwnedCopy[]): Option<string>[] {
  const consoles = new Map<string, { game: OwnedCopy["game"]; count: number }>();
  for (const { game } of copies) {
    consoles.set(game.consoleId, { game, count: (consoles.get(game.consoleId)?.count ?? 0) + 1 });
  }
  return [...consoles.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ game, count }) => ({
      value: game.consoleId,
      label: game.console,
      detail: String(count),
      keywords: [game.consoleShortName],
    }));
}

export function FilterBar({ copies, filters, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { isShelf, sort } = useListPreferences();
  const consoleOptions = useMemo(() => listConsoleOptions(copies), [copies]);
  const changeFilters = (changes: Partial<CopyFilters>) => onChange({ ...filters, ...changes });

  return (
    <>
      <XStack alignItems="center" gap={8}>
        <YStack flex={1}>
          <SearchField
            placeholder={t("collection.filters.search")}
            value={filters.text}
            onChangeText={(text) => changeFilters({ text })}
          />
        </YStack>
        <SortButton sort={sort} />
        <IconButton
          icon={isShelf ? "list-outline" : "grid-outline"}
          label={t(isShelf ? "collection.filters.showList" : "collection.filters.showShelf")}
          onPress={() => useListPreferences.setState({ isShelf: !isShelf })}
        />
      </XStack>
      <PillBar>
        <ConsoleFilterPill
          options={consoleOptions}
          value={filters.consoleId}
          onChange={(consoleId) => changeFilters({ consoleId })}
        />
        <Pill
          label={t("collection.filters.duplicates")}
          isActive={filters.isDuplicatesOnly}
          onPress={() => changeFilters({ isDuplicatesOnly: !filters.isDuplicatesOnly })}
        />
        <RegionFilterPill value={filters.region} onChange={(region) => changeFilters({ region })} />
        <FilterPill<CopyFilters["condition"]>
          label={t("collection.filters.condition")}
          options={[
            { value: null, label: t("collection.filters.allConditions") },
            ...CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) })),
          ]}
          value={filters.condition}
          onChange={(condition) => changeFilters({ condition })}
        />
        <FilterPill<Completion | null>
          label={t("collection.filters.completion")}
          options={[
            { value: null, label: t("collection.filters.allCompletions") },
            { value: "complete", label: t("collection.filters.complete") },
            ...PARTS.map((value) => ({ value, label: t(`common.missingParts.${value}`) })),
          ]}
          value={filters.completion}
          onChange={(completion) => changeFilters({ completion })}
        />
      </PillBar>
    </>
  );
}

function SortButton({ sort }: { sort: CopySort }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("collection.filters.sort");
  return (
    <>
      <IconButton icon="swap-vertical-outline" label={label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={COPY_SORTS.map((value) => ({
          value,
          label: t(`collection.filters.sorts.${value}`),
        }))}
        value={sort}
        onChange={(value) => useListPreferences.setState({ sort: value })}
      />
    </>
  );
}
