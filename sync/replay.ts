// Sends the queued adds in order, one request at a time.
import type { AddQueue } from "./addQueue";
import type { CopyCache } from "./copyCache";
import type { QueuedAdd, SyncClient } from "./types";

import { ApiError, hasErrorCode } from "@/api/errors";
import type { LocalFile } from "@/device/types";

const RETRIED_STATUSES = [401, 408, 429];

export interface ReplayContext {
  client: SyncClient;
  queue: AddQueue;
  cache: CopyCache;
}

function isTransient(error: ApiError): boolean {
  return error.status === null || error.status >= 500 || RETRIED_STATUSES.includes(error.status);
}

/** Rejects at the first transient failure, which keeps the order. A refused add is passed over. */
export async function replayQueue(context: ReplayContext): Promise<void> {
  const { queue } = context;
  // The user can edit or discard an add during a request, so each step reads the queue again.
  for (let add = queue.findNextAdd(); add; add = queue.findNextAdd()) {
    try {
      await runNextStep(context, add);
    } catch (error) {
      if (!(error instanceof ApiError) || isTransient(error)) throw error;
      recordRefusal(queue, add, error);
    }
  }
}

function runNextStep(context: ReplayContext, add: QueuedAdd): Promise<void> {
  if (add.needsDelete) return sendDelete(context, add);
  const localFile = add.photos.find((photo) => !photo.url)?.file;
  if (localFile) return sendPhoto(context, add, localFile);
  if (add.wasSent) return sendCopy(context, add);
  // Stored before the request leaves, since the app can be killed before the response arrives.
  context.queue.updateAdd(add.id, { wasSent: true });
  return Promise.resolve();
}

function recordRefusal(queue: AddQueue, add: QueuedAdd, error: ApiError): void {
  if (add.needsDelete || hasErrorCode(error, "copy_removed")) {
    queue.removeAdd(add.id);
  } else if (queue.findAdd(add.id) === add) {
    queue.updateAdd(add.id, { failure: { code: error.code, status: error.status } });
  }
}

async function sendDelete({ client, queue, cache }: ReplayContext, add: QueuedAdd): Promise<void> {
  await client.deleteCopy(add.id, false);
  cache.applyChanges([], [add.id]);
  queue.removeAdd(add.id);
}

async function sendPhoto(
  { client, queue }: ReplayContext,
  add: QueuedAdd,
  file: LocalFile,
): Promise<void> {
  const url = await client.uploadPhoto(file);
  const photos = queue.findAdd(add.id)?.photos ?? [];
  queue.updateAdd(add.id, {
    photos: photos.map((photo) => (photo.file?.uri === file.uri ? { file, url } : photo)),
  });
}

async function sendCopy({ client, queue, cache }: ReplayContext, add: QueuedAdd): Promise<void> {
  const photoUrls = add.photos.flatMap((photo) => photo.url ?? []);
  const body = { ...add.fields, gameId: add.game.id, photoUrls };
  const createdCopy = await client.createCopy({ ...body, id: add.id, barcode: add.barcode });
  const copy = add.needsUpdate ? await client.updateCopy(add.id, body, false) : createdCopy;
  cache.applyChanges([copy], []);
  if (queue.findAdd(add.id) === add) queue.removeAdd(add.id);
}
