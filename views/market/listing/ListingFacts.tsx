// The seller's description, the parts that are included, and the item's details.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, DetailLine, Icon, Text, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

const PARTS = ["box", "manual", "media"] as const;

function PartTile({ part, isIncluded }: { part: (typeof PARTS)[number]; isIncluded: boolean }) {
  const { t } = useTranslation();
  const name = t(`market.listing.parts.${part}`);
  const label = t(isIncluded ? "market.listing.partIncluded" : "market.listing.partMissing", {
    part: name,
  });
  return (
    <XStack
      accessible
      role="img"
      aria-label={label}
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={5}
      padding={9}
      borderRadius="$control"
      backgroundColor={isIncluded ? "$greenTint" : "$tile"}
    >
      <Icon
        name={isIncluded ? "checkmark" : "close"}
        size={16}
        color={isIncluded ? "gain" : "textSecondary"}
      />
      <Text fontSize={14} color={isIncluded ? "$text" : "$textSecondary"}>
        {name}
      </Text>
    </XStack>
  );
}

export function ListingFacts({ listing }: { listing: Schemas["ListingResponse"] }) {
  const { t } = useTranslation();
  const { formatPrice, formatRelativeTime } = useFormat();
  const { description, wearGrade, edition, estimate } = listing;
  return (
    <Card gap={14}>
      {description !== "" && <Text>{description}</Text>}
      <XStack gap={8} flexWrap="wrap">
        {PARTS.map((part) => (
          <PartTile key={part} part={part} isIncluded={listing.completion[part]} />
        ))}
      </XStack>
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
