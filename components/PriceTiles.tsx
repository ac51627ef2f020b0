// A game's price in each condition. With `onSelect`, the tiles choose a condition.
import { useTranslation } from "react-i18next";

import { Text, Touchable, XStack, YStack } from "./ui";

import { CONDITIONS, type Condition } from "@/constants/conditions";
import { useFormat } from "@/locales/useFormat";

const TILE_LAYOUT = { flexGrow: 1, flexBasis: 0, minHeight: 60, paddingHorizontal: 11, paddingVertical: 8, borderRadius: "$field" } as const;
const MAX_FULL_SIZE_LENGTH = 6;

interface PriceTilesProps {
  /** Cents, or null where the price is unknown. */
  prices: Record<Condition, number | null>;
  selected?: Condition;
  onSelect?: (condition: Condition) => void;
}

function TileContent({ condition, cents }: { condition: Condition; cents: number | null }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const price = cents === null ? null : formatPrice(cents);
  return (
    <>
      <Text variant="secondary">{t(`common.conditions.${condition}`)}</Text>
      {price === null ? (
        <Text variant="caption">{t("common.noPrice")}</Text>
      ) : (
        <Text variant="heading" fontSize={price.length > MAX_FULL_SIZE_LENGTH ? 15 : 19} numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </Text>
      )}
    </>
  );
}

export function PriceTiles({ prices, selected, onSelect }: PriceTilesProps) {
  return (
    <XStack gap={7} role={onSelect && "radiogroup"}>
      {CONDITIONS.map((condition) => {
        const isSelected = condition === selected;
        const style = { ...TILE_LAYOUT, backgroundColor: isSelected ? "$orangeTint" : "$tile" } as const;
        const content = <TileContent condition={condition} cents={prices[condition]} />;
        return onSelect ? (
          <Touchable key={condition} role="radio" aria-checked={isSelected} onPress={() => onSelect(condition)} {...style}>
            {content}
          </Touchable>
        ) : (
          <YStack key={condition} accessible {...style}>
            {content}
          </YStack>
        );
      })}
    </XStack>
  );
}
