// The current palette, for components that take plain colours (SVG, icons, inputs).
import { useThemeName } from "@tamagui/core";

import { palettes, type Palette } from "@/tamagui.config";

export function useColors(): Palette {
  return useThemeName() === "dark" ? palettes.dark : palettes.light;
}
