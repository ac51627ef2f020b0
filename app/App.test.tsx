import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useLocales, type Locale } from "expo-localization";
import { Linking } from "react-native";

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

const LINKED_SCREENS = [...TAB_SCREENS, ...STACK_SCREENS].filter(({ path }) => path);
const SAMPLE_PARAMS = { ":group": "matched", ":targetType": "listing" };

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(useLocales).mockReturnValue([{ languageCode: "fr" } as Locale]);
  onlineManager.setOnline(false);
});

function startSignedOut() {
  render(<App device={createFakeDevice()} apiUrl={API_URL} />);
}

async function startSignedIn() {
  const device = createFakeDevice();
  await restoreSession(device.tokenStorage);
  await startSession(TOKENS, buildProfile());
  render(<App device={device} apiUrl={API_URL} />);
}

/** Delivers `url` as the system does to an app that is already running. */
function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url }));
}

const findSelectedTab = (name: string) => screen.findByRole("tab", { name, selected: true });

test("a first start shows the sign-in screen", async () => {
  startSignedOut();

  expect(await screen.findByRole("button", { name: "Se connecter" })).toBeOnTheScreen();
});

test.each(["Collection", "Marché", "Scanner", "Progrès", "Profil"])(
  "the %s tab opens with no network",
  async (name) => {
    await startSignedIn();

    fireEvent.press(await screen.findByRole("tab", { name }));

    expect(await findSelectedTab(name)).toBeOnTheScreen();
  },
);

test("no two screens share a deep link", () => {
  const paths = LINKED_SCREENS.map(({ path }) => path);

  expect(new Set(paths).size).toBe(paths.length);
});

test.each(LINKED_SCREENS)("a link starts the app on $name", async (screenDefinition) => {
  const { path, requiresQuery, access, component } = screenDefinition;
  const query = requiresQuery ? "?gameId=sample-id" : "";
  const filledPath = path!.replace(/:\w+/g, (name) => SAMPLE_PARAMS[name] ?? "sample-id");
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`vitrine://${filledPath}${query}`);

  await (access === "signedOut" ? startSignedOut() : startSignedIn());

  await waitFor(() => expect(screen.UNSAFE_getByType(component)).toBeDefined());
});

test("a link that lacks its screen's parameters is ignored", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue("vitrine://copy-form");

  await startSignedIn();

  expect(await findSelectedTab("Collection")).toBeOnTheScreen();
});

test("a link that the system is slow to deliver is still followed", async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 500, "vitrine://progress")),
    );

  await startSignedIn();

  expect(await findSelectedTab("Progrès")).toBeOnTheScreen();
});

test("a shared web link opens its screen in the running app", async () => {
  await startSignedIn();
  await findSelectedTab("Collection");

  await openLink(`${API_URL}/shared/market`);

  expect(await findSelectedTab("Marché")).toBeOnTheScreen();
});

test("a link received while signed out is followed after signing in", async () => {
  startSignedOut();
  await screen.findByRole("button", { name: "Se connecter" });
  await openLink("vitrine://progress");

  await act(() => startSession(TOKENS, buildProfile()));

  expect(await findSelectedTab("Progrès")).toBeOnTheScreen();
});

test.each(["payment-return", "oidc-return?code=secret"])(
  "the return from a browser session, %s, stays on the current screen",
  async (path) => {
    await startSignedIn();
    fireEvent.press(await screen.findByRole("tab", { name: "Marché" }));

    await openLink(`vitrine://${path}`);

    expect(await findSelectedTab("Marché")).toBeOnTheScreen();
  },
);

test("the app follows a change of the phone's language", async () => {
  const device = createFakeDevice();
  render(<App device={device} apiUrl={API_URL} />);
  await screen.findByRole("button", { name: "Se connecter" });

  jest.mocked(useLocales).mockReturnValue([{ languageCode: "en" } as Locale]);
  screen.rerender(<App device={device} apiUrl={API_URL} />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
