// The live camera: permission, barcode decoding, torch and still photos.
import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeSettings,
  type PermissionResponse,
} from "expo-camera";
import { useImperativeHandle, useRef } from "react";

import type { Camera, CameraPermission, CameraPreviewProps } from "../types";
import { convertToJpeg } from "./photos";

// No UPC-E: no game box has one, and both platforms report it unexpanded, like an EAN-8.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a"] };

function toCameraPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  if (status === "undetermined") return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

function CameraPreview({ ref, isTorchOn, onBarcodeScanned, onError, style }: CameraPreviewProps) {
  const cameraView = useRef<CameraView>(null);
  const isReady = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Before the camera is ready, Android's `takePictureAsync` never settles.
      if (!isReady.current || !cameraView.current) {
        throw new Error("takePhoto requires a running camera preview");
      }
      const picture = await cameraView.current.takePictureAsync({ shutterSound: false });
      return convertToJpeg(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // Always set: Android restarts the preview and the torch when decoding starts or stops.
      onBarcodeScanned={({ data }) => onBarcodeScanned?.(data)}
      onCameraReady={() => (isReady.current = true)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
