import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { ScanScreen } from "./ScanScreen";

import type { CameraPermission } from "@/device/types";
import { getScanBatchStore } from "@/stores/scanBatch";
import { storeCollection } from "@/test/builders/collection";
import { buildBatchEntry } from "@/test/builders/scan";
import { createFakeDevice } from "@/test/fakeDevice";
import { renderScreen } from "@/test/render";

function renderWithPermission(permission: CameraPermission, profile = storeCollection([])) {
  const device = createFakeDevice();
  device.camera.getPermission.mockResolvedValue(permission);
  return renderScreen(ScanScreen, { device, profile });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function failCamera() {
  const camera = await screen.findByTestId("camera");
  await act(async () => fireEvent(camera, "error"));
}

test("the first visit asks for the permission", async () => {
  const { device } = await renderWithPermission("undetermined");

  await screen.findByTestId("camera");

  expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
});

test("a final refusal leads to the settings", async () => {
  const { device } = await renderWithPermission("blocked");

  await pressButton("Ouvrir les réglages");

  expect(device.openSettings).toHaveBeenCalled();
});

test("a first refusal can be taken back without the settings", async () => {
  const { device } = await renderWithPermission("denied");
  const allowButton = await screen.findByRole("button", { name: "Autoriser l’accès" });
  device.camera.getPermission.mockResolvedValue("granted");

  await userEvent.press(allowButton);

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("a batch in progress can be reviewed without the camera", async () => {
  const profile = storeCollection([]);
  getScanBatchStore(profile.id).getState().addEntry(buildBatchEntry());
  const { navigations } = await renderWithPermission("blocked", profile);

  await pressButton(/Voir le lot/);

  expect(navigations).toEqual([{ name: "ScanBatch" }]);
});

test("a camera that cannot start is explained", async () => {
  await renderWithPermission("granted");

  await failCamera();

  expect(screen.getByText("L’appareil photo ne répond pas")).toBeOnTheScreen();
});

test("a camera that could not start can be retried", async () => {
  await renderWithPermission("granted");
  await failCamera();

  await pressButton("Réessayer");

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});
