// An icon on a pastel disc.
import { YStack } from "@tamagui/stacks";

import { Icon, type IconName } from "./Icon";
import { TONE_COLORS, type Tone } from "./tones";

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "orange", size = 36 }: IconCircleProps) {
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      backgroundColor={TONE_COLORS[tone]}
    >
      <Icon name={icon} size={Math.round(size / 2)} />
    </YStack>
  );
}
