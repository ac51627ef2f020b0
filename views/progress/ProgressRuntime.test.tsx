import { act, screen } from "@testing-library/react-native";

import { ProgressRuntime } from "./ProgressRuntime";

import { invalidateRoutes } from "@/stores/queryClient";
import { hideToast, showToast } from "@/stores/toast";
import { buildSet } from "@/test/builders/progress";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const SEEN_ROUTE = "POST /progress/celebrations/seen";
const LEVEL_TITLE = /Niveau 3 atteint/;
const NO_SUBJECT = { level: null, badgeCode: null, gameSet: null };
const BADGE = { ...NO_SUBJECT, id: 6, kind: "badge", badgeCode: "first_game" };
const LEVEL = { ...NO_SUBJECT, id: 7, kind: "level", level: 3 };
const SET = { ...NO_SUBJECT, id: 8, kind: "set", gameSet: buildSet() };

function renderCelebrations(...items: object[]) {
  return renderScreen(ProgressRuntime, {
    api: { "GET /progress/celebrations": { items }, [SEEN_ROUTE]: null },
  });
}

function advanceOneBanner() {
  return act(() => jest.advanceTimersByTimeAsync(3100));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a celebration is reported as seen once it has been shown", async () => {
  await renderCelebrations(LEVEL);
  await screen.findByText(LEVEL_TITLE);

  await advanceOneBanner();

  expect(fakeApi.getRequests(SEEN_ROUTE).map(({ body }) => body)).toEqual([{ ids: [7] }]);
});

test("a celebration is not shown again when the server still lists it", async () => {
  await renderCelebrations(LEVEL);
  await screen.findByText(LEVEL_TITLE);

  await advanceOneBanner();
  await act(() => invalidateRoutes("/progress"));

  expect(screen.queryByText(LEVEL_TITLE)).toBeNull();
});

test("a badge follows the level that was earned with it", async () => {
  await renderCelebrations(BADGE, LEVEL);
  await screen.findByText(LEVEL_TITLE);
  expect(screen.queryByText(/1er jeu/)).toBeNull();

  await advanceOneBanner();

  expect(screen.getByText(/1er jeu/)).toBeOnTheScreen();
});

test("more than three celebrations share the banner of the most important one", async () => {
  await renderCelebrations({ ...BADGE, id: 5, badgeCode: "games_10" }, BADGE, LEVEL, SET);

  expect(await screen.findByText(/Set terminé/)).toBeOnTheScreen();
  expect(screen.getByText("Et 3 autres récompenses")).toBeOnTheScreen();
});

test("a celebration waits for the toast to close", async () => {
  await renderCelebrations(LEVEL);
  await screen.findByText(LEVEL_TITLE);

  act(() => showToast("Échec", { tone: "error" }));
  await advanceOneBanner();
  expect(screen.queryByText(LEVEL_TITLE)).toBeNull();
  act(hideToast);

  expect(screen.getByText(LEVEL_TITLE)).toBeOnTheScreen();
});
