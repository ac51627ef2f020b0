// A game in a set's grid: checked when owned, faded when missing, priced when for sale.
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { Icon, Text, Touchable, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";
import { joinDetails } from "@/utils/text";

const TILE_PADDING = 8;

interface SetGameTileProps {
  item: Schemas["SetGameResponse"];
  /** A series spans consoles, and can hold one title several times. */
  showsConsole: boolean;
  columnCount: number;
  onPress: () => void;
}

export function SetGameTile({ item, showsConsole, columnCount, onPress }: SetGameTileProps) {
  const { game, isOwned, offer } = item;
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const gridWidth = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const tileWidth = (gridWidth - CARD_GAP * (columnCount - 1)) / columnCount;
  const price = offer && t("progress.setDetail.from", { price: formatPrice(offer.lowestPrice) });
  const status = t(isOwned ? "progress.setDetail.owned" : "progress.setDetail.missing");

  return (
    <Touchable
      aria-label={joinDetails(game.title, game.consoleShortName, status, price)}
      onPress={onPress}
      flexGrow={1}
      padding={TILE_PADDING}
      borderRadius="$button"
      backgroundColor="$surface"
    >
      <GameCover url={game.thumbnailUrl} width={tileWidth - 2 * TILE_PADDING} isDimmed={!isOwned} />
      <Text variant="caption" bold numberOfLines={3} marginTop={6}>
        {game.title}
      </Text>
      <Text variant="caption" color="$textSecondary">
        {joinDetails(showsConsole && game.consoleShortName, game.releaseYear)}
      </Text>
      {price && (
        <Text variant="caption" bold color="$link">
          {price}
        </Text>
      )}
      {isOwned && (
        <YStack
          position="absolute"
          top={4}
          right={4}
          padding={3}
          borderWidth={2}
          borderColor="$surface"
          borderRadius="$round"
          backgroundColor="$gain"
        >
          <Icon name="checkmark-sharp" size={14} color="surface" />
        </YStack>
      )}
    </Touchable>
  );
}
