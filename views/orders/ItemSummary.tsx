// The game being bought, with its condition and price.
import type { ReactNode } from "react";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { RowGroup, Tag, Text } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

interface ItemSummaryProps {
  item: Schemas["OrderResponse"] | Schemas["ListingDetailResponse"];
  price: number;
  extraTag?: ReactNode;
  onPress?: () => void;
}

export function ItemSummary({ item, price, extraTag, onPress }: ItemSummaryProps) {
  const { formatMoney } = useFormat();
  return (
    <RowGroup>
      <GameRow
        game={item.game}
        subtitle={joinDetails(item.game.console, item.region)}
        tags={
          <>
            <ConditionTag {...item} />
            {item.edition && <Tag label={item.edition} tone="purple" />}
            {extraTag}
          </>
        }
        trailing={<Text bold>{formatMoney(price)}</Text>}
        onPress={onPress}
      />
    </RowGroup>
  );
}
