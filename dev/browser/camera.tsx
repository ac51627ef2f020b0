// The browser's stand-in camera: it sees the sample barcode, sample photo or file that is chosen.
import { Image } from "expo-image";
import { useEffect, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { convertToJpeg } from "@/device/native/photos";
import type { Camera, CameraPermission, CameraPreviewProps } from "@/device/types";
import { requestConfirmation } from "@/stores/confirmation";

const PERMISSION_KEY = "dev.cameraPermission";

interface CameraScene {
  /** The mode of the mounted preview, or null when there is none. */
  mode: "barcode" | "photo" | null;
  photoUri: string | null;
}

export const useCameraScene = create<CameraScene>(() => ({ mode: null, photoUri: null }));

/** Shows a barcode to the camera for one frame. Browser tests dispatch the same event. */
export function showBarcode(barcode: string): void {
  dispatchEvent(new CustomEvent("dev-barcode", { detail: barcode }));
}

// Browser tests put a photo in front of the camera with this event.
globalThis.addEventListener?.("dev-photo", (event) =>
  useCameraScene.setState({ photoUri: (event as CustomEvent<string>).detail }),
);

export function setCameraPermission(permission: CameraPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
}

async function getPermission(): Promise<CameraPermission> {
  return (localStorage.getItem(PERMISSION_KEY) as CameraPermission | null) ?? "undetermined";
}

export async function promptForPermission(): Promise<void> {
  const isAllowed = await requestConfirmation({
    title: "Allow Vitrine to use the camera?",
    message: "This dialog stands in for the phone’s own.",
    confirmLabel: "Allow",
    cancelLabel: "Don’t allow",
  });
  setCameraPermission(isAllowed ? "granted" : "blocked");
}

function CameraPreview({ ref, onBarcodeScanned, onError, style }: CameraPreviewProps) {
  const mode = onBarcodeScanned ? "barcode" : "photo";
  const photoUri = useCameraScene((scene) => scene.photoUri);

  useImperativeHandle(ref, () => ({
    takePhoto: () => convertToJpeg(photoUri ?? createBlankFrame()),
  }));

  useEffect(() => {
    useCameraScene.setState({ mode });
    return () => useCameraScene.setState({ mode: null });
  }, [mode]);

  useEffect(() => {
    if (!onBarcodeScanned) return;
    const reportBarcode = (event: Event) => onBarcodeScanned((event as CustomEvent<string>).detail);
    addEventListener("dev-barcode", reportBarcode);
    return () => removeEventListener("dev-barcode", reportBarcode);
  }, [onBarcodeScanned]);

  // Browser tests make the camera fail with this event.
  useEffect(() => {
    addEventListener("dev-camera-error", onError);
    return () => removeEventListener("dev-camera-error", onError);
  }, [onError]);

  return (
    <View style={[styles.table, style]} testID={mode === "barcode" ? "camera-decoding" : "camera"}>
      {mode === "photo" && photoUri && (
        <Image source={photoUri} accessibilityLabel="" contentFit="cover" style={styles.photo} />
      )}
    </View>
  );
}

function createBlankFrame(): string {
  return document.createElement("canvas").toDataURL();
}

export const camera: Camera = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === "undetermined") await promptForPermission();
    return getPermission();
  },
  Preview: CameraPreview,
};

const styles = StyleSheet.create({
  table: { backgroundColor: "#3A2F25", boxShadow: "inset 0 0 160px rgba(0, 0, 0, 0.8)" },
  photo: {
    position: "absolute",
    top: "21.5%",
    left: "11%",
    width: "78%",
    height: "52%",
    borderRadius: 20,
  },
});
