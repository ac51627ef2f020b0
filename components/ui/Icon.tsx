// A decorative Ionicons glyph. The control around it carries the accessible label.
import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "./useColors";

import type { ColorName } from "@/tamagui.config";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
