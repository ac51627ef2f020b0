// The real phone, through Expo's modules.
import * as Haptics from "expo-haptics";
import { Linking } from "react-native";

import type { Device } from "../types";
import { accessibility } from "./accessibility";
import { browser } from "./browser";
import { camera } from "./camera";
import { watchConnection } from "./connection";
import { datePicker } from "./datePicker";
import { files } from "./files";
import { photos } from "./photos";
import { sharing } from "./sharing";
import { tokenStorage } from "./tokenStorage";

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const nativeDevice: Device = {
  tokenStorage,
  camera,
  photos,
  files,
  sharing,
  browser,
  datePicker,
  accessibility,
  // A phone without a vibration motor rejects, and the feedback is optional.
  playHaptic: (kind) => void HAPTICS[kind]().catch(() => {}),
  openSettings: () => Linking.openSettings(),
  watchConnection,
};
