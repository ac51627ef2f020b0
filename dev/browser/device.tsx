// The browser stand-ins, as one device. The photo picker of Expo works there as it is.
import { devOverrides } from "../overrides";
import { camera, promptForPermission } from "./camera";
import { files, sharing } from "./files";
import { browser } from "./sessions";

import { photos } from "@/device/native/photos";
import type { CalendarProps, Device } from "@/device/types";
import { formatIsoDate } from "@/utils/dates";

const TOKENS_KEY = "dev.tokens";

function DateInput({ value, maximumDate, onChange }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={formatIsoDate(value)}
      max={maximumDate && formatIsoDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(new Date(`${target.value}T12:00`))}
      style={{ padding: 12, fontSize: 18 }}
    />
  );
}

export const browserDevice: Device = {
  tokenStorage: {
    loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? "null"),
    saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  },
  camera,
  photos: { pickPhotos: photos.pickPhotos, capturePhoto: () => photos.pickPhotos(1) },
  files,
  sharing,
  browser,
  datePicker: { kind: "inline", Calendar: DateInput },
  accessibility: {
    getFontScale: () => devOverrides.fontScale ?? 1,
    watchFontScale(listener) {
      addEventListener("resize", listener);
      return () => removeEventListener("resize", listener);
    },
    announceMessage: () => {},
  },
  playHaptic: () => {},
  async openSettings() {
    await promptForPermission();
    // iOS also restarts an app whose permissions change.
    location.reload();
  },
  watchConnection(_probeUrl, listener) {
    const reportConnection = () => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener("online", reportConnection, { signal: controller.signal });
    addEventListener("offline", reportConnection, { signal: controller.signal });
    reportConnection();
    return () => controller.abort();
  },
};
