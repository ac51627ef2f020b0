// What the owner recorded about a copy: contents, wear, purchase and note.
import { useTranslation } from "react-i18next";

import { Card, DetailLine, Separator, Text } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import type { OwnedCopy } from "@/sync/types";

export function CopyFactsCard({ copy }: { copy: OwnedCopy }) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange, formatDate } = useFormat();
  const { wearGrade, edition, purchasePrice, purchaseDate, ownEstimate, value } = copy;
  const gain = value === null || purchasePrice === null ? null : value - purchasePrice;
  const describePart = (isPresent: boolean) =>
    t(isPresent ? "collection.detail.hasPart" : "collection.detail.lacksPart");

  const lines = [
    { label: t("collection.parts.media"), value: describePart(copy.hasMedia) },
    { label: t("collection.parts.box"), value: describePart(copy.hasBox) },
    { label: t("collection.parts.manual"), value: describePart(copy.hasManual) },
    wearGrade && {
      label: t("collection.form.wearGrade"),
      value: t(`collection.wearGrades.${wearGrade}`),
    },
    edition !== null && { label: t("collection.form.edition"), value: edition },
    ownEstimate !== null &&
      !copy.usesOwnEstimate && {
        label: t("collection.form.ownEstimate"),
        value: formatMoney(ownEstimate),
      },
    { label: t("collection.detail.addedOn"), value: formatDate(copy.createdAt) },
    purchaseDate !== null && {
      label: t("collection.form.purchaseDate"),
      value: formatDate(purchaseDate),
    },
    purchasePrice !== null && {
      label: t("collection.form.purchasePrice"),
      value: formatMoney(purchasePrice),
    },
  ];

  return (
    <Card paddingVertical={12}>
      {lines.map((line) => line && <DetailLine key={line.label} {...line} />)}
      {gain !== null && (
        <DetailLine
          isTotal
          label={t(gain < 0 ? "collection.detail.loss" : "collection.detail.gain")}
          value={formatMoneyChange(gain)}
          valueColor={gain < 0 ? "loss" : "gain"}
        />
      )}
      {copy.note !== "" && (
        <>
          <Separator marginVertical={10} />
          <Text variant="secondary">{t("collection.form.note")}</Text>
          <Text>{copy.note}</Text>
        </>
      )}
    </Card>
  );
}
