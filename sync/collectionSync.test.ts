import type { CollectionSync } from "./collectionSync";
import { buildDefaultFields } from "./ownedCopies";
import { FORMAT_VERSION_KEY } from "./storage";

import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { createSyncFixture } from "@/test/fakeSyncServer";

const game = buildGame();
const PHOTO = { file: { uri: "cache/box.jpg", name: "box.jpg" } };
const NOTE_EDIT = { game, fields: { ...buildDefaultFields(game), note: "Cadeau" }, photos: [] };

const listCopies = (sync: CollectionSync) => sync.store.getState().ownedCopies;
const trySync = (sync: CollectionSync) => sync.synchronize().catch(() => undefined);

describe("the queue", () => {
  test("shows an add at once, valued from its game's prices", async () => {
    const sync = createSyncFixture().startApp();

    await sync.addCopies([{ game, fields: { hasManual: false } }]);

    expect(listCopies(sync)).toMatchObject([{ value: 3500, queuedAdd: { id: "copy-1" } }]);
  });

  test("replays in order after a restart", async () => {
    const { server, startApp } = createSyncFixture();
    const ids = await startApp().addCopies(Array.from({ length: 12 }, () => ({ game })));

    await startApp().synchronize();

    expect(server.insertedIds).toEqual(ids);
  });

  test("finds its photos after the app's directory has moved", async () => {
    const { files, startApp } = createSyncFixture();
    await startApp().addCopies([{ game, photos: [PHOTO] }]);
    files.locatePersistedFile = ({ name }) => ({ name, uri: `moved/${name}` });

    expect(listCopies(startApp())).toMatchObject([{ photoUrls: ["moved/box.jpg"] }]);
  });

  test("updates the list once for a batch of adds", async () => {
    const sync = createSyncFixture().startApp();
    const listener = jest.fn();
    sync.store.subscribe(listener);

    await sync.addCopies([{ game }, { game }, { game }]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([401, 408, 429, 503, "timeout"] as const)("keeps its order on %s", async (fault) => {
    const { server, startApp } = createSyncFixture();
    const sync = startApp();
    const ids = await sync.addCopies([{ game }, { game }]);
    server.faults = [fault];

    await expect(sync.synchronize()).rejects.toThrow();
    await sync.synchronize();

    expect(server.insertedIds).toEqual(ids);
  });

  test("marks a refused add as failed and sends those behind it", async () => {
    const { server, startApp } = createSyncFixture();
    const sync = startApp();
    await sync.addCopies([{ game }, { game }]);
    server.faults = [422];

    await sync.synchronize();

    expect(server.insertedIds).toEqual(["copy-2"]);
    expect(listCopies(sync)[0]?.queuedAdd?.failure).toEqual({ code: "status_422", status: 422 });
  });

  test("sends a failed add again once the user retries it", async () => {
    const { server, startApp } = createSyncFixture();
    const sync = startApp();
    await sync.addCopies([{ game }]);
    server.faults = [422];
    await sync.synchronize();

    sync.retryAdd("copy-1");
    await sync.synchronize();

    expect(server.insertedIds).toEqual(["copy-1"]);
  });

  test("discards an unsent add without any request", async () => {
    const { server, startApp } = createSyncFixture();
    const sync = startApp();
    await sync.addCopies([{ game }]);

    await sync.deleteCopy("copy-1");

    expect([listCopies(startApp()), server.requests]).toEqual([[], []]);
  });

  test("applies an edit made while the add is in flight", async () => {
    const { server, startApp } = createSyncFixture();
    const sync = startApp();
    await sync.addCopies([{ game }]);
    server.onWrite = () => {
      server.onWrite = undefined;
      return sync.editCopy("copy-1", NOTE_EDIT);
    };

    await sync.synchronize();

    expect(server.copies.get("copy-1")?.note).toBe("Cadeau");
  });

  test("uploads a photo once, though its add is sent twice", async () => {
    const { server, startApp } = createSyncFixture();
    await startApp().addCopies([{ game, photos: [PHOTO] }]);
    server.faults = [null, "timeout"];

    await trySync(startApp());
    await startApp().synchronize();

    expect(server.requests.filter((request) => request === "uploadPhoto")).toHaveLength(1);
    expect(server.copies.get("copy-1")?.photoUrls).toEqual(["/media/box.jpg"]);
  });

  test("keeps a photo out of the cache directory until its add is confirmed", async () => {
    const { persistedUris, startApp } = createSyncFixture();
    const sync = startApp();

    await sync.addCopies([{ game, photos: [PHOTO] }]);
    expect([...persistedUris]).toEqual(["documents/box.jpg"]);

    await sync.synchronize();
    expect([...persistedUris]).toEqual([]);
  });

  test("leaves no photo on the device once it is discarded", async () => {
    const { persistedUris, startApp } = createSyncFixture();
    const sync = startApp();
    await sync.addCopies([{ game, photos: [PHOTO] }]);

    sync.discardQueue();

    expect([...persistedUris]).toEqual([]);
  });
});

describe("after a lost response", () => {
  async function loseResponse() {
    const { server, startApp } = createSyncFixture();
    const sync = startApp();
    await sync.addCopies([{ game }]);
    server.faults = ["lostResponse"];
    await trySync(sync);
    return { server, sync: startApp() };
  }

  test("the copy shows once", async () => {
    const { sync } = await loseResponse();

    expect(listCopies(sync)).toHaveLength(1);
  });

  test("an edit reaches the copy that the server stored", async () => {
    const { server, sync } = await loseResponse();

    await sync.editCopy("copy-1", NOTE_EDIT);
    await sync.synchronize();

    expect([...server.copies.values()]).toMatchObject([{ note: "Cadeau" }]);
  });

  test("a discard deletes the copy that the server stored", async () => {
    const { server, sync } = await loseResponse();

    await sync.deleteCopy("copy-1");
    await sync.synchronize();

    expect([server.copies.size, listCopies(sync)]).toEqual([0, []]);
  });

  test("a copy deleted from another device leaves the queue", async () => {
    const { server, sync } = await loseResponse();

    server.removeCopy("copy-1");
    await sync.synchronize();

    expect(listCopies(sync)).toEqual([]);
  });
});

describe("the cache", () => {
  async function syncCopies(copyCount: number) {
    const fixture = createSyncFixture();
    fixture.server.pageSize = 2;
    const copies = Array.from({ length: copyCount }, () => fixture.server.saveCopy(buildCopy()));
    const sync = fixture.startApp();
    await sync.synchronize();
    fixture.server.requests.length = 0;
    return { ...fixture, copies, sync };
  }

  test("restores every page of the collection with no request", async () => {
    const { server, copies, startApp } = await syncCopies(5);

    expect([listCopies(startApp()), server.requests]).toEqual([copies, []]);
  });

  test("keeps the pages that an interrupted sync received", async () => {
    const { server, sync, startApp } = await syncCopies(10);
    for (let index = 0; index < 5; index++) server.saveCopy(buildCopy());
    const { getChanges } = server.client;
    const offlineError = new Error("Offline");
    jest
      .spyOn(server.client, "getChanges")
      .mockImplementationOnce(getChanges)
      .mockRejectedValueOnce(offlineError);

    await trySync(sync);

    expect(listCopies(startApp())).toHaveLength(12);
  });

  test("writes only the added copy", async () => {
    const { storage, sync } = await syncCopies(5);
    const write = jest.spyOn(storage, "set");

    await sync.addCopies([{ game }]);
    await sync.synchronize();

    const copyKeys = write.mock.calls.map(([key]) => key).filter((key) => key.includes(".copy."));
    expect(new Set(copyKeys)).toEqual(new Set(["cache.collection.copy.copy-1"]));
  });

  test("does not fetch the snapshots again while the summary is the same", async () => {
    const { server, sync } = await syncCopies(1);

    await sync.synchronize();

    expect(server.requests).toEqual(["getChanges"]);
  });

  test("has the valuation before its first copies", async () => {
    const { server, startApp } = createSyncFixture();

    await startApp().synchronize();

    expect(server.requests).toEqual(["getSnapshots", "getChanges"]);
  });

  test("receives its first copies though the summary fails", async () => {
    const { server, startApp } = createSyncFixture();
    const copy = server.saveCopy(buildCopy());
    jest.spyOn(server.client, "getSummary").mockRejectedValue(new Error("Unavailable"));
    const sync = startApp();

    await trySync(sync);

    expect(listCopies(sync)).toEqual([copy]);
  });

  test("is pulled once more for all the calls made during a sync", async () => {
    const { server, sync } = await syncCopies(1);
    await sync.addCopies([{ game }]);
    const laterRuns: Promise<void>[] = [];
    server.onWrite = async () => laterRuns.push(sync.synchronize(), sync.synchronize());

    await sync.synchronize();
    await Promise.all(laterRuns);

    expect(server.requests.filter((request) => request === "getChanges")).toHaveLength(2);
  });

  test("keeps a synced copy as it was when its edit fails", async () => {
    const { server, copies, sync } = await syncCopies(1);
    server.faults = ["timeout"];

    await expect(sync.editCopy(copies[0]!.id, NOTE_EDIT)).rejects.toThrow();

    expect(listCopies(sync)).toEqual(copies);
  });

  test("is dropped by a format change, which keeps the queue", async () => {
    const { storage, sync, startApp } = await syncCopies(3);
    await sync.addCopies([{ game }]);

    storage.set(FORMAT_VERSION_KEY, "0");

    expect(listCopies(startApp()).map((copy) => copy.id)).toEqual(["copy-1"]);
  });

  test("starts over when the server refuses its cursor", async () => {
    const { storage, copies, startApp } = await syncCopies(1);
    storage.set("cache.collection.progress", JSON.stringify({ cursor: "99", isComplete: true }));
    storage.set("cache.collection.copy.stale", JSON.stringify(buildCopy({ id: "stale" })));
    const sync = startApp();

    await sync.synchronize();

    expect(listCopies(sync)).toEqual(copies);
  });

  test("continues in memory and frees its space when the storage is full", async () => {
    const { server, storage, sync } = await syncCopies(2);
    server.saveCopy(buildCopy());
    jest.spyOn(storage, "set").mockImplementation(() => {
      throw new Error("No space left");
    });

    await sync.synchronize();

    expect([listCopies(sync).length, storage.getAllKeys()]).toEqual([3, [FORMAT_VERSION_KEY]]);
  });
});
