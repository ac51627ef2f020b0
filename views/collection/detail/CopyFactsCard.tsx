// What the owner recorded about a copy: photos, contents, wear, purchase and note.
import { useTranslation } from "react-i18next";

import { PartTiles } from "@/components/PartTiles";
import { PhotoStrip } from "@/components/PhotoStrip";
import { Card, DetailLine, Separator, Text, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import type { OwnedCopy } from "@/sync/types";

export function CopyFactsCard({ copy }: { copy: OwnedCopy }) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange, formatDate } = useFormat();
  const { wearGrade, edition, purchasePrice, purchaseDate, ownEstimate, value } = copy;
  const gain = value === null || purchasePrice === null ? null : value - purchasePrice;

  const lines = [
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
    <Card paddingBottom={12}>
      <YStack gap={12} marginBottom={10}>
        <PhotoStrip photoUrls={copy.photoUrls} />
        <PartTiles
          completion={{ box: copy.hasBox, manual: copy.hasManual, media: copy.hasMedia }}
        />
      </YStack>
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
