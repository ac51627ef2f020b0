// Reviews a scan batch, then adds all of its ticked games in one condition.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IdentifiedEntryRow, UnidentifiedEntryRow } from "./BatchReviewRows";
import { BatchSummary } from "./BatchSummary";
import { ReleaseRow } from "./ReleaseRow";

import { GamePickerSheet } from "@/components/GamePickerSheet";
import { ShelfIllustration } from "@/components/ShelfIllustration";
import { Button, EmptyState, IconButton, ItemList, Notice, Screen } from "@/components/ui";
import type { Condition } from "@/constants/conditions";
import type { ScreenProps } from "@/constants/routes";
import { useDevice } from "@/device/context";
import { useAddCopies } from "@/hooks/collection/useCopyMutations";
import { useOwnershipLookup } from "@/hooks/collection/useOwnedCopies";
import { getUnknownBarcode, useBatchBarcodeLookup, useScanBatch } from "@/hooks/scans/useScanBatch";
import { useGamePicker } from "@/hooks/useGamePicker";
import { useOpenTab } from "@/hooks/useOpenTab";
import { requestConfirmation } from "@/stores/confirmation";
import { isIdentified, type BatchEntry, type IdentifiedEntry } from "@/stores/scanBatch";
import { showErrorToast, showToast } from "@/stores/toast";

export function ScanBatchScreen({ navigation }: ScreenProps<"ScanBatch">) {
  const { t } = useTranslation();
  const { playHaptic } = useDevice();
  const openTab = useOpenTab();
  const { entries, updateEntry, removeEntries } = useScanBatch();
  useBatchBarcodeLookup();
  const getOwnership = useOwnershipLookup();
  const addCopies = useAddCopies();
  const [condition, setCondition] = useState<Condition>("cib");
  const [editedEntry, setEditedEntry] = useState<BatchEntry | null>(null);
  const { openPicker, sheetProps } = useGamePicker();

  const isOwned = (entry: IdentifiedEntry) => getOwnership(entry.game).ownedCount > 0;
  const isIncluded = (entry: IdentifiedEntry) => entry.isIncluded ?? !isOwned(entry);
  const identifiedEntries = entries.filter(isIdentified);
  const includedEntries = identifiedEntries.filter(isIncluded);
  const ownedCount = identifiedEntries.filter(isOwned).length;
  const count = includedEntries.length;

  function addIncludedGames() {
    const newCopies = includedEntries.map((entry) => ({
      game: entry.game,
      fields: { condition },
      barcode: getUnknownBarcode(entry),
    }));
    addCopies.mutate(newCopies, {
      onError: showErrorToast,
      onSuccess() {
        // The entries that are still to identify stay for later.
        removeEntries(identifiedEntries.map((entry) => entry.id));
        playHaptic("success");
        showToast(t("scans.batch.added", { count }));
        openTab({ screen: "CollectionTab" });
      },
    });
  }

  async function clearBatch() {
    const isConfirmed = await requestConfirmation({
      title: t("scans.batch.clearTitle"),
      message: t("scans.batch.clearMessage"),
      confirmLabel: t("scans.batch.clear"),
      isDestructive: true,
    });
    if (isConfirmed) removeEntries(entries.map((entry) => entry.id));
  }

  function renderEntry(entry: BatchEntry) {
    function editEntry() {
      setEditedEntry(entry);
      openPicker({ suggestions: entry.suggestions });
    }
    if (!isIdentified(entry)) {
      const removeEntry = () => removeEntries([entry.id]);
      return <UnidentifiedEntryRow entry={entry} onIdentify={editEntry} onRemove={removeEntry} />;
    }
    return (
      <IdentifiedEntryRow
        entry={entry}
        condition={condition}
        isChecked={isIncluded(entry)}
        onToggle={() => updateEntry(entry.id, { isIncluded: !isIncluded(entry) })}
        onChange={editEntry}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <Screen title={t("scans.batch.title")}>
        <EmptyState
          illustration={<ShelfIllustration />}
          title={t("scans.batch.emptyTitle")}
          message={t("scans.batch.emptyMessage")}
          action={{
            icon: "scan-outline",
            label: t("common.tabs.ScanTab"),
            onPress: () => openTab({ screen: "ScanTab" }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("scans.batch.title")}
      isScrollable={false}
      actions={
        <IconButton icon="trash-outline" label={t("scans.batch.clear")} onPress={clearBatch} />
      }
      footer={
        <Button
          label={count > 0 ? t("scans.batch.add", { count }) : t("scans.batch.addNone")}
          disabled={count === 0}
          isLoading={addCopies.isPending}
          onPress={addIncludedGames}
        />
      }
    >
      <ItemList
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={renderEntry}
        header={
          <>
            <BatchSummary
              games={includedEntries.map((entry) => entry.game)}
              condition={condition}
              onChangeCondition={setCondition}
            />
            {ownedCount > 0 && (
              <Notice message={t("scans.batch.ownedNotice", { count: ownedCount })} />
            )}
          </>
        }
      />
      <GamePickerSheet
        {...sheetProps}
        title={t("scans.picker.title")}
        renderGame={(game, onPress) => <ReleaseRow release={{ game }} onPress={onPress} />}
        onPick={(game) =>
          editedEntry && updateEntry(editedEntry.id, { game, isIncluded: undefined })
        }
        onCreate={(title) =>
          navigation.navigate("GameCreate", { title, barcode: editedEntry?.barcode ?? undefined })
        }
      />
    </Screen>
  );
}
