// A catalog game in a list, with its main price and whether the user already owns it.
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { GameTags } from "./GameTags";

import { GameRow } from "@/components/GameRow";
import { Text, useIsTextLarge, YStack } from "@/components/ui";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import { useFormat } from "@/locales/useFormat";
import type { Game } from "@/sync/types";
import { findMainCondition } from "@/utils/priceHistory";
import { joinDetails } from "@/utils/text";

// Past either limit, the console's full name pushes the region and the year to a second line.
const MAX_CONSOLE_NAME_LENGTH = 15;
const MIN_SCREEN_WIDTH = 375;

const STACKED_LAYOUT = { alignItems: "flex-end" } as const;
const INLINE_LAYOUT = { flexDirection: "row", alignItems: "center", gap: 8 } as const;

export function CatalogGameRow({ game, onPress }: { game: Game; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isTextLarge = useIsTextLarge();
  const ownership = useOwnership(game);
  const condition = findMainCondition(game.prices);
  const price = condition ? game.prices[condition] : null;
  const isNarrow = useWindowDimensions().width < MIN_SCREEN_WIDTH;
  const isNameTooLong = isNarrow || isTextLarge || game.console.length > MAX_CONSOLE_NAME_LENGTH;
  const consoleName = isNameTooLong ? game.consoleShortName : game.console;
  const priceLabel =
    !condition || price === null ? undefined : (
      <YStack {...(isTextLarge ? INLINE_LAYOUT : STACKED_LAYOUT)}>
        <Text bold numeric>
          {formatPrice(price)}
        </Text>
        <Text variant="secondary">{t(`common.conditions.${condition}`)}</Text>
      </YStack>
    );

  return (
    <GameRow
      game={game}
      subtitle={joinDetails(consoleName, game.region, game.releaseYear)}
      tags={<GameTags game={game} ownership={ownership} />}
      trailing={priceLabel}
      onPress={onPress}
    />
  );
}
