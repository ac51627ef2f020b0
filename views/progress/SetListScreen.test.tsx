import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SetListScreen } from "./SetListScreen";

import { buildSet } from "@/test/builders/progress";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

test("a full set is named after its console and region", async () => {
  const fullSet = buildSet({ kind: "full_set", name: "Nintendo 64" });
  await renderScreen(SetListScreen, {
    api: { "GET /sets": { items: [fullSet], nextCursor: null } },
  });

  expect(await screen.findByText("Nintendo 64 · full set PAL")).toBeOnTheScreen();
});

test("an empty list switches to the sets to discover", async () => {
  await renderScreen(SetListScreen, { api: { "GET /sets": { items: [], nextCursor: null } } });

  fireEvent.press(await screen.findByText("Parcourir les sets"));

  await waitFor(() =>
    expect(fakeApi.getRequests("GET /sets").at(-1)?.query.status).toBe("not_started"),
  );
});
