import { array, assert, property, subarray } from "fast-check";

import { type CopySort, createCopySorter } from "./copySorts";

import type { Copy } from "@/sync/types";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";

test("titles sort without their accents and article, and numbers by value", () => {
  const titles = ["Écho", "Ico", "The Legend of Zelda", "Tekken 2", "Tekken 10"];
  const titledCopies = [...titles]
    .reverse()
    .map((title) => buildCopy({ game: buildGame({ title }) }));

  expect(createCopySorter("title")(titledCopies).map((copy) => copy.game.title)).toEqual(titles);
});

test.each<[CopySort, Copy["value"][]]>([
  ["highestValue", [900, 100, null]],
  ["lowestValue", [100, 900, null]],
])("the order %s puts a copy with no value last", (sort, expectedValues) => {
  const valuedCopies = [null, 100, 900].map((value) => buildCopy({ value }));

  expect(createCopySorter(sort)(valuedCopies).map((copy) => copy.value)).toEqual(expectedValues);
});

test("successive collections are each sorted, whatever was added or removed", () => {
  const values = [700, 100, 900, 300, 500, 200, 800];
  const copies = values.map((value) => buildCopy({ id: `copy-${value}`, value }));

  assert(
    property(array(subarray(copies)), (collections) => {
      const sortCopies = createCopySorter("lowestValue");
      for (const collection of collections) {
        const expectedValues = collection.map((copy) => copy.value).sort();
        expect(sortCopies(collection).map((copy) => copy.value)).toEqual(expectedValues);
      }
    }),
    { seed: 1 },
  );
});

test("an import of thousands of copies is sorted with the previous ones", () => {
  const values = Array.from({ length: 2000 }, (_, index) => index);
  const copies = values.map((value) => buildCopy({ id: `copy-${value}`, value })).reverse();
  const sortCopies = createCopySorter("lowestValue");
  sortCopies(copies.slice(0, 10));

  expect(sortCopies(copies).map((copy) => copy.value)).toEqual(values);
});
