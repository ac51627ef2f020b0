// The native app's identity, permissions and config plugins.
import type { ExpoConfig } from "expo/config";

import systemText from "./locales/system/en.json";

const APPLICATION_ID = process.env.VITRINE_APPLICATION_ID ?? "app.vitrine";

// Links that users share point to the API's host, under /shared/, and open the installed app.
const API_URL = process.env.EXPO_PUBLIC_API_URL;
const SHARED_LINK_HOSTS = API_URL?.startsWith("https://") ? [new URL(API_URL).hostname] : [];

const config: ExpoConfig = {
  name: "Vitrine",
  slug: "vitrine",
  scheme: "vitrine",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { fr: "./locales/system/fr.json", en: "./locales/system/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: SHARED_LINK_HOSTS.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...systemText.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's template requests it for the development menu, and the app draws over no other app.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: SHARED_LINK_HOSTS.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/shared/" }],
    })),
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: "#FFCCA7" },
  },
  plugins: [
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { microphonePermission: false }],
    // Without `supportsRTL`, a phone set to Arabic or Hebrew mirrors the French and English screens.
    ["expo-localization", { supportedLocales: ["fr", "en"], supportsRTL: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 220,
        backgroundColor: "#FFCCA7",
        dark: { image: "./assets/mark.png", backgroundColor: "#441F04" },
      },
    ],
    "expo-font",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    "@sentry/react-native/expo",
  ],
};

export default config;
