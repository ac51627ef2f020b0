// A listed or sold item as its seller described it: game, condition, price, photos and text.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { PhotoStrip } from "@/components/PhotoStrip";
import { RowGroup, Tag, Text, YStack } from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
import { useFormat } from "@/locales/useFormat";

interface ItemEvidenceProps {
  item: Schemas["ReportedListing"] | Schemas["OrderResponse"];
  price: number;
  tag?: ReactNode;
}

export function ItemEvidence({ item, price, tag }: ItemEvidenceProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { game, description, photoUrls, wearGrade, edition } = item;
  return (
    <RowGroup>
      <GameRow
        game={{ ...game, region: item.region }}
        tags={
          <>
            <ConditionTag {...item} />
            {wearGrade && <Tag label={t(`collection.wearGrades.${wearGrade}`)} />}
            {edition ? <Tag tone="purple" label={edition} /> : null}
            {tag}
          </>
        }
        trailing={
          <Text bold numeric>
            {formatPrice(price)}
          </Text>
        }
      />
      {(photoUrls.length > 0 || description !== "") && (
        <YStack gap={10} padding={ROW_PADDING}>
          <PhotoStrip photoUrls={photoUrls} />
          {description ? <Text color="$textSecondary">{description}</Text> : null}
        </YStack>
      )}
    </RowGroup>
  );
}
