// What confirming would add, the rows by group, and the options that change it.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { FooterHint } from "../FooterHint";
import { needsReview } from "../rowGroups";
import { ExchangeRateRow } from "./ExchangeRateRow";
import { OptionRows } from "./OptionRows";
import { RowGroupLinks } from "./RowGroupLinks";
import { SummaryCard } from "./SummaryCard";

import {
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
} from "@/components/ui";
import { useDevice } from "@/device/context";
import type { LocalFile } from "@/device/types";
import {
  useConfirmImport,
  useDeleteImport,
  useSetImportOptions,
  type CollectionImport,
  type ImportOptions,
} from "@/hooks/imports/useImports";
import { requestConfirmation } from "@/stores/confirmation";
import { showErrorToast } from "@/stores/toast";

interface ImportPreviewProps {
  preview: CollectionImport;
  /** Absent when the preview is resumed later. */
  file?: LocalFile;
  /** The counts are being refreshed. */
  isStale: boolean;
}

export function ImportPreview({ preview, file, isStale }: ImportPreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const setOptions = useSetImportOptions(preview.id);
  const confirmImport = useConfirmImport(preview.id);
  const deleteImport = useDeleteImport();
  const options = setOptions.isPending ? setOptions.variables : preview.options;
  const reviewCount = preview.rows.filter(needsReview).length;
  const importedCount = preview.copyCount + preview.wishCount;
  const isBusy = isStale || setOptions.isPending;

  function changeOptions(changes: Partial<ImportOptions>) {
    setOptions.mutate({ ...options, ...changes }, { onError: showErrorToast });
  }

  async function confirmPreview() {
    const isAccepted =
      reviewCount === 0 ||
      (await requestConfirmation({
        title: t("imports.preview.leaveOutTitle", { count: reviewCount }),
        message: t("imports.preview.leaveOutMessage"),
        confirmLabel: t("imports.preview.leaveOut"),
      }));
    if (isAccepted) confirmImport.mutate(undefined, { onSuccess: () => playHaptic("success") });
  }

  async function discardPreview() {
    const isAccepted = await requestConfirmation({
      title: t("imports.preview.discardTitle"),
      message: t("imports.preview.discardMessage"),
      confirmLabel: t("common.form.discard"),
      isDestructive: true,
    });
    if (!isAccepted) return;
    deleteImport.mutate(preview.id, { onSuccess: navigation.goBack, onError: showErrorToast });
  }

  const footer = (
    <>
      <ErrorNotice error={confirmImport.error} />
      {preview.needsExchangeRate && (
        <FooterHint message={t("imports.errors.import_exchange_rate_required")} />
      )}
      {reviewCount > 0 && (
        <Button
          label={t("imports.preview.review", { count: reviewCount })}
          disabled={isBusy || confirmImport.isPending}
          onPress={() => navigation.navigate("ImportReview", { importId: preview.id })}
        />
      )}
      {importedCount > 0 && (
        <Button
          label={
            preview.copyCount > 0
              ? t("imports.preview.confirm", { count: preview.copyCount })
              : t("imports.preview.confirmWishes", { count: preview.wishCount })
          }
          variant={reviewCount > 0 ? "plain" : "primary"}
          disabled={isBusy || preview.needsExchangeRate}
          isLoading={confirmImport.isPending}
          onPress={confirmPreview}
        />
      )}
      {importedCount + reviewCount === 0 && (
        <Button label={t("common.back")} variant="secondary" onPress={navigation.goBack} />
      )}
    </>
  );

  return (
    <Screen
      title={t("imports.preview.title")}
      actions={
        <IconButton
          icon="trash-outline"
          label={t("imports.preview.discard")}
          onPress={discardPreview}
        />
      }
      footer={footer}
    >
      <SummaryCard preview={preview} />
      {/* The rate of a foreign currency is required, so it comes before the options. */}
      {preview.hasAmounts && preview.currency !== null && preview.currency !== "EUR" && (
        <RowGroup>
          <ExchangeRateRow currency={preview.currency} options={options} onChange={changeOptions} />
        </RowGroup>
      )}
      {preview.doubtfulRegionCount > 0 && !options.replacesDoubtfulRegions && (
        <Notice
          icon="globe-outline"
          message={t("imports.options.replacesRegionsHint", { count: preview.doubtfulRegionCount })}
          action={{
            label: t("imports.options.replaceThem", { region: options.defaultRegion }),
            onPress: () => changeOptions({ replacesDoubtfulRegions: true }),
          }}
        />
      )}
      <RowGroupLinks preview={preview} reviewCount={reviewCount} />
      <SectionHeader title={t("imports.options.title")} />
      <OptionRows preview={preview} options={options} onChange={changeOptions} />
      {file && (
        <RowGroup>
          <Row
            title={t("imports.preview.editColumns")}
            subtitle={
              preview.ignoredColumns.length > 0
                ? t("imports.preview.ignoredColumns", { names: preview.ignoredColumns.join(", ") })
                : undefined
            }
            onPress={() =>
              navigation.navigate("ImportColumns", { file, replacedImportId: preview.id })
            }
          />
        </RowGroup>
      )}
    </Screen>
  );
}
