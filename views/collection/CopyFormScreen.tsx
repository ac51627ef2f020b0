// Add Copy (with `gameId`) and Edit Copy (with `copyId`).
import { useTranslation } from "react-i18next";

import { CopyForm } from "./form/CopyForm";
import { buildEditValues, buildFormValues } from "./form/copyFormSchema";
import { MissingCopyScreen } from "./MissingCopyScreen";
import { CopyFormSkeleton } from "./Skeletons";

import { hasErrorCode } from "@/api/errors";
import { Notice, QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import type { AddCopyParams, EditCopyParams } from "@/constants/routes/collection";
import { useGame } from "@/hooks/catalog/useGame";
import { useCachedCatalog } from "@/hooks/collection/useCachedCatalog";
import { useAddCopies, useEditCopy } from "@/hooks/collection/useCopyMutations";
import { useOwnedCopy } from "@/hooks/collection/useOwnedCopies";
import { useRemoveLookup } from "@/hooks/collection/useSavedLookups";
import { requestConfirmation } from "@/stores/confirmation";
import { useIsOnline } from "@/stores/connection";
import type { CopyEdit } from "@/sync/collectionSync";
import { buildDefaultFields } from "@/sync/ownedCopies";
import { formatBarcode, normalizeBarcode } from "@/utils/barcodes";

export function CopyFormScreen({ route: { params } }: ScreenProps<"CopyForm">) {
  return "copyId" in params ? (
    <EditCopyForm key={params.copyId} {...params} />
  ) : (
    <AddCopyForm key={params.gameId} {...params} />
  );
}

function AddCopyForm({ gameId, barcode, condition, lookupId }: AddCopyParams) {
  const { t } = useTranslation();
  const gameQuery = useGame(gameId);
  const cachedCatalog = useCachedCatalog();
  const game = gameQuery.data ?? cachedCatalog.findGame(gameId);
  const addition = useAddCopies();
  const removeLookup = useRemoveLookup();
  const gtin = normalizeBarcode(barcode ?? "");

  async function addCopy(edit: CopyEdit): Promise<boolean> {
    await addition.mutateAsync([{ ...edit, barcode: gtin ?? undefined }]);
    if (lookupId) removeLookup(lookupId);
    return true;
  }

  if (!game) {
    return (
      <Screen title={t("collection.form.addTitle")}>
        <QueryView query={gameQuery} skeleton={<CopyFormSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <CopyForm
      initialValues={buildFormValues(game, buildDefaultFields(game, condition), [])}
      notice={
        gtin &&
        !game.barcodes.includes(gtin) && (
          <Notice
            tone="blue"
            icon="barcode-outline"
            message={t("collection.form.barcode", { barcode: formatBarcode(gtin) })}
          />
        )
      }
      onSave={addCopy}
    />
  );
}

function EditCopyForm({ copyId, focusedField }: EditCopyParams) {
  const { t } = useTranslation();
  const copy = useOwnedCopy(copyId);
  const editing = useEditCopy();
  const isOnline = useIsOnline();

  /** The server decides whether the changes affect the copy's listing. */
  async function saveCopy(edit: CopyEdit): Promise<boolean> {
    try {
      await editing.mutateAsync({ copyId, edit, withdrawListing: false });
      return true;
    } catch (error) {
      if (!hasErrorCode(error, "copy_listed")) throw error;
    }
    const isConfirmed = await requestConfirmation({
      title: t("collection.form.withdrawTitle"),
      message: t("collection.form.withdrawMessage"),
      confirmLabel: t("collection.form.withdraw"),
      isDestructive: true,
    });
    if (isConfirmed) await editing.mutateAsync({ copyId, edit, withdrawListing: true });
    return isConfirmed;
  }

  if (!copy)
    return (
      <MissingCopyScreen title={t("collection.form.editTitle")} skeleton={<CopyFormSkeleton />} />
    );
  return (
    <CopyForm
      copy={copy}
      initialValues={buildEditValues(copy)}
      focusedField={focusedField}
      notice={
        !isOnline &&
        !copy.queuedAdd && (
          <Notice icon="cloud-offline-outline" message={t("collection.form.offline")} />
        )
      }
      onSave={saveCopy}
    />
  );
}
