// A choice among two to four short options, all visible.
import { XStack } from "@tamagui/stacks";

import type { Option } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsTextLarge } from "./useIsTextLarge";

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  /** Screen readers read `hint` after an abbreviated label. */
  options: (Option<Value> & { hint?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  size?: "regular" | "large";
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  size = "regular",
}: SegmentedControlProps<Value>) {
  const isLarge = size === "large";
  // Equal widths would break large words, so each segment takes the width of its label.
  const isTextLarge = useIsTextLarge();
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      flexWrap={isTextLarge ? "wrap" : "nowrap"}
      padding={2}
      borderRadius={isLarge ? "$control" : 10}
      backgroundColor="$field"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 7, bottom: 7 }}
            flexGrow={1}
            flexShrink={1}
            flexBasis={isTextLarge ? "auto" : 0}
            minHeight={isLarge ? 40 : 30}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal={isTextLarge ? 10 : 4}
            paddingVertical={3}
            borderRadius={isLarge ? 10 : 8}
            backgroundColor={isSelected ? "$surface" : "transparent"}
          >
            <Text
              bold={isSelected}
              fontSize={isLarge ? 14 : 13}
              lineHeight={18}
              textAlign="center"
              color={isSelected ? "$text" : "$textSecondary"}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
