// An unread count. Renders nothing for zero.
import { YStack } from "@tamagui/stacks";

import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <YStack
      minWidth={18}
      paddingHorizontal={5}
      paddingVertical={1}
      borderRadius="$round"
      backgroundColor="$link"
    >
      <Text
        variant="caption"
        bold
        fontSize={11}
        color="$surface"
        textAlign="center"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </YStack>
  );
}
