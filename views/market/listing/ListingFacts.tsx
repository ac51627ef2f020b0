// The seller's description, the parts that are included, and the item's details.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PartTiles } from "@/components/PartTiles";
import { Card, DetailLine, Text, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

export function ListingFacts({ listing }: { listing: Schemas["ListingResponse"] }) {
  const { t } = useTranslation();
  const { formatPrice, formatRelativeTime } = useFormat();
  const { description, wearGrade, edition, estimate } = listing;
  return (
    <Card gap={14}>
      {description !== "" && <Text>{description}</Text>}
      <PartTiles completion={listing.completion} />
      <YStack>
        {wearGrade && (
          <DetailLine
            label={t("market.listing.wearGrade")}
            value={t(`collection.wearGrades.${wearGrade}`)}
          />
        )}
        {edition ? <DetailLine label={t("market.listing.edition")} value={edition} /> : null}
        <DetailLine
          label={t("market.listing.estimate")}
          value={estimate === null ? t("common.noPrice") : formatPrice(estimate)}
        />
        <DetailLine
          label={t("market.listing.published")}
          value={formatRelativeTime(listing.createdAt)}
        />
      </YStack>
    </Card>
  );
}
