// A choice among two to four short options, all visible.
import { XStack } from "@tamagui/stacks";

import type { Option } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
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
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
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
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 7, bottom: 7 }}
            flex={1}
            minHeight={isLarge ? 40 : 30}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal={4}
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
