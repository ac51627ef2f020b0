import { screen } from "@testing-library/react-native";

import { XpHistoryScreen } from "./XpHistoryScreen";

import { buildSet } from "@/test/builders/progress";
import { renderScreen } from "@/test/render";

test("an entry names the set that earned it", async () => {
  const entry = { id: 1, cause: "set", amount: 100, gameSet: buildSet(), createdAt: "2027-01-04" };
  await renderScreen(XpHistoryScreen, {
    api: { "GET /progress/xp": { items: [entry], nextCursor: null } },
  });

  expect(await screen.findByText("Metroid · PAL")).toBeOnTheScreen();
  expect(screen.getByText("+100 XP")).toBeOnTheScreen();
});
