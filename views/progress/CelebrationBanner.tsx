// An achievement whose sticker grows in. It covers only the header, and lets touches through.
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp, FadeOut, ZoomIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BadgeSticker, LevelSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import { useSetName } from "@/components/progress/useSetName";
import { IconCircle, Text, useAnnouncement, XStack, YStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import { PAGE_MARGIN, TRANSITION_DURATION_MS } from "@/tamagui.config";

const STICKER_SIZE = 38;
const STICKER_DURATION_MS = 320;

type Celebration = Schemas["CelebrationResponse"];

function useCelebrationText({ gameSet, badgeCode, level }: Celebration) {
  const { t } = useTranslation();
  const getSetName = useSetName();
  if (gameSet) return { title: t("progress.celebrations.set"), detail: getSetName(gameSet) };
  if (badgeCode) {
    return {
      title: t("progress.celebrations.badge", { name: t(`progress.badges.names.${badgeCode}`) }),
      detail: t(`progress.badges.goals.${badgeCode}`),
    };
  }
  return {
    title: t("progress.celebrations.level", { level: level ?? "" }),
    detail: t("progress.celebrations.levelDetail"),
  };
}

function CelebrationSticker({ celebration: { level, badgeCode } }: { celebration: Celebration }) {
  if (level !== null) return <LevelSticker level={level} size={STICKER_SIZE} />;
  return (
    <YStack padding={2} rotate="6deg" borderRadius="$round" backgroundColor="$white">
      {badgeCode ? (
        <BadgeSticker code={badgeCode} isEarned size={STICKER_SIZE} />
      ) : (
        <IconCircle icon="trophy" tone="green" size={STICKER_SIZE} />
      )}
    </YStack>
  );
}

interface CelebrationBannerProps {
  celebration: Celebration;
  /** The number of other achievements that this banner stands for. */
  otherCount: number;
}

export function CelebrationBanner({ celebration, otherCount }: CelebrationBannerProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const { title, detail } = useCelebrationText(celebration);
  const subtitle = otherCount > 0 ? t("progress.celebrations.more", { count: otherCount }) : detail;

  useAnnouncement(`${title}\n${subtitle}`);
  useEffect(() => device.playHaptic("success"), [device]);

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[styles.frame, { top: insets.top - 2 }]}
    >
      <XStack
        alignItems="center"
        gap={10}
        minHeight={54}
        paddingLeft={8}
        paddingRight={12}
        paddingVertical={4}
        borderWidth={1.5}
        borderColor="$accent"
        borderRadius="$card"
        backgroundColor="$cream"
      >
        <Animated.View
          entering={ZoomIn.delay(TRANSITION_DURATION_MS).duration(STICKER_DURATION_MS)}
        >
          <CelebrationSticker celebration={celebration} />
        </Animated.View>
        <YStack flex={1}>
          <Text bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="$text" numberOfLines={2}>
            {subtitle}
          </Text>
        </YStack>
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", left: PAGE_MARGIN, right: PAGE_MARGIN, pointerEvents: "none" },
});
