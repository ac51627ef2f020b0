// A small pastel label.
import { XStack } from "@tamagui/stacks";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps) {
  return (
    <XStack
      alignSelf="flex-start"
      alignItems="center"
      gap={3}
      maxWidth="100%"
      paddingHorizontal={7}
      paddingVertical={2}
      borderRadius="$tag"
      backgroundColor={TONE_COLORS[tone]}
    >
      {icon && <Icon name={icon} size={12} />}
      <Text variant="caption" numberOfLines={2} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}
