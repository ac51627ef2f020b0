import { act, screen, waitFor } from "@testing-library/react-native";

import { ProgressRuntime } from "./ProgressRuntime";

import { invalidateRoutes } from "@/stores/queryClient";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const SEEN_ROUTE = "POST /progress/celebrations/seen";
const LEVEL_CELEBRATION = { id: 7, kind: "level", level: 3, badgeCode: null, gameSet: null };

async function showCelebration() {
  await renderScreen(ProgressRuntime, {
    api: { "GET /progress/celebrations": { items: [LEVEL_CELEBRATION] }, [SEEN_ROUTE]: null },
  });
  await screen.findByText("Niveau 3 atteint !");
}

afterEach(() => jest.useRealTimers());

test("a celebration is reported as seen when it appears", async () => {
  await showCelebration();

  await waitFor(() => expect(fakeApi.getRequests(SEEN_ROUTE)[0]?.body).toEqual({ ids: [7] }));
});

test("a celebration leaves by itself and stays away when the server sends it again", async () => {
  jest.useFakeTimers();
  await showCelebration();

  await act(() => jest.advanceTimersByTimeAsync(5000));
  await act(() => invalidateRoutes("/progress"));

  expect(screen.queryByText("Niveau 3 atteint !")).toBeNull();
});
