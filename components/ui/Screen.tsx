// The frame of a screen: safe areas, header, content and a pinned footer, all clear of the keyboard.
import { useScrollToTop } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { useRef, useState, type ReactNode } from "react";
import { RefreshControl, StyleSheet, type ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getFooterPadding } from "./footerPadding";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useBottomInset } from "./useBottomInset";
import { usePullToRefresh } from "./usePullToRefresh";

import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";

// Leaves room for the error line under the focused field.
const FOCUSED_FIELD_MARGIN = 44;
// The height of a cover and the first line of the heading under it.
const SCROLLED_TITLE_OFFSET = 200;

interface ScreenProps extends ScreenHeaderProps {
  /** Appears in the header once the heading under a cover has scrolled out of view. */
  scrolledTitle?: string;
  /** The main action, pinned above the home indicator or the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a list does. It then gets no margin. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  scrolledTitle,
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollView);

  const trackScrollOffset: ScrollViewProps["onScroll"] = ({ nativeEvent }) =>
    setIsHeadingHidden(nativeEvent.contentOffset.y > SCROLLED_TITLE_OFFSET);

  const footerPadding = getFooterPadding(bottomInset);
  // The keyboard covers the home indicator, so the footer drops that padding while it is open.
  const keyboardOverlap = footer ? footerPadding - CARD_GAP : 0;
  const footerBar = footer ? (
    <YStack
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      gap={4}
      paddingHorizontal="$gutter"
      paddingTop="$card"
      paddingBottom={footerPadding}
      borderTopWidth={1}
      borderColor="$field"
      backgroundColor="$surface"
    >
      {footer}
    </YStack>
  ) : null;

  return (
    <YStack flex={1} paddingTop={topInset} backgroundColor="$page">
      <ScreenHeader {...headerProps} title={isHeadingHidden ? scrolledTitle : title} />
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollView}
            bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            // The numeric keypads of iOS have no key that closes them.
            keyboardDismissMode="interactive"
            onScroll={scrolledTitle ? trackScrollOffset : undefined}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: PAGE_MARGIN + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: keyboardOverlap }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-keyboardOverlap}
          style={styles.fill}
        >
          <YStack flex={1}>{children}</YStack>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN },
  fill: { flex: 1 },
});
