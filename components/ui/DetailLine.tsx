// A label and its value on one line, as in a receipt.
import { XStack } from "@tamagui/stacks";

import { Text } from "./Text";
import { useIsTextLarge } from "./useIsTextLarge";

import type { ColorName } from "@/tamagui.config";

interface DetailLineProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

export function DetailLine({ label, value, valueColor = "text", isTotal }: DetailLineProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <XStack
      accessible
      flexWrap={isTextLarge ? "wrap" : "nowrap"}
      columnGap={12}
      paddingVertical={3}
    >
      <Text bold={isTotal} color={isTotal ? "$text" : "$textSecondary"} flexShrink={1}>
        {label}
      </Text>
      <Text
        bold={isTotal}
        color={`$${valueColor}`}
        textAlign="right"
        marginLeft="auto"
        maxWidth={isTextLarge ? "100%" : "60%"}
      >
        {value}
      </Text>
    </XStack>
  );
}
