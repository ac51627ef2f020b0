import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
} from "fast-check";

import { buildDefaultFields } from "./ownedCopies";

import { buildGame } from "@/test/builders/game";
import { createSyncFixture, type Fault } from "@/test/fakeSyncServer";

const game = buildGame();

const faults = array(constantFrom<Fault>(null, "timeout", "lostResponse", 401, 429, 500, 503, 422));
const action = oneof(
  { weight: 3, arbitrary: record({ kind: constant("add"), photoCount: nat(2) }) },
  { weight: 3, arbitrary: record({ kind: constant("sync"), faults }) },
  record({ kind: constant("restart") }),
  record({ kind: constant("crashDuringWrite") }),
  record({ kind: constantFrom("edit", "discard"), index: nat() }),
);

test("every add ends stored exactly once with its last edit, or visibly failed", async () => {
  const property = asyncProperty(array(action, { maxLength: 40, size: "max" }), async (actions) => {
    const { server, startApp } = createSyncFixture();
    const expectedNotes = new Map<string, string>();
    let sync = startApp();

    for (const [step, action] of actions.entries()) {
      const note = `step ${step}`;
      if (action.kind === "add") {
        const photos = Array.from({ length: action.photoCount }, (_, index) => ({
          file: { uri: `cache/${step}-${index}`, name: `${step}-${index}` },
        }));
        const [id] = await sync.addCopies([{ game, photos, fields: { note } }]);
        expectedNotes.set(id!, note);
      } else if (action.kind === "sync") {
        server.faults = [...action.faults];
        await sync.synchronize().catch(() => undefined);
        server.faults = [];
      } else if (action.kind === "restart") {
        sync = startApp();
      } else if (action.kind === "crashDuringWrite") {
        await server.runUntilCrash(sync.synchronize);
        sync = startApp();
      } else if (expectedNotes.size > 0) {
        const id = [...expectedNotes.keys()][action.index % expectedNotes.size]!;
        const fields = { ...buildDefaultFields(game), note };
        if (action.kind === "edit") {
          await sync.editCopy(id, { game, fields, photos: [] });
          expectedNotes.set(id, note);
        } else {
          await sync.deleteCopy(id);
          expectedNotes.delete(id);
        }
      }
    }
    await sync.synchronize();

    const shownCopies = startApp().store.getState().ownedCopies;
    expect(shownCopies).toHaveLength(expectedNotes.size);
    expect(new Map(shownCopies.map((copy) => [copy.id, copy.note]))).toEqual(expectedNotes);
    expect([...server.copies.keys()].filter((id) => !expectedNotes.has(id))).toEqual([]);
    for (const { id, note, queuedAdd } of shownCopies) {
      if (queuedAdd) expect(queuedAdd.failure?.status).toBe(422);
      else expect(server.copies.get(id)?.note).toBe(note);
    }
  });

  await assert(property, { seed: 3, numRuns: 300 });
});
