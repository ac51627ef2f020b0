// JSON records in an account's storage. Keys under `cache.` hold what the server can send again.
import type { KeyValueStorage } from "./types";

import { ApiError } from "@/api/errors";

/** Increase it when the shape of a cached record changes. The queue is not affected. */
const CACHE_FORMAT_VERSION = "1";
export const FORMAT_VERSION_KEY = "cacheFormatVersion";

export function readRecord<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const json = storage.getString(key);
  return json === undefined ? undefined : JSON.parse(json);
}

/** Returns the length of the stored JSON. Throws `storage_full` when the device refuses it. */
export function writeRecord(storage: KeyValueStorage, key: string, value: unknown): number {
  const json = JSON.stringify(value);
  try {
    storage.set(key, json);
  } catch (error) {
    throw new ApiError("storage_full", null, `Cannot store ${key}: ${error}`);
  }
  return json.length;
}

function listKeys(storage: KeyValueStorage, keyPrefix: string): string[] {
  return storage.getAllKeys().filter((key) => key.startsWith(keyPrefix));
}

export function readRecords<Value>(storage: KeyValueStorage, keyPrefix: string): Value[] {
  return listKeys(storage, keyPrefix).flatMap((key) => readRecord<Value>(storage, key) ?? []);
}

export function removeRecords(storage: KeyValueStorage, keyPrefix: string): void {
  for (const key of listKeys(storage, keyPrefix)) storage.remove(key);
}

export function dropOutdatedCache(storage: KeyValueStorage): void {
  if (storage.getString(FORMAT_VERSION_KEY) === CACHE_FORMAT_VERSION) return;
  removeRecords(storage, "cache.");
  storage.set(FORMAT_VERSION_KEY, CACHE_FORMAT_VERSION);
}
