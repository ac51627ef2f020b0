import { readData, type TestUser } from "../support";
import { findPalGame } from "../support/copies";
import { createSeriesOwner, findSet } from "../support/progress";
import { defineScreenshots } from "../support/screenshots";

async function getSetPath(user: TestUser, kind: "series" | "full_set") {
  const query = { kind, limit: 1 };
  const { items } = await readData(user.api.GET("/sets", { params: { query } }));
  return `sets/${items[0]!.id}`;
}

defineScreenshots("progress", [
  { name: "progress", path: "progress", empty: { user: "alex" } },
  { name: "badges", path: "badges", empty: { user: "alex" } },
  { name: "xp-history", path: "xp", empty: { user: "alex" } },
  { name: "set-list", path: "sets", empty: { user: "alex" } },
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
  { name: "sales", path: async (user) => `games/${(await findPalGame(user, "Ico")).id}/sales` },
  { name: "wishlist", path: "wishlist", empty: { user: "alex" } },
  {
    name: "wish-criteria",
    path: "wishlist",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByLabel(text.progress.wishlist.editGame.replace("{{title}}", "")).nth(1).click(),
  },
  {
    name: "celebration",
    user: async () => (await createSeriesOwner(3)).user,
    path: async (user) => `sets/${(await findSet(user, "completed")).id}`,
    states: ["data"],
    arrange: ({ page }) => page.clock.install(),
    async act({ page, text }) {
      await page.getByText(text.progress.celebrations.set).waitFor();
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    },
  },
]);
