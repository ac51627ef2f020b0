// What the collection list shows when it has no row: before the first copy, or for no match.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type CopyFilters, hasActiveFilter } from "./copyFilters";

import { ShelfIllustration } from "@/components/ShelfIllustration";
import { EmptyState } from "@/components/ui";
import { useOpenTab } from "@/hooks/useOpenTab";

export function FirstCopyPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={<ShelfIllustration />}
      title={t("collection.empty.title")}
      message={t("collection.empty.message")}
      action={{
        label: t("collection.empty.scan"),
        icon: "scan-outline",
        onPress: () => openTab({ screen: "ScanTab" }),
      }}
      secondaryAction={{
        label: t("collection.empty.import"),
        onPress: () => navigation.navigate("CollectionImport"),
      }}
    />
  );
}

export function NoMatchState({ filters, onClear }: { filters: CopyFilters; onClear: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = filters.text.trim();
  const hasOtherFilter = hasActiveFilter({ ...filters, isDuplicatesOnly: false });
  const clearAction = { label: t("collection.filters.clear"), onPress: onClear };
  const searchAction = {
    label: t("collection.searchCatalog"),
    onPress: () => navigation.navigate("CatalogSearch", { query }),
  };
  return (
    <EmptyState
      tone="plain"
      icon={hasOtherFilter ? "search-outline" : "copy-outline"}
      title={t(`collection.filters.${hasOtherFilter ? "noMatch" : "noDuplicates"}Title`)}
      message={t(`collection.filters.${hasOtherFilter ? "noMatch" : "noDuplicates"}Message`)}
      action={query ? searchAction : clearAction}
      secondaryAction={query ? clearAction : undefined}
    />
  );
}
