// A line of a RowGroup or a list: icon or picture, title and subtitle, then a value or a control.
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const ROW_PADDING = 14;

export const ROW_LAYOUT = {
  alignItems: "center",
  gap: 12,
  minHeight: 52,
  paddingHorizontal: ROW_PADDING,
  paddingVertical: 10,
} as const;

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or a cover. It makes the title bold. */
  leading?: ReactNode;
  /** Secondary text on the right. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row(props: RowProps) {
  const { title, subtitle, icon, leading, value, trailing, isDestructive, onPress, onLongPress } =
    props;
  const color = isDestructive ? "loss" : "text";
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <YStack flex={1}>
        <Text bold={leading !== undefined} color={`$${color}`} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </YStack>
      {value ? (
        <Text color="$textSecondary" numberOfLines={1} maxWidth="50%">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );

  if (!onPress) return <XStack {...ROW_LAYOUT}>{content}</XStack>;
  return (
    <Touchable flexDirection="row" {...ROW_LAYOUT} onPress={onPress} onLongPress={onLongPress}>
      {content}
    </Touchable>
  );
}
