// A copy in the shelf view: its box standing on a plank, above its title and value.
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { type CopyItemProps, StatusTag } from "../CopyRow";

import { DuplicateTag } from "@/components/DuplicateTag";
import { GameCover } from "@/components/GameCover";
import { Text, Touchable, useIsTextLarge, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";

export function useShelfColumnCount(): number {
  return useIsTextLarge() ? 2 : 3;
}

export function ShelfTile({ copy, duplicateCount, ...pressProps }: CopyItemProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const rowWidth = useWindowDimensions().width - 2 * PAGE_MARGIN + CARD_GAP;
  const coverSize = Math.floor(rowWidth / useShelfColumnCount() - CARD_GAP);
  return (
    <Touchable alignItems="center" {...pressProps}>
      <GameCover url={copy.game.thumbnailUrl} width={coverSize} align="bottom" />
      {/* The plank spans the gap, so that the tiles of a row stand on one shelf. */}
      <YStack
        alignSelf="stretch"
        height={5}
        marginHorizontal={-CARD_GAP / 2}
        marginBottom={6}
        backgroundColor="$peach"
      />
      <Text variant="caption" bold numberOfLines={2} textAlign="center">
        {copy.game.title}
      </Text>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="center" gap={4} minHeight={20}>
        <Text variant="caption" color="$textSecondary" textAlign="center">
          {copy.value === null ? t("common.noPrice") : formatPrice(copy.value)}
        </Text>
        <DuplicateTag count={duplicateCount} />
        <StatusTag copy={copy} />
      </XStack>
    </Touchable>
  );
}
