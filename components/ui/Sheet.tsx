// A bottom sheet. It closes on a downward drag of its header, a press outside, or Android's back.
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getFooterPadding } from "./footerPadding";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { SheetHandle } from "./SheetHandle";
import { Text } from "./Text";
import { useDragToDismiss } from "./useDragToDismiss";

import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the closing animation: the moment when iOS can present another modal. */
  onClosed?: () => void;
  title: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height whatever the content, so that filtering a list moves nothing. */
  isTall?: boolean;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  header,
  footer,
  isTall,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = getFooterPadding(insets.bottom);
  const { offset, panHandlers } = useDragToDismiss(onClose);

  function handleClosed() {
    offset.setValue(0);
    onClosed?.();
  }

  return (
    <Overlay isOpen={isOpen} placement="bottom" onClose={onClose} onClosed={handleClosed}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so it may cover that padding too.
        keyboardVerticalOffset={CARD_GAP - bottomPadding}
        style={[styles.frame, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View
          style={[styles.sheet, isTall && styles.tall, { transform: [{ translateY: offset }] }]}
        >
          <YStack
            flexGrow={1}
            flexShrink={1}
            gap="$card"
            paddingBottom={bottomPadding}
            borderTopLeftRadius="$sheet"
            borderTopRightRadius="$sheet"
            backgroundColor="$surface"
          >
            <View {...panHandlers}>
              <SheetHandle />
              <XStack alignItems="center" gap={12} paddingHorizontal="$gutter">
                <Text variant="heading" role="heading" flex={1} numberOfLines={3}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t("common.close")}
                  onPress={onClose}
                  width={32}
                  height={32}
                  hitSlop={6}
                  backgroundColor="$tile"
                />
              </XStack>
            </View>
            {header && <YStack paddingHorizontal="$gutter">{header}</YStack>}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && (
              <YStack paddingHorizontal="$gutter" gap={4}>
                {footer}
              </YStack>
            )}
          </YStack>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: { flexShrink: 1 },
  tall: { flexGrow: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN },
});
