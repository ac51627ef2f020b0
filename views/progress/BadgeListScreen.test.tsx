import { screen } from "@testing-library/react-native";

import { BadgeListScreen } from "./BadgeListScreen";

import { buildProgress } from "@/test/builders/progress";
import { renderScreen } from "@/test/render";

const api = { "GET /progress": buildProgress() };

test("an earned badge shows its date", async () => {
  await renderScreen(BadgeListScreen, { api });

  expect(await screen.findByText("Obtenu le 4 janvier 2020")).toBeOnTheScreen();
});

test("a locked badge shows its progress", async () => {
  await renderScreen(BadgeListScreen, { api });

  expect(await screen.findByText("3 sur 10")).toBeOnTheScreen();
});
