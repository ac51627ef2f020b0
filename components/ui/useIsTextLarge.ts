// Whether the phone's text size setting calls for a stacked layout.
import { useSyncExternalStore } from "react";

import { useDevice } from "@/device/context";

// Android's "large" setting is 1.3, which its 32-bit float reports as 1.2999.
const MIN_LARGE_FONT_SCALE = 1.29;

export function useIsTextLarge(): boolean {
  const { watchFontScale, getFontScale } = useDevice().accessibility;
  return useSyncExternalStore(watchFontScale, getFontScale) >= MIN_LARGE_FONT_SCALE;
}
