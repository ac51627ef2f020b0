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

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

function toCameraPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  if (status === "undetermined") return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

function CameraPreview({ ref, mode, isTorchOn, onBarcodeScanned, style }: CameraPreviewProps) {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraView.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error("takePhoto requires a mounted camera preview");
      return convertToJpeg(picture.uri);
    },
  }));

  const isDecoding = mode === "barcode" && onBarcodeScanned !== undefined;
  return (
    <CameraView
      ref={cameraView}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={isDecoding ? ({ data }) => onBarcodeScanned(data) : undefined}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
