// The pills that sort and filter the feed.
import { useTranslation } from "react-i18next";

import { PARTS_BY_COMPLETION, type CompletionFilter, type FeedFilters } from "./filters";
import { PriceFilterPill } from "./PriceFilterPill";

import type { Schemas } from "@/api/types";
import { ConsoleFilterPill, RegionFilterPill } from "@/components/CatalogFilterPills";
import { FilterPill, PillBar } from "@/components/ui";
import { CONDITIONS } from "@/constants/conditions";
import { useConsoleOptions } from "@/hooks/catalog/useConsoles";

const SORTS: Schemas["ListingSort"][] = ["newest", "price_asc", "price_desc"];
const COMPLETIONS = Object.keys(PARTS_BY_COMPLETION) as CompletionFilter[];

interface FeedFilterBarProps {
  sort: Schemas["ListingSort"];
  onSortChange: (sort: Schemas["ListingSort"]) => void;
  filters: FeedFilters;
  onFiltersChange: (filters: FeedFilters) => void;
}

export function FeedFilterBar({
  sort,
  onSortChange,
  filters,
  onFiltersChange,
}: FeedFilterBarProps) {
  const { t } = useTranslation();
  const consoleOptions = useConsoleOptions();
  const changeFilters = (changes: Partial<FeedFilters>) =>
    onFiltersChange({ ...filters, ...changes });

  const sortOptions = SORTS.map((value) => ({ value, label: t(`market.feed.sorts.${value}`) }));
  const conditionOptions = [
    { value: null, label: t("market.feed.allConditions") },
    ...CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) })),
  ];
  const completionOptions = [
    { value: null, label: t("market.feed.anyCompletion") },
    ...COMPLETIONS.map((value) => ({ value, label: t(`market.feed.completions.${value}`) })),
  ];

  return (
    <PillBar>
      <FilterPill
        label={t("market.feed.sort")}
        options={sortOptions}
        value={sort}
        onChange={onSortChange}
      />
      <ConsoleFilterPill
        options={consoleOptions}
        value={filters.console}
        onChange={(consoleId) => changeFilters({ console: consoleId })}
      />
      <RegionFilterPill value={filters.region} onChange={(region) => changeFilters({ region })} />
      <PriceFilterPill range={filters} onChange={changeFilters} />
      <FilterPill
        label={t("market.feed.condition")}
        options={conditionOptions}
        value={filters.condition}
        onChange={(condition) => changeFilters({ condition })}
      />
      <FilterPill
        label={t("market.feed.completion")}
        options={completionOptions}
        value={filters.completion}
        onChange={(completion) => changeFilters({ completion })}
      />
    </PillBar>
  );
}
