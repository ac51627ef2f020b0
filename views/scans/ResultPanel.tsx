// The sheet that holds a scan's result. It replaces the tab bar; the camera works above it.
import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, BackHandler, ScrollView, StyleSheet, View } from "react-native";
import Reanimated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getFooterPadding, SheetHandle, useDragToDismiss, YStack } from "@/components/ui";
import type { TabRoutes } from "@/constants/routes";
import { CARD_GAP, PAGE_MARGIN, TRANSITION_DURATION_MS } from "@/tamagui.config";

// Keeps the camera's top bar, and its close button, uncovered.
const TOP_BAR_HEIGHT = 68;

interface ResultPanelProps {
  onDismiss: () => void;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function ResultPanel({ onDismiss, onHeightChange, children }: ResultPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { offset, panHandlers } = useDragToDismiss(onDismiss);
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: "none" } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onDismiss();
        return true;
      });
      return () => subscription.remove();
    }, [onDismiss]),
  );

  return (
    <Reanimated.View
      entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.frame, { top: insets.top + TOP_BAR_HEIGHT }]}
    >
      <Animated.View style={[styles.sheet, { transform: [{ translateY: offset }] }]}>
        <YStack
          role="region"
          aria-label={t("scans.result.label")}
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
          flexShrink={1}
          paddingBottom={getFooterPadding(insets.bottom)}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$surface"
          boxShadow="0 -1px 0 rgba(255, 255, 255, 0.12)"
        >
          <View {...panHandlers} hitSlop={12}>
            <SheetHandle />
          </View>
          {children}
        </YStack>
      </Animated.View>
    </Reanimated.View>
  );
}

/** The content of the panel. It scrolls above its `actions`, which stay in reach. */
export function ResultBody({ actions, children }: { actions: ReactNode; children: ReactNode }) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <YStack paddingHorizontal="$gutter" paddingTop="$card" gap={4}>
        {actions}
      </YStack>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  sheet: { flexShrink: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: 6 },
});
