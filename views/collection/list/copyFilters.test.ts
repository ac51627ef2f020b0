import {
  type CopyFilters,
  type CopySort,
  createDuplicateCounter,
  filterCopies,
  NO_FILTERS,
  sortCopies,
} from "./copyFilters";

import type { Copy } from "@/sync/types";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";

const sonic = buildGame({ id: "sonic", consoleId: "megadrive", searchKeys: ["sonic"] });
const copies = [
  buildCopy({ id: "complete" }),
  buildCopy({ id: "no manual", hasManual: false, note: "Étagère du salon" }),
  buildCopy({ id: "japanese", region: "JAP" }),
  buildCopy({ id: "loose", game: sonic, condition: "loose", hasBox: false, hasManual: false }),
];

test.each<[Partial<CopyFilters>, string[]]>([
  [{ consoleId: "megadrive" }, ["loose"]],
  [{ region: "JAP" }, ["japanese"]],
  [{ condition: "loose" }, ["loose"]],
  [{ completion: "complete" }, ["complete", "japanese"]],
  [{ completion: "manual" }, ["no manual", "loose"]],
  [{ text: "son" }, ["loose"]],
  [{ text: "etagere" }, ["no manual"]],
  [{ isDuplicatesOnly: true }, ["complete", "no manual"]],
  [{ isDuplicatesOnly: true, completion: "manual" }, ["no manual"]],
])("the filters %j keep %j", (filters, expectedIds) => {
  const matches = filterCopies(
    copies,
    { ...NO_FILTERS, ...filters },
    createDuplicateCounter(copies),
  );

  expect(matches.map((copy) => copy.id)).toEqual(expectedIds);
});

test("titles sort without their accents and article, and numbers by value", () => {
  const titles = ["Écho", "Ico", "The Legend of Zelda", "Tekken 2", "Tekken 10"];
  const titledCopies = [...titles]
    .reverse()
    .map((title) => buildCopy({ game: buildGame({ title }) }));

  expect(sortCopies(titledCopies, "title").map((copy) => copy.game.title)).toEqual(titles);
});

test.each<[CopySort, Copy["value"][]]>([
  ["highestValue", [900, 100, null]],
  ["lowestValue", [100, 900, null]],
])("the order %s puts a copy with no value last", (sort, expectedValues) => {
  const valuedCopies = [null, 100, 900].map((value) => buildCopy({ value }));

  expect(sortCopies(valuedCopies, sort).map((copy) => copy.value)).toEqual(expectedValues);
});
