// A line of a RowGroup or a list: icon or picture, title and subtitle, then a value or a control.
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsTextLarge } from "./useIsTextLarge";

export const ROW_PADDING = 14;

export const ROW_LAYOUT = {
  alignItems: "center",
  gap: 12,
  minHeight: 52,
  paddingHorizontal: ROW_PADDING,
  paddingVertical: 10,
} as const;

// A value or a control that leaves the text less than this width moves under it.
const MIN_TEXT_WIDTH = 96;
const MIN_LARGE_TEXT_WIDTH = "72%";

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

function RowBody({ title, subtitle, leading, value, trailing, isDestructive, children }: RowProps) {
  const isTextLarge = useIsTextLarge();
  const largeTextWidth = value ? "auto" : MIN_LARGE_TEXT_WIDTH;
  return (
    <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={ROW_LAYOUT.gap} rowGap={6}>
      <YStack flexGrow={1} flexShrink={1} flexBasis={isTextLarge ? largeTextWidth : MIN_TEXT_WIDTH}>
        <Text
          bold={leading !== undefined}
          color={isDestructive ? "$loss" : "$text"}
          numberOfLines={isTextLarge ? 5 : 3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={isTextLarge ? 5 : 3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </YStack>
      {value ? (
        <Text color="$textSecondary" numberOfLines={2} maxWidth="100%">
          {value}
        </Text>
      ) : null}
      {trailing}
    </XStack>
  );
}

export function Row(props: RowProps) {
  const { icon, leading, trailing, isDestructive, onPress, onLongPress } = props;
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "loss" : "text"} />}
      {leading}
      <RowBody {...props} />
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
