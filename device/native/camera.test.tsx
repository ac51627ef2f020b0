import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { camera } from "./camera";
import type { CameraHandle } from "../types";

jest.mock("./photos", () => ({ convertToJpeg: async (uri: string) => ({ uri, name: "box.jpg" }) }));

const PICTURE = { uri: "file:///cache/picture.jpg", width: 4, height: 3, format: "jpg" } as const;

function renderPreview() {
  const ref = createRef<CameraHandle>();
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue(PICTURE);
  render(<camera.Preview ref={ref} onError={jest.fn()} />);
  return { ref, cameraView: screen.UNSAFE_getByType(CameraView) };
}

test("a photo is refused before the camera is ready", async () => {
  const { ref } = renderPreview();

  await expect(ref.current?.takePhoto()).rejects.toThrow("running camera");
});

test("a photo is taken once the camera is ready", async () => {
  const { ref, cameraView } = renderPreview();

  fireEvent(cameraView, "cameraReady");

  await expect(ref.current?.takePhoto()).resolves.toMatchObject({ uri: PICTURE.uri });
});

test("decoding stays on without a listener, so that Android never restarts the preview", () => {
  const { cameraView } = renderPreview();

  expect(cameraView.props.onBarcodeScanned).toBeDefined();
});
