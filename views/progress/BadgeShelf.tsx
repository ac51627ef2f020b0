// The latest badges, followed by the nearest ones to earn.
import { useTranslation } from "react-i18next";

import { BadgeSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import { SectionHeader, Text, Touchable, useIsTextLarge, YStack } from "@/components/ui";
import { joinDetails } from "@/utils/text";

const SHELF_SIZE = 4;

interface BadgeShelfProps {
  badges: Schemas["BadgeResponse"][];
  onPress: () => void;
}

export function BadgeShelf({ badges, onPress }: BadgeShelfProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const earnedBadges = badges.filter(({ earnedAt }) => earnedAt !== null);
  const lockedBadges = badges.filter(({ earnedAt }) => earnedAt === null);
  const earnedLimit = lockedBadges.length > 0 ? SHELF_SIZE - 1 : SHELF_SIZE;
  const shownBadges = [...earnedBadges.slice(0, earnedLimit), ...lockedBadges].slice(0, SHELF_SIZE);
  const label = t("progress.badges.count", { current: earnedBadges.length, target: badges.length });

  return (
    <>
      <SectionHeader title={t("progress.badges.title")} action={{ label, onPress }} />
      <Touchable
        aria-label={joinDetails(t("progress.badges.title"), label)}
        onPress={onPress}
        flexDirection="row"
        flexWrap="wrap"
        rowGap={14}
        paddingHorizontal={4}
        paddingVertical={14}
        borderRadius="$card"
        backgroundColor="$surface"
      >
        {shownBadges.map(({ code, earnedAt }) => (
          <YStack
            key={code}
            width={isTextLarge ? "50%" : "25%"}
            alignItems="center"
            gap={6}
            paddingHorizontal={2}
          >
            <BadgeSticker code={code} isEarned={earnedAt !== null} />
            <Text variant="caption" color="$textSecondary" textAlign="center" numberOfLines={2}>
              {t(`progress.badges.names.${code}`)}
            </Text>
          </YStack>
        ))}
      </Touchable>
    </>
  );
}
