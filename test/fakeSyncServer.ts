// An in-memory server and device for the sync logic, with faults that a test injects per request.
import { buildCopy, buildSummary } from "./builders/copy";
import { buildGame } from "./builders/game";

import { ApiError } from "@/api/errors";
import type { LocalFile } from "@/device/types";
import { createCollectionSync } from "@/sync/collectionSync";
import type { Copy, KeyValueStorage, SyncClient } from "@/sync/types";

/** A status refuses the request; 422 refuses only an add or a photo. `lostResponse` applies it and then times out. */
export type Fault = number | "timeout" | "lostResponse" | null;

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStorage = {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
  return { ...storage, values };
}

export class FakeSyncServer {
  readonly copies = new Map<string, Copy>();
  /** The id of every insertion, in order. */
  readonly insertedIds: string[] = [];
  readonly requests: (keyof SyncClient)[] = [];
  /** Consumed by the writes, one each. */
  faults: Fault[] = [];
  pageSize = 500;
  /** Runs while a write is in flight. */
  onWrite?: () => Promise<unknown>;
  private onCrash?: () => void;
  private readonly changedIds: string[] = [];

  saveCopy(copy: Copy) {
    this.copies.set(copy.id, copy);
    this.changedIds.push(copy.id);
    return copy;
  }

  removeCopy(id: string) {
    this.getCopy(id);
    this.copies.delete(id);
    this.changedIds.push(id);
  }

  /** Runs `synchronize` until its first write is applied. That write is never answered. */
  async runUntilCrash(synchronize: () => Promise<void>) {
    await Promise.race([new Promise<void>((resolve) => (this.onCrash = resolve)), synchronize()]);
    this.onCrash = undefined;
  }

  private getCopy(id: string) {
    const copy = this.copies.get(id);
    if (!copy) throw new ApiError("copy_not_found", 404, `No copy ${id}`);
    return copy;
  }

  private async write<Result>(method: keyof SyncClient, apply: () => Result) {
    this.requests.push(method);
    const fault = this.faults.shift();
    const timeout = new ApiError("timeout", null, "No response");
    await this.onWrite?.();
    const isRefused = typeof fault === "number" && !(fault === 422 && method === "deleteCopy");
    if (isRefused) throw new ApiError(`status_${fault}`, fault, "Injected fault");
    if (fault === "timeout") throw timeout;
    const result = apply();
    if (fault === "lostResponse") throw timeout;
    if (this.onCrash) await new Promise(() => this.onCrash?.());
    return result;
  }

  readonly client: SyncClient = {
    getChanges: async (cursor = "0") => {
      this.requests.push("getChanges");
      const start = Number(cursor);
      if (start > this.changedIds.length) throw new ApiError("invalid_cursor", 422, "Unknown");
      const ids = this.changedIds.slice(start, start + this.pageSize);
      return {
        items: ids.flatMap((id) => this.copies.get(id) ?? []),
        removedIds: ids.filter((id) => !this.copies.has(id)),
        cursor: String(start + ids.length),
        hasMore: start + ids.length < this.changedIds.length,
      };
    },
    getSummary: async () => buildSummary({ copyCount: this.copies.size }),
    getSnapshots: async () => {
      this.requests.push("getSnapshots");
      return [];
    },
    uploadPhoto: (file) => this.write("uploadPhoto", () => `/media/${file.name}`),
    createCopy: ({ id = "", barcode: _, ...fields }) =>
      this.write("createCopy", () => {
        if (this.copies.has(id)) return this.getCopy(id);
        if (this.insertedIds.includes(id)) throw new ApiError("copy_removed", 409, "Removed");
        this.insertedIds.push(id);
        return this.saveCopy(buildCopy({ ...fields, id, game: buildGame({ id: fields.gameId }) }));
      }),
    updateCopy: (id, body) =>
      this.write("updateCopy", () => this.saveCopy(Object.assign({ ...this.getCopy(id) }, body))),
    deleteCopy: (id) => this.write("deleteCopy", () => this.removeCopy(id)),
  };
}

/** `startApp` starts the app, or restarts it: only the storage and the files carry over. */
export function createSyncFixture() {
  const server = new FakeSyncServer();
  const storage = createMemoryStorage();
  const persistedUris = new Set<string>();
  const files = {
    async persistFile({ name }: LocalFile) {
      persistedUris.add(`documents/${name}`);
      return { name, uri: `documents/${name}` };
    },
    locatePersistedFile: (file: LocalFile) => file,
    deleteFile: async ({ uri }: LocalFile) => void persistedUris.delete(uri),
  };
  let idCount = 0;
  const startApp = () =>
    createCollectionSync({
      client: server.client,
      storage,
      files,
      getNow: () => new Date("2027-01-04T10:00:00Z"),
      createId: () => `copy-${++idCount}`,
    });
  return { server, storage, files, persistedUris, startApp };
}
