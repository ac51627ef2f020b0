import { type CatalogCache, createCatalogCache, MAX_VIEWED_GAME_COUNT } from "./catalogCache";

import { buildGame } from "@/test/builders/game";
import { createMemoryStorage } from "@/test/fakeSyncServer";

const SNES = { consoleId: "snes", name: "Super Nintendo" };

function createFixture() {
  const storage = createMemoryStorage();
  const getConsoleGames = jest.fn(async (_: string, cursor?: string) => ({
    items: [buildGame({ id: cursor ?? "first" })],
    nextCursor: cursor ? null : "second",
  }));
  let time = 0;
  const getNow = () => new Date(++time);
  return {
    storage,
    getConsoleGames,
    startApp: () => createCatalogCache({ storage, getConsoleGames, getNow }),
  };
}

function listGameIds(catalog: CatalogCache) {
  return catalog.listGames(catalog.store.getState().downloads).map((game) => game.id);
}

test("a downloaded console keeps all its pages across a restart", async () => {
  const { startApp } = createFixture();

  await startApp().downloadConsole(SNES);

  expect(listGameIds(startApp())).toEqual(["first", "second"]);
});

test("an interrupted update keeps the previous download", async () => {
  const { getConsoleGames, startApp } = createFixture();
  const catalog = startApp();
  await catalog.downloadConsole(SNES);
  getConsoleGames.mockResolvedValueOnce({ items: [], nextCursor: "second" });
  getConsoleGames.mockRejectedValueOnce(new Error("Offline"));

  await expect(catalog.downloadConsole(SNES)).rejects.toThrow();

  expect(listGameIds(catalog)).toEqual(["first", "second"]);
});

test("removing a console frees its storage", async () => {
  const { storage, startApp } = createFixture();
  const catalog = startApp();
  await catalog.downloadConsole(SNES);

  catalog.removeConsole("snes");

  expect([listGameIds(catalog), storage.getAllKeys()]).toEqual([[], []]);
});

test("the game viewed longest ago makes room for a new one", () => {
  const { startApp } = createFixture();
  const catalog = startApp();
  const ids = Array.from({ length: MAX_VIEWED_GAME_COUNT + 1 }, (_, index) => `game-${index}`);

  for (const id of ids) catalog.rememberGame(buildGame({ id }));

  expect(listGameIds(startApp())).toEqual(ids.slice(1).reverse());
});
