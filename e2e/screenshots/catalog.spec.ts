import { createUser, readData, type AppDriver, type TestUser } from "../support";
import { defineScreenshots } from "../support/screenshots";

async function findGamePath(user: TestUser, q: string) {
  const { items } = await readData(user.api.GET("/games", { params: { query: { q } } }));
  return `games/${items[0]?.id}`;
}

async function createGamePath(user: TestUser) {
  const title = "Les Visiteurs : La Relique de sainte Rolande, édition spéciale du salon";
  const game = await readData(
    user.api.POST("/games", { body: { title, consoleId: "ps1", region: "PAL" } }),
  );
  return `games/${game.id}`;
}

async function syncCollection(app: AppDriver) {
  await app.open("search?query=super metroid pal");
  await app.page.getByText("×1").first().waitFor();
}

const findOwnedGamePath = (user: TestUser) => findGamePath(user, "super metroid pal");

defineScreenshots("catalog", [
  { name: "search", path: "search?query=zelda", empty: { path: "search?query=zorglub" } },
  {
    name: "search-cached",
    path: "search?query=zelda",
    arrange: syncCollection,
    states: ["offline"],
  },
  { name: "game-cached", path: findOwnedGamePath, arrange: syncCollection, states: ["offline"] },
  { name: "search-start", path: "search", states: ["data"] },
  {
    name: "search-barcode",
    path: "search?barcode=2900000000018&query=castelvania",
    states: ["data"],
  },
  {
    name: "search-consoles",
    path: "search",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.catalog.fields.console }).click(),
  },
  { name: "game", path: findOwnedGamePath, empty: { user: createUser, path: createGamePath } },
  {
    name: "game-sections",
    path: findOwnedGamePath,
    states: ["data"],
    async act({ page, text }) {
      await page.getByText(text.progress.sets.gameSection, { exact: true }).waitFor();
      await page.getByText(text.catalog.game.otherReleases).hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  {
    name: "game-barcode",
    user: "alex",
    path: async (user) => `${await findGamePath(user, "ico ps2")}?barcode=2900000000018`,
    states: ["data"],
  },
  {
    name: "create",
    path: "new-game?title=Rayman&barcode=2900000000018",
    states: ["data", "offline"],
  },
  {
    name: "create-invalid",
    path: "new-game",
    states: ["data"],
    act: ({ page, text }) => page.getByRole("button", { name: text.catalog.create.submit }).click(),
  },
]);
