// What a confirmed import added, with its undo; or what an undo left.
import { useTranslation } from "react-i18next";

import { useAddedLabel } from "../useAddedLabel";

import { ShelfIllustration } from "@/components/ShelfIllustration";
import {
  Button,
  Card,
  DetailLine,
  EmptyState,
  ErrorNotice,
  Notice,
  Screen,
  Text,
} from "@/components/ui";
import { useUndoImport, type CollectionImport } from "@/hooks/imports/useImports";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useFormat } from "@/locales/useFormat";
import { requestConfirmation } from "@/stores/confirmation";

export function ImportResult({ result }: { result: CollectionImport }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const getAddedLabel = useAddedLabel();
  const openTab = useOpenTab();
  const undoImport = useUndoImport(result.id);
  const { copyCount, wishCount, keptCopyCount } = result;
  const isUndone = result.status === "undone";

  async function confirmUndo() {
    const isAccepted = await requestConfirmation({
      title: t("imports.result.undoTitle"),
      message: t("imports.result.undoMessage"),
      confirmLabel: t("imports.result.undoConfirm"),
      cancelLabel: t("imports.result.keep"),
      isDestructive: true,
    });
    if (isAccepted) undoImport.mutate();
  }

  const footer = (
    <>
      <ErrorNotice error={undoImport.error} />
      <Button
        label={t("imports.result.openCollection")}
        onPress={() => openTab({ screen: "CollectionTab" })}
      />
      {!isUndone && (
        <Button
          label={t("imports.result.undo")}
          variant="plainDanger"
          isLoading={undoImport.isPending}
          onPress={confirmUndo}
        />
      )}
    </>
  );

  return (
    <Screen title={t("imports.title")} footer={footer}>
      {isUndone ? (
        <EmptyState
          tone="plain"
          icon="arrow-undo-outline"
          title={t("imports.result.undoneTitle")}
          message={t("imports.result.undoneMessage", { name: result.fileName })}
        />
      ) : (
        <>
          <EmptyState
            illustration={<ShelfIllustration />}
            title={getAddedLabel(result)}
            message={copyCount > 0 ? t("imports.result.message") : undefined}
          />
          <Card gap={8}>
            <Text bold numberOfLines={1}>
              {result.fileName}
            </Text>
            <DetailLine label={t("imports.result.copies")} value={formatNumber(copyCount)} />
            {wishCount > 0 && (
              <DetailLine label={t("imports.result.wishes")} value={formatNumber(wishCount)} />
            )}
            <DetailLine
              label={t("imports.result.undoUntil")}
              value={formatDate(result.expiresAt)}
            />
          </Card>
        </>
      )}
      {keptCopyCount > 0 && <Notice message={t("imports.result.kept", { count: keptCopyCount })} />}
    </Screen>
  );
}
