import type { Page } from "@playwright/test";

import { readData, type TestUser } from "../support";
import { findAcceptanceGame, findPalGame } from "../support/copies";
import { createSeriesOwner, findSet } from "../support/progress";
import { defineScreenshots } from "../support/screenshots";

async function getSetPath(user: TestUser, kind: "series" | "full_set") {
  const query = { kind, limit: 1 };
  const { items } = await readData(user.api.GET("/sets", { params: { query } }));
  return `sets/${items[0]!.id}`;
}

/** Keeps a celebration on screen. Pausing the whole clock would also stop axe. */
async function disableLongTimers(page: Page) {
  await page.addInitScript(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = ((handler: TimerHandler, delay = 0, ...parameters: unknown[]) =>
      delay >= 3000 ? 0 : startTimer(handler, delay, ...parameters)) as typeof setTimeout;
  });
}

defineScreenshots("progress", [
  { name: "progress", path: "progress", empty: { user: "alex" } },
  { name: "badges", path: "badges", empty: { user: "alex" } },
  { name: "xp-history", path: "xp", empty: { user: "alex" } },
  { name: "set-list", path: "sets", empty: { user: "alex" } },
  {
    name: "set-list-discover",
    path: "sets",
    states: ["data"],
    act: ({ page, text }) => page.getByText(text.progress.sets.statuses.not_started).click(),
  },
  {
    name: "set-list-no-results",
    path: "sets",
    states: ["data"],
    async act({ page, text }) {
      await page.getByPlaceholder(text.progress.sets.search).fill("Tetris 9");
      await page.getByText(text.common.noResults).waitFor();
    },
  },
  {
    name: "series-for-sale",
    path: (user) => getSetPath(user, "series"),
    states: ["empty"],
    act: ({ page, text }) => page.getByLabel(text.progress.setDetail.filters.for_sale).click(),
  },
  { name: "series", path: (user) => getSetPath(user, "series") },
  { name: "full-set", path: (user) => getSetPath(user, "full_set"), states: ["data"] },
  { name: "portfolio", path: "portfolio", empty: { user: "alex" } },
  {
    name: "portfolio-movers",
    path: "portfolio",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByText(text.progress.portfolio.mostValuable).scrollIntoViewIfNeeded(),
  },
  {
    name: "portfolio-duplicates",
    path: "portfolio",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByText(text.progress.portfolio.sell, { exact: true }).last().scrollIntoViewIfNeeded(),
  },
  {
    name: "sales",
    path: async (user) => `games/${(await findPalGame(user, "Ico")).id}/sales`,
    empty: { path: async (user) => `games/${(await findAcceptanceGame(user)).id}/sales` },
  },
  { name: "wishlist", path: "wishlist", empty: { user: "alex" } },
  {
    name: "wish-criteria",
    path: "wishlist",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByLabel(text.progress.wishlist.editGame.replace("{{title}}", "")).nth(3).click(),
  },
  {
    name: "celebration",
    user: async () => (await createSeriesOwner(3)).user,
    path: async (user) => `sets/${(await findSet(user, "completed")).id}`,
    states: ["data"],
    arrange: ({ page }) => disableLongTimers(page),
    act: ({ page, text }) => page.getByText(text.progress.celebrations.set).waitFor(),
  },
  {
    name: "portfolio-first-badge",
    user: async () => (await createSeriesOwner(1)).user,
    path: "portfolio",
    states: ["data"],
    arrange: ({ page }) => disableLongTimers(page),
    act: ({ page, text }) => page.getByText(text.progress.badges.goals.first_game).waitFor(),
  },
]);
