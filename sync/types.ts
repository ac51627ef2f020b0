// The data that offline sync handles, and what it needs from the app.
import type { Schemas } from "@/api/types";
import type { LocalFile } from "@/device/types";

export type Game = Schemas["GameResponse"];
export type Copy = Schemas["CopyResponse"];
export type CopyChanges = Schemas["CopyChangesResponse"];
export type ValueSummary = Schemas["CollectionSummaryResponse"];
export type Snapshot = Schemas["SnapshotResponse"];

/** What the owner says about a copy, apart from its game and photos. */
export type CopyFields = Required<
  Omit<Schemas["CopyCreateRequest"], "id" | "gameId" | "barcode" | "photoUrls">
>;

/** A photo that is on the server, on the device, or both. */
export type CopyPhoto = { url: string; file?: LocalFile } | { url?: undefined; file: LocalFile };

/** Queued adds outlive app updates, so a field can only be added here as an optional one. */
export interface QueuedAdd {
  /** Becomes the copy's id, which makes a replay idempotent. */
  id: string;
  /** The position in the replay order. */
  sequence: number;
  createdAt: string;
  game: Game;
  fields: CopyFields;
  photos: CopyPhoto[];
  barcode?: string;
  /** A request has left the device, so the server may hold the copy even without a response. */
  wasSent?: boolean;
  /** Edited after `wasSent`: the server may hold older fields. */
  needsUpdate?: boolean;
  /** Discarded after `wasSent`: the server's copy, if any, has to be deleted. */
  needsDelete?: boolean;
  /** The server's refusal. The add is not replayed until the user edits or retries it. */
  failure?: { code: string; status: number | null };
}

/** A copy as the screens show it: the server's, or one that is still in the queue. */
export type OwnedCopy = Omit<Copy, "ownerId"> & { queuedAdd?: QueuedAdd };

/** Every method rejects with an ApiError when the request fails. */
export interface SyncClient {
  getChanges(cursor: string | undefined): Promise<CopyChanges>;
  getSummary(): Promise<ValueSummary>;
  getSnapshots(): Promise<Snapshot[]>;
  uploadPhoto(file: LocalFile): Promise<string>;
  createCopy(body: Schemas["CopyCreateRequest"]): Promise<Copy>;
  updateCopy(
    id: string,
    body: Schemas["CopyUpdateRequest"],
    withdrawListing: boolean,
  ): Promise<Copy>;
  deleteCopy(id: string, withdrawListing: boolean): Promise<void>;
}

/** The part of MMKV that sync uses. It holds the data of one account. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}
