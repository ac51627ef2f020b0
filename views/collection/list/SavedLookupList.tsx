// The barcodes and titles saved offline. Each opens a search, and the chosen game opens the form.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GamePickerSheet } from "@/components/GamePickerSheet";
import {
  IconButton,
  IconCircle,
  Row,
  RowGroup,
  SectionHeader,
  XStack,
  YStack,
} from "@/components/ui";
import { useRemoveLookup, useSavedLookups } from "@/hooks/collection/useSavedLookups";
import { useGamePicker } from "@/hooks/useGamePicker";
import { useFormat } from "@/locales/useFormat";
import type { SavedLookup } from "@/sync/savedLookups";
import { formatBarcode } from "@/utils/barcodes";

const COLLAPSED_ROW_COUNT = 2;

export function SavedLookupList() {
  const { t } = useTranslation();
  const lookups = useSavedLookups();
  const [isExpanded, setIsExpanded] = useState(false);
  if (lookups.length === 0) return null;
  const isCollapsed = !isExpanded && lookups.length > COLLAPSED_ROW_COUNT;
  const expandAction = { label: t("common.seeAll"), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title={t("collection.lookups.title", { count: lookups.length })}
        action={isCollapsed ? expandAction : undefined}
      />
      <RowGroup>
        {lookups.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map((lookup) => (
          <SavedLookupRow key={lookup.id} lookup={lookup} />
        ))}
      </RowGroup>
    </>
  );
}

function SavedLookupRow({ lookup }: { lookup: SavedLookup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormat();
  const removeLookup = useRemoveLookup();
  const { openPicker, sheetProps } = useGamePicker();
  const { id: lookupId, barcode } = lookup;
  const name = lookup.barcode === undefined ? lookup.title : formatBarcode(lookupId);
  return (
    <XStack alignItems="center" paddingRight={6}>
      <YStack flex={1}>
        <Row
          leading={<IconCircle icon={barcode ? "barcode-outline" : "search-outline"} />}
          title={name}
          subtitle={t("collection.lookups.savedAt", { time: formatRelativeTime(lookup.savedAt) })}
          trailing={null}
          onPress={() => openPicker({ text: lookup.title, barcode })}
        />
      </YStack>
      <IconButton
        icon="close"
        iconColor="textSecondary"
        label={t("collection.lookups.remove", { name })}
        onPress={() => removeLookup(lookupId)}
      />
      <GamePickerSheet
        {...sheetProps}
        title={t("collection.lookups.identify")}
        onPick={(game) => navigation.navigate("CopyForm", { gameId: game.id, barcode, lookupId })}
        onCreate={(title) => navigation.navigate("GameCreate", { title, barcode })}
      />
    </XStack>
  );
}
