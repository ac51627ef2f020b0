// A card of stickers that grow in. It floats over the screen and lets touches through.
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { ZoomIn, ZoomOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BadgeSticker, LevelSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import { useSetName } from "@/components/progress/useSetName";
import { Card, IconCircle, Text, XStack, YStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import { PAGE_MARGIN, TRANSITION_DURATION_MS } from "@/tamagui.config";

const MAX_SHOWN_COUNT = 3;
const STICKER_DELAY_MS = 140;
const STICKER_DURATION_MS = 320;
// Leaves the top of the screen to the toast of the action that earned the achievement.
const TOP_OFFSET = 60;
const KIND_RANKS = { set: 0, level: 1, badge: 2 };

type Celebration = Schemas["CelebrationResponse"];

function useCelebrationText() {
  const { t } = useTranslation();
  const getSetName = useSetName();
  return ({ gameSet, badgeCode, level }: Celebration) => {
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
  };
}

function CelebrationSticker({ celebration: { level, badgeCode } }: { celebration: Celebration }) {
  if (level !== null) return <LevelSticker level={level} />;
  return (
    <YStack padding={3} rotate="6deg" borderRadius="$round" backgroundColor="$surface">
      {badgeCode ? (
        <BadgeSticker code={badgeCode} isEarned size={48} />
      ) : (
        <IconCircle icon="checkmark-done" tone="green" size={48} />
      )}
    </YStack>
  );
}

export function CelebrationCard({ celebrations }: { celebrations: Celebration[] }) {
  const { t } = useTranslation();
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const getText = useCelebrationText();
  const shownItems = [...celebrations]
    .sort((first, second) => KIND_RANKS[first.kind] - KIND_RANKS[second.kind])
    .slice(0, MAX_SHOWN_COUNT);
  const hiddenCount = celebrations.length - shownItems.length;
  const announcement = shownItems.map((celebration) => getText(celebration).title).join(" ");

  useEffect(() => {
    device.playHaptic("success");
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [device, announcement]);

  return (
    <Animated.View
      entering={ZoomIn.duration(TRANSITION_DURATION_MS)}
      exiting={ZoomOut.duration(TRANSITION_DURATION_MS)}
      style={[styles.frame, { top: insets.top + TOP_OFFSET }]}
    >
      <Card
        gap={10}
        padding={14}
        borderWidth={2}
        borderColor="$accent"
        borderRadius="$sheet"
        backgroundColor="$cream"
      >
        {shownItems.map((celebration, index) => (
          <XStack key={celebration.id} alignItems="center" gap={12}>
            <Animated.View
              entering={ZoomIn.delay((index + 1) * STICKER_DELAY_MS).duration(STICKER_DURATION_MS)}
            >
              <CelebrationSticker celebration={celebration} />
            </Animated.View>
            <YStack flex={1}>
              <Text bold fontSize={17}>
                {getText(celebration).title}
              </Text>
              <Text variant="secondary">{getText(celebration).detail}</Text>
            </YStack>
          </XStack>
        ))}
        {hiddenCount > 0 && (
          <Text variant="secondary" textAlign="center">
            {t("progress.celebrations.more", { count: hiddenCount })}
          </Text>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    borderRadius: 24,
    boxShadow: "0 8px 32px rgba(0, 0, 0, 0.28)",
    pointerEvents: "none",
  },
});
