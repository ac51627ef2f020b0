// The pictures of levels and badges.
import type { Schemas } from "@/api/types";
import { IconCircle, Text, YStack, type IconName, type Tone } from "@/components/ui";

const BADGE_ART: Record<Schemas["BadgeCode"], { icon: IconName; tone: Tone }> = {
  first_game: { icon: "game-controller", tone: "orange" },
  games_10: { icon: "albums", tone: "blue" },
  games_100: { icon: "library", tone: "green" },
  games_1000: { icon: "diamond", tone: "purple" },
  first_scan: { icon: "barcode", tone: "blue" },
  scans_50: { icon: "eye", tone: "green" },
  consoles_5: { icon: "hardware-chip", tone: "purple" },
  all_regions: { icon: "earth", tone: "blue" },
  japanese_10: { icon: "airplane", tone: "red" },
  complete_25: { icon: "cube", tone: "green" },
  first_sealed: { icon: "sparkles", tone: "red" },
  retro_5: { icon: "tv", tone: "orange" },
  photos_10: { icon: "camera", tone: "blue" },
  first_sale: { icon: "pricetag", tone: "orange" },
  sales_10: { icon: "storefront", tone: "green" },
  first_series: { icon: "ribbon", tone: "purple" },
  series_5: { icon: "medal", tone: "red" },
  full_set: { icon: "trophy", tone: "orange" },
};

interface BadgeStickerProps {
  code: Schemas["BadgeCode"];
  isEarned: boolean;
  size?: number;
}

export function BadgeSticker({ code, isEarned, size = 52 }: BadgeStickerProps) {
  const { icon, tone } = BADGE_ART[code];
  return (
    <YStack opacity={isEarned ? 1 : 0.45}>
      <IconCircle icon={icon} tone={isEarned ? tone : "neutral"} size={size} />
    </YStack>
  );
}

export function LevelSticker({ level, size = 54 }: { level: number; size?: number }) {
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      rotate="-6deg"
      borderRadius={size * 0.31}
      backgroundColor="$white"
    >
      <Text variant="subtitle" color="$black" maxFontSizeMultiplier={1}>
        {level}
      </Text>
    </YStack>
  );
}
