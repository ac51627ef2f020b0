// The space between a pinned button and the bottom of the window.
import { Platform } from "react-native";

import { CARD_GAP } from "@/tamagui.config";

// The inset of iOS already holds a margin above the home indicator.
const HOME_INDICATOR_MARGIN = 6;

/** On Android, `bottomInset` ends at the edge of the navigation bar, which may hold buttons. */
export function getFooterPadding(bottomInset: number): number {
  if (Platform.OS === "android") return bottomInset + CARD_GAP;
  return Math.max(bottomInset - HOME_INDICATOR_MARGIN, CARD_GAP);
}
