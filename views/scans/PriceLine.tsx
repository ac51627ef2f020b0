// A game's known prices on one line. Renders nothing when it has none.
import { useTranslation } from "react-i18next";

import { Text, XStack } from "@/components/ui";
import { CONDITIONS } from "@/constants/conditions";
import { useFormat } from "@/locales/useFormat";
import type { Game } from "@/sync/types";

export function PriceLine({ prices }: { prices: Game["prices"] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const knownPrices = CONDITIONS.flatMap((condition) => {
    const cents = prices[condition];
    return cents === null ? [] : { condition, cents };
  });
  if (knownPrices.length === 0) return null;
  return (
    <XStack width="100%" flexWrap="wrap" columnGap={10}>
      {knownPrices.map(({ condition, cents }) => (
        <Text key={condition} variant="caption" color="$textSecondary">
          {t(`common.conditions.${condition}`)}{" "}
          <Text variant="caption" bold>
            {formatPrice(cents)}
          </Text>
        </Text>
      ))}
    </XStack>
  );
}
