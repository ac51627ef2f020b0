// The adds that the server has not confirmed yet, in replay order, each under its own key.
import { createStore } from "zustand/vanilla";

import { readRecords, writeRecord } from "./storage";
import type { CopyPhoto, KeyValueStorage, QueuedAdd } from "./types";

import type { Files } from "@/device/types";

const KEY_PREFIX = "queue.";

export type AddQueue = ReturnType<typeof createAddQueue>;

export function createAddQueue(
  storage: KeyValueStorage,
  files: Pick<Files, "locatePersistedFile" | "deleteFile">,
) {
  const storedAdds = readRecords<QueuedAdd>(storage, KEY_PREFIX).map((add) => ({
    ...add,
    photos: add.photos.map((photo) =>
      photo.file ? { ...photo, file: files.locatePersistedFile(photo.file) } : photo,
    ),
  }));
  const store = createStore<{ adds: QueuedAdd[] }>(() => ({
    adds: storedAdds.sort((first, second) => first.sequence - second.sequence),
  }));

  function findAdd(id: string): QueuedAdd | undefined {
    return store.getState().adds.find((add) => add.id === id);
  }

  function findNextAdd(): QueuedAdd | undefined {
    return store.getState().adds.find((add) => !add.failure);
  }

  /** Notifies subscribers once. If the storage fills up midway, the stored adds stay queued. */
  function appendAdds(newAdds: Omit<QueuedAdd, "sequence">[]): void {
    const adds = [...store.getState().adds];
    try {
      for (const newAdd of newAdds) {
        const add = { ...newAdd, sequence: (adds.at(-1)?.sequence ?? 0) + 1 };
        writeRecord(storage, KEY_PREFIX + add.id, add);
        adds.push(add);
      }
    } finally {
      store.setState({ adds });
    }
  }

  /** Does nothing when the add has left the queue. */
  function updateAdd(id: string, changes: Partial<QueuedAdd>): void {
    const previousAdd = findAdd(id);
    if (!previousAdd) return;
    const updatedAdd = { ...previousAdd, ...changes };
    writeRecord(storage, KEY_PREFIX + id, updatedAdd);
    store.setState(({ adds }) => ({ adds: adds.map((add) => (add.id === id ? updatedAdd : add)) }));
    deleteDroppedFiles(previousAdd.photos, updatedAdd.photos);
  }

  function removeAdd(id: string): void {
    const photos = findAdd(id)?.photos ?? [];
    storage.remove(KEY_PREFIX + id);
    store.setState(({ adds }) => ({ adds: adds.filter((add) => add.id !== id) }));
    deleteDroppedFiles(photos, []);
  }

  function deleteDroppedFiles(previousPhotos: CopyPhoto[], keptPhotos: CopyPhoto[]): void {
    const keptUris = new Set(keptPhotos.map((photo) => photo.file?.uri));
    for (const { file } of previousPhotos) {
      if (file && !keptUris.has(file.uri)) void files.deleteFile(file);
    }
  }

  return { store, findAdd, findNextAdd, appendAdds, updateAdd, removeAdd };
}
