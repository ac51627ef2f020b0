// A user's initial on a colour that follows from their name.
import { YStack } from "@tamagui/stacks";

import { Text } from "./Text";
import { pickTone, TONE_COLORS } from "./tones";

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const [initial = "?"] = name.trim();
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      backgroundColor={TONE_COLORS[pickTone(name)]}
    >
      <Text bold fontSize={size * 0.42} lineHeight={size * 0.6} maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </YStack>
  );
}
