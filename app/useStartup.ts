// What must happen before the first screen: address, language, fonts, session and connection state.
import Ionicons from "@expo/vector-icons/Ionicons";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { AppState } from "react-native";

import { resolveApiUrl, setApiUrl } from "@/api/address";
import type { Device } from "@/device/types";
import { restoreLanguage } from "@/stores/language";
import { restoreSession, useSessionStore } from "@/stores/session";
import { fontFamilies } from "@/tamagui.config";

const FONTS = {
  [fontFamilies.medium]: require("@tamagui/font-inter/otf/Inter-Medium.otf"),
  [fontFamilies.bold]: require("@tamagui/font-inter/otf/Inter-Bold.otf"),
  ...Ionicons.font,
};

/** iOS is `inactive` under a system dialog or Control Center, where the app keeps running. */
function watchForeground(setFocused: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state !== "background"),
  );
  return () => subscription.remove();
}

/** Returns whether the app can render. Nothing here waits on the network. */
export function useStartup(device: Device, apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionRestored = useSessionStore((session) => session.status !== "restoring");

  // Android keeps the app running when the phone's language changes.
  const locales = useLocales();
  useEffect(() => restoreLanguage(locales), [locales]);

  useEffect(() => {
    setApiUrl(apiUrl);
    focusManager.setEventListener(watchForeground);
    onlineManager.setEventListener((setOnline) =>
      device.watchConnection(resolveApiUrl("/health"), setOnline),
    );
    void restoreSession(device.tokenStorage);
  }, [device, apiUrl]);

  return isSessionRestored && (areFontsLoaded || fontError !== null);
}
