// The phone's text size setting and its screen reader.
import { AccessibilityInfo, Dimensions, PixelRatio } from "react-native";

import type { Accessibility } from "../types";

export const accessibility: Accessibility = {
  getFontScale: () => PixelRatio.getFontScale(),

  watchFontScale(listener) {
    const subscription = Dimensions.addEventListener("change", listener);
    return () => subscription.remove();
  },

  // Without `queue`, VoiceOver drops the message when the focus moves, as it does after a press.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
