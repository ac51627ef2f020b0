import { fireEvent, screen } from "@testing-library/react-native";

import { ProgressScreen } from "./ProgressScreen";

import { buildProgress } from "@/test/builders/progress";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const api = { "GET /progress": buildProgress() };

test("the level card shows the XP that remains", async () => {
  await renderScreen(ProgressScreen, { api });

  expect(await screen.findByText("130 XP · encore 270 avant le niveau 3")).toBeOnTheScreen();
});

test("a set card opens its set", async () => {
  const { navigations } = await renderScreen(ProgressScreen, { api });

  fireEvent.press(await screen.findByText("Metroid · PAL"));

  expect(navigations).toEqual([{ name: "SetDetail", params: { setId: "set-1" } }]);
});

test("without a started set it leads to the sets to discover", async () => {
  const { navigations } = await renderScreen(ProgressScreen, {
    api: { "GET /progress": buildProgress({ sets: [] }) },
  });

  fireEvent.press(await screen.findByText("Parcourir les sets"));

  expect(navigations).toEqual([{ name: "SetList", params: { status: "not_started" } }]);
});

test("a failed load can be retried", async () => {
  await renderScreen(ProgressScreen, {
    api: { "GET /progress": replyWithError(500, "server_error") },
  });
  const retryButton = await screen.findByText("Réessayer");

  fakeApi.reply(api);
  fireEvent.press(retryButton);

  expect(await screen.findByText("Niveau 2")).toBeOnTheScreen();
});

test("the wishlist stays reachable offline", async () => {
  const { navigations } = await renderScreen(ProgressScreen, { isOnline: false });

  fireEvent.press(screen.getByText("Mes envies"));

  expect(navigations).toEqual([{ name: "Wishlist" }]);
});
