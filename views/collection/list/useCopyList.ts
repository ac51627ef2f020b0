// The copies to show for the current filters, and the list's remembered layout and order.
import { useDeferredValue, useMemo } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { filterCopies } from "./copyFilters";
import { type CopySort, createCopySorter } from "./copySorts";
import { useCopyFilters } from "./useCopyFilters";

import { deviceStorage, toStringStorage } from "@/stores/storage";
import { createDuplicateCounter } from "@/sync/duplicates";
import type { OwnedCopy } from "@/sync/types";

interface ListPreferences {
  isShelf: boolean;
  sort: CopySort;
}

export const useListPreferences = create<ListPreferences>()(
  persist((): ListPreferences => ({ isShelf: false, sort: "newest" }), {
    name: "collectionList",
    storage: createJSONStorage(() => toStringStorage(deviceStorage)),
  }),
);

export function useCopyList(copies: OwnedCopy[]) {
  const { filters, setFilters } = useCopyFilters();
  // The search field stays responsive while a long list catches up.
  const appliedFilters = useDeferredValue(filters);
  const chosenSort = useListPreferences((preferences) => preferences.sort);
  // Duplicates are compared side by side, which the order of addition would prevent.
  const sort = appliedFilters.isDuplicatesOnly && chosenSort === "newest" ? "title" : chosenSort;
  const sortCopies = useMemo(() => createCopySorter(sort), [sort]);
  const sortedCopies = useMemo(() => sortCopies(copies), [copies, sortCopies]);
  const countDuplicates = useMemo(() => createDuplicateCounter(copies), [copies]);
  const visibleCopies = useMemo(
    () => filterCopies(sortedCopies, appliedFilters, countDuplicates),
    [sortedCopies, appliedFilters, countDuplicates],
  );
  return { filters, setFilters, visibleCopies, countDuplicates };
}
