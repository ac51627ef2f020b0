import { buildDefaultFields, createOwnershipLookup, previewValue } from "./ownedCopies";
import type { CopyFields } from "./types";

import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";

const game = buildGame();

test.each<[Partial<CopyFields>, number | null]>([
  [{}, 4500],
  [{ hasManual: false }, 3500],
  [{ hasBox: false }, 2000],
  [{ hasMedia: false }, null],
  [{ condition: "loose" }, 2000],
  [{ condition: "new" }, 9000],
  [{ ownEstimate: 100 }, 4500],
  [{ ownEstimate: 100, hasMedia: false }, 100],
  [{ ownEstimate: 100, edition: "Collector" }, 100],
])("a pending copy with %j is worth %s", (fields, expectedValue) => {
  expect(previewValue(game, { ...buildDefaultFields(game), ...fields }).value).toBe(expectedValue);
});

test("a copy without its cartridge does not count as owned", () => {
  const getOwnership = createOwnershipLookup([buildCopy(), buildCopy({ hasMedia: false })]);

  expect(getOwnership(game).ownedCount).toBe(1);
});

test("a copy of another release is reported by its region", () => {
  const japaneseCopy = buildCopy({ game: buildGame({ id: "game-2", region: "JAP" }) });

  const ownership = createOwnershipLookup([japaneseCopy])(game);

  expect(ownership).toEqual({ copies: [], ownedCount: 0, otherRegions: ["JAP"] });
});
