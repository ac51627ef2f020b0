// The list's filters. A link can turn the duplicates filter on, until the user changes any filter.
import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useState } from "react";

import { type CopyFilters, NO_FILTERS } from "./copyFilters";

import type { TabRoutes } from "@/constants/routes";

const DUPLICATE_FILTERS = { ...NO_FILTERS, isDuplicatesOnly: true };

export function useCopyFilters() {
  const navigation = useNavigation<NavigationProp<TabRoutes, "CollectionTab">>();
  const showsDuplicates = useRoute<RouteProp<TabRoutes, "CollectionTab">>().params?.showsDuplicates;
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);

  function setFilters(filters: CopyFilters) {
    setChosenFilters(filters);
    if (showsDuplicates) navigation.setParams({ showsDuplicates: undefined });
  }

  return { filters: showsDuplicates ? DUPLICATE_FILTERS : chosenFilters, setFilters };
}
