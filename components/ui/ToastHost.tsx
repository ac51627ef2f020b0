// The message behind `showToast`. It is mounted once, at the root.
import { XStack } from "@tamagui/stacks";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

import { hideToast, useToastStore } from "@/stores/toast";
import { PAGE_MARGIN, TRANSITION_DURATION_MS } from "@/tamagui.config";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const ICONS = {
  success: "checkmark-circle",
  error: "alert-circle",
  info: "information-circle",
} as const;

export function ToastHost() {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action !== undefined || toast.tone === "error";
    const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.frame, { top: insets.top, pointerEvents: action ? "auto" : "none" }]}
    >
      <XStack
        alignItems="center"
        gap={10}
        minHeight={52}
        paddingHorizontal={16}
        paddingVertical={10}
        borderRadius="$card"
        backgroundColor="$text"
      >
        <Icon name={ICONS[tone]} color="surface" />
        <Text color="$surface" fontSize={14} flex={1}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} hitSlop={12}>
            <Text bold color="$primary" fontSize={14}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", left: PAGE_MARGIN, right: PAGE_MARGIN },
});
