import { focusManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { MarketRuntime } from "./MarketRuntime";

import { installFakeSocket, type FakeSocket } from "@/test/fakeSocket";
import { renderScreen } from "@/test/render";

let sockets: FakeSocket[];

beforeEach(() => {
  sockets = installFakeSocket();
});

afterEach(() => act(() => focusManager.setFocused(undefined)));

test("closes the socket in the background", async () => {
  await renderScreen(MarketRuntime);

  act(() => focusManager.setFocused(false));

  expect(sockets[0]?.close).toHaveBeenCalled();
});

test("opens a new socket on returning to the foreground", async () => {
  await renderScreen(MarketRuntime);
  act(() => focusManager.setFocused(false));

  act(() => focusManager.setFocused(true));

  expect(sockets).toHaveLength(2);
});
