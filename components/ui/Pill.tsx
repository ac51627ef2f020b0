// A filter that toggles or opens a sheet, and the scrolling bar that holds pills.
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

import { PAGE_MARGIN } from "@/tamagui.config";

const TOUCH_PADDING = 5;

interface PillProps {
  label: string;
  isActive?: boolean;
  icon?: IconName;
  /** Marks a pill that opens a sheet. Without it, the pill is a toggle. */
  hasChevron?: boolean;
  /** Read by screen readers after the label. */
  hint?: string;
  onPress: () => void;
}

export function Pill({
  label,
  isActive = false,
  icon,
  hasChevron = false,
  hint,
  onPress,
}: PillProps) {
  return (
    <Touchable
      role={hasChevron ? "button" : "checkbox"}
      aria-checked={hasChevron ? undefined : isActive}
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      hitSlop={TOUCH_PADDING}
      flexDirection="row"
      alignItems="center"
      gap={5}
      minHeight={34}
      paddingHorizontal={12}
      paddingVertical={4}
      borderRadius="$control"
      backgroundColor={isActive ? "$primary" : "$surface"}
    >
      {icon && <Icon name={icon} size={15} />}
      <Text fontSize={14} numberOfLines={1}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={13} />}
    </Touchable>
  );
}

/** Scrolls edge to edge from inside the page margin. */
export function PillBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -PAGE_MARGIN,
    marginVertical: -TOUCH_PADDING,
  },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingVertical: TOUCH_PADDING },
});
