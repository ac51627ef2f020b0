import { type CopyFilters, filterCopies, NO_FILTERS } from "./copyFilters";

import { createDuplicateCounter } from "@/sync/duplicates";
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
