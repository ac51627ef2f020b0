import { findGamesByBarcode, searchGames } from "./gameSearch";

import { buildGame } from "@/test/builders/game";

const metroid = buildGame();
const pokemon = buildGame({
  id: "pokemon",
  consoleId: "gb",
  console: "Game Boy",
  consoleShortName: "GB",
  barcodes: ["00045496730734"],
  searchKeys: ["pokemon", "rouge"],
});
const abe = buildGame({ id: "abe", region: "JAP", searchKeys: ["l", "odyssee", "d", "abe"] });
const games = [metroid, pokemon, abe];

test.each([
  ["ROUGE poké", pokemon],
  ["Pokémon Version Rouge", pokemon],
  ["pokemon gameboy", pokemon],
  ["metroid snes", metroid],
  ["L’Odyssée d'Abe", abe],
])("the query %s finds its game", (query, expectedGame) => {
  expect(searchGames(games, query)).toEqual([expectedGame]);
});

test("every word of the query has to match", () => {
  expect(searchGames(games, "metroid rouge")).toEqual([]);
});

test("filters narrow the search to a console and a region", () => {
  expect(searchGames(games, "", { consoleId: "snes", region: "PAL" })).toEqual([metroid]);
});

test("a game that is both owned and downloaded is listed once", () => {
  expect(searchGames([metroid, metroid], "metroid")).toEqual([metroid]);
});

test.each(["045496730734", "0045496730734"])("the barcode %s finds the same box", (barcode) => {
  expect(findGamesByBarcode(games, barcode)).toEqual([pokemon]);
});
