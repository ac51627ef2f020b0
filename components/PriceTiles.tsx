// A game's price in each condition. With `onSelect`, the tiles choose a condition.
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Text, Touchable, useIsTextLarge, YStack } from "./ui";

import { CONDITIONS, type Condition } from "@/constants/conditions";
import { useFormat } from "@/locales/useFormat";
import { NARROW_WINDOW_WIDTH } from "@/tamagui.config";

const PRICE_FONT_SIZE = 19;

const TILE_LAYOUT = {
  flexDirection: "column",
  flexGrow: 1,
  flexBasis: 0,
  minHeight: 60,
  paddingHorizontal: 7.5,
} as const;

// Large text does not fit three to a line, so each tile becomes a row.
const STACKED_TILE_LAYOUT = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "space-between",
  gap: 8,
  minHeight: "$touch",
  paddingHorizontal: 12,
} as const;

/** One size for the three prices, at which the longest fits its tile. */
function chooseFontSize(longestLength: number, windowWidth: number): number {
  const fullSizeLength = windowWidth < NARROW_WINDOW_WIDTH ? 5.5 : 7;
  return Math.min(PRICE_FONT_SIZE, Math.floor((PRICE_FONT_SIZE * fullSizeLength) / longestLength));
}

interface PriceTilesProps {
  /** Cents, or null where the price is unknown. */
  prices: Partial<Record<Condition, number | null>>;
  selected?: Condition;
  onSelect?: (condition: Condition) => void;
}

interface TileContentProps {
  condition: Condition;
  price: string | null;
  fontSize: number;
}

function TileContent({ condition, price, fontSize }: TileContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {t(`common.conditions.${condition}`)}
      </Text>
      {price === null ? (
        <Text variant="caption" flexShrink={1}>
          {t("common.noPrice")}
        </Text>
      ) : (
        <Text variant="heading" fontSize={fontSize} numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </Text>
      )}
    </>
  );
}

export function PriceTiles({ prices, selected, onSelect }: PriceTilesProps) {
  const { formatPrice } = useFormat();
  const longestLength = Math.max(
    ...CONDITIONS.map((condition) => formatPrice(prices[condition] ?? 0).length),
  );
  const windowWidth = useWindowDimensions().width;
  const isStacked = useIsTextLarge();
  const fontSize = isStacked ? PRICE_FONT_SIZE : chooseFontSize(longestLength, windowWidth);
  return (
    <YStack flexDirection={isStacked ? "column" : "row"} gap={7} role={onSelect && "radiogroup"}>
      {CONDITIONS.map((condition) => {
        const isSelected = condition === selected;
        const style = {
          ...(isStacked ? STACKED_TILE_LAYOUT : TILE_LAYOUT),
          paddingVertical: 6.5,
          borderWidth: 1.5,
          // The tint alone is too close to the other tiles to mark a choice.
          borderColor: isSelected && onSelect ? "$accent" : "transparent",
          borderRadius: "$control",
          backgroundColor: isSelected ? "$orangeTint" : "$tile",
        } as const;
        const cents = prices[condition] ?? null;
        const content = (
          <TileContent
            condition={condition}
            price={cents === null ? null : formatPrice(cents)}
            fontSize={fontSize}
          />
        );
        return onSelect ? (
          <Touchable
            key={condition}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(condition)}
            {...style}
          >
            {content}
          </Touchable>
        ) : (
          <YStack key={condition} accessible {...style}>
            {content}
          </YStack>
        );
      })}
    </YStack>
  );
}
