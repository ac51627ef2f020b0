import { onlineManager } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "./App";
import { STACK_SCREENS, TAB_SCREENS } from "./areas";

import { restoreSession, startSession } from "@/stores/session";
import { buildProfile, TOKENS } from "@/test/builders/profile";
import { API_URL } from "@/test/fakeApi";
import { createFakeDevice } from "@/test/fakeDevice";
import "@/test/render"; // Resets the stores after each test.

jest.mock("@sentry/react-native", () => ({ ErrorBoundary: ({ children }) => children }));
jest.mock("expo-linking", () => ({ createURL: () => "vitrine://" }));

// Screen transitions then advance only while a test waits.
jest.useFakeTimers();

async function startSignedInOffline() {
  const device = createFakeDevice();
  await restoreSession(device.tokenStorage);
  await startSession(TOKENS, buildProfile());
  onlineManager.setOnline(false);
  render(<App device={device} apiUrl={API_URL} />);
}

test("a first start shows the sign-in screen", async () => {
  render(<App device={createFakeDevice()} apiUrl={API_URL} />);

  expect(await screen.findByRole("button", { name: "Se connecter" })).toBeOnTheScreen();
});

test.each(["Collection", "Marché", "Scanner", "Progrès", "Profil"])(
  "the %s tab opens with no network",
  async (name) => {
    await startSignedInOffline();

    fireEvent.press(await screen.findByRole("tab", { name }));

    expect(await screen.findByRole("tab", { name, selected: true })).toBeOnTheScreen();
  },
);

test("no two screens share a deep link", () => {
  const paths = [...TAB_SCREENS, ...STACK_SCREENS].flatMap(({ path }) => path ?? []);

  expect(new Set(paths).size).toBe(paths.length);
});
