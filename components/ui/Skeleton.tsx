// Pulsing placeholders in the shape of the content that is loading.
import { XStack, YStack, type YStackProps } from "@tamagui/stacks";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { ROW_LAYOUT } from "./Row";
import { RowGroup } from "./RowGroup";

import { CARD_GAP } from "@/tamagui.config";

const PULSE_DURATION_MS = 800;

export function Skeleton(props: YStackProps) {
  return <YStack height={14} borderRadius="$tag" backgroundColor="$field" {...props} />;
}

/** Pulses its skeletons together, and announces them as one loading element. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[{ gap: CARD_GAP }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <XStack key={index} {...ROW_LAYOUT}>
          <Skeleton width={56} height={56} borderRadius={8} />
          <YStack flex={1} gap={8}>
            <Skeleton width={index % 2 === 0 ? "75%" : "60%"} />
            <Skeleton width="45%" height={11} />
          </YStack>
          <Skeleton width={48} />
        </XStack>
      ))}
    </RowGroup>
  );
}
