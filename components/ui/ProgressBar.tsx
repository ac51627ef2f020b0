// A horizontal bar filled to `ratio`, from 0 to 1.
import { YStack } from "@tamagui/stacks";

interface ProgressBarProps {
  ratio: number;
  /** Read by screen readers. */
  label: string;
  color?: "$accent" | "$gain";
  height?: number;
}

export function ProgressBar({ ratio, label, color = "$accent", height = 8 }: ProgressBarProps) {
  const percentage = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      height={height}
      overflow="hidden"
      borderRadius="$round"
      backgroundColor="$track"
    >
      <YStack
        width={`${percentage}%`}
        minWidth={percentage > 0 ? height : 0}
        height="100%"
        borderRadius="$round"
        backgroundColor={color}
      />
    </YStack>
  );
}
