// A device whose functions are Jest mocks, and whose camera can be shown a barcode.
import { useImperativeHandle } from "react";
import { View } from "react-native";

import type { CameraPreviewProps, Device, LocalFile, Tokens } from "@/device/types";

export const SAMPLE_PHOTO: LocalFile = { uri: "file:///cache/photo.jpg", name: "photo.jpg" };

/** Scan with `fireEvent(screen.getByTestId("camera"), "barcodeScanned", "1234567890123")`. */
function FakeCameraPreview({ ref, ...props }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO }));
  return <View testID="camera" {...props} />;
}

export function createFakeDevice() {
  let storedTokens: Tokens | null = null;
  return {
    tokenStorage: {
      loadTokens: async () => storedTokens,
      saveTokens: async (tokens) => void (storedTokens = tokens),
      clearTokens: async () => void (storedTokens = null),
    },
    camera: {
      getPermission: jest.fn().mockResolvedValue("granted"),
      requestPermission: jest.fn().mockResolvedValue("granted"),
      Preview: FakeCameraPreview,
    },
    photos: {
      pickPhotos: jest.fn().mockResolvedValue([SAMPLE_PHOTO]),
      capturePhoto: jest.fn().mockResolvedValue([SAMPLE_PHOTO]),
    },
    files: {
      openFile: jest.fn(async () => new Blob(["content"])),
      persistFile: jest.fn(async ({ name }) => ({ uri: `file:///documents/${name}`, name })),
      locatePersistedFile: (file) => file,
      deleteFile: jest.fn().mockResolvedValue(undefined),
      pickDocument: jest.fn().mockResolvedValue(null),
    },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareLink: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
    },
    browser: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      createReturnUrl: (path) => `vitrine://${path}`,
      openSession: jest.fn().mockResolvedValue(null),
      authorize: jest.fn().mockResolvedValue(null),
    },
    datePicker: { kind: "dialog", open: jest.fn() },
    accessibility: {
      getFontScale: jest.fn(() => 1),
      watchFontScale: () => () => {},
      announceMessage: jest.fn(),
    },
    playHaptic: jest.fn(),
    openSettings: jest.fn().mockResolvedValue(undefined),
    watchConnection: jest.fn(() => () => {}),
  } satisfies Device;
}
