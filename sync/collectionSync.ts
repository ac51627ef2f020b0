// One account's collection: reads come from the cache, and adds go through the queue.
import { createStore } from "zustand/vanilla";

import { createAddQueue } from "./addQueue";
import { createCopyCache } from "./copyCache";
import { buildDefaultFields, createOwnershipLookup, listOwnedCopies } from "./ownedCopies";
import { pullCollection } from "./pull";
import { replayQueue } from "./replay";
import { dropOutdatedCache } from "./storage";
import type { CopyFields, CopyPhoto, Game, KeyValueStorage, SyncClient } from "./types";

import type { Files } from "@/device/types";

export interface SyncDependencies {
  client: SyncClient;
  storage: KeyValueStorage;
  files: Pick<Files, "persistFile" | "locatePersistedFile" | "deleteFile">;
  getNow(): Date;
  createId(): string;
}

export interface NewCopy {
  game: Game;
  /** Defaults to a complete copy in the game's region. The parts default from the condition. */
  fields?: Partial<CopyFields>;
  photos?: CopyPhoto[];
  /** A scanned barcode that the catalog lacks, to attach to the game. */
  barcode?: string;
}

export interface CopyEdit {
  game: Game;
  fields: CopyFields;
  photos: CopyPhoto[];
}

export type CollectionSync = ReturnType<typeof createCollectionSync>;

export function createCollectionSync(dependencies: SyncDependencies) {
  const { client, storage, files, getNow, createId } = dependencies;
  dropOutdatedCache(storage);
  const cache = createCopyCache(storage);
  const queue = createAddQueue(storage, files);

  function buildState() {
    const ownedCopies = listOwnedCopies(cache.store.getState().copies, queue.store.getState().adds);
    return { ownedCopies, getOwnership: createOwnershipLookup(ownedCopies) };
  }
  const store = createStore(buildState);
  queue.store.subscribe(() => store.setState(buildState()));
  cache.store.subscribe((state, previousState) => {
    if (state.copies !== previousState.copies) store.setState(buildState());
  });

  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | undefined;

  /** Sends the queue, then pulls the changes. The calls made during a run share the next one. */
  function synchronize(): Promise<void> {
    waitingRun ??= lastRun.then(async () => {
      waitingRun = undefined;
      do {
        await replayQueue({ client, queue, cache }).finally(() => pullCollection(client, cache));
      } while (queue.findNextAdd());
    });
    lastRun = waitingRun.catch(() => undefined);
    return waitingRun;
  }

  /** Copies new photos out of the system's cache directory; `storedPhotos` are already out. */
  function persistPhotos(photos: CopyPhoto[], storedPhotos: CopyPhoto[]): Promise<CopyPhoto[]> {
    return Promise.all(
      photos.map(async ({ url, file }) => {
        const storedPhoto = storedPhotos.find((photo) => file && photo.file?.uri === file.uri);
        if (storedPhoto) return storedPhoto;
        return url === undefined ? { file: await files.persistFile(file) } : { url };
      }),
    );
  }

  /** Queues the copies and returns their ids. */
  async function addCopies(newCopies: NewCopy[]): Promise<string[]> {
    const adds = await Promise.all(
      newCopies.map(async ({ game, fields, photos = [], barcode }) => ({
        id: createId(),
        createdAt: getNow().toISOString(),
        game,
        fields: { ...buildDefaultFields(game, fields?.condition), ...fields },
        photos: await persistPhotos(photos, []),
        barcode,
      })),
    );
    queue.appendAdds(adds);
    return adds.map((add) => add.id);
  }

  /** A queued copy changes on the device. Any other needs the server. */
  async function editCopy(id: string, edit: CopyEdit, withdrawListing = false): Promise<void> {
    const storedPhotos = queue.findAdd(id)?.photos;
    const photos = storedPhotos ? await persistPhotos(edit.photos, storedPhotos) : edit.photos;
    // Read again: the add may have been confirmed while the photos were being copied.
    const add = queue.findAdd(id);
    if (add) {
      queue.updateAdd(id, { ...edit, photos, needsUpdate: add.wasSent, failure: undefined });
      return;
    }
    const photoUrls = await Promise.all(
      photos.map((photo) => (photo.url === undefined ? client.uploadPhoto(photo.file) : photo.url)),
    );
    const body = { ...edit.fields, gameId: edit.game.id, photoUrls };
    cache.applyChanges([await client.updateCopy(id, body, withdrawListing)], []);
  }

  async function deleteCopy(id: string, withdrawListing = false): Promise<void> {
    const add = queue.findAdd(id);
    if (add?.wasSent) {
      queue.updateAdd(id, { needsDelete: true, failure: undefined });
    } else if (add) {
      queue.removeAdd(id);
    } else {
      await client.deleteCopy(id, withdrawListing);
      cache.applyChanges([], [id]);
    }
  }

  function retryAdd(id: string): void {
    queue.updateAdd(id, { failure: undefined });
  }

  /** Also deletes the photo files of the queued adds. */
  function discardQueue(): void {
    for (const add of queue.store.getState().adds) queue.removeAdd(add.id);
  }

  return {
    store,
    cacheStore: cache.store,
    synchronize,
    addCopies,
    editCopy,
    deleteCopy,
    retryAdd,
    discardQueue,
  };
}
