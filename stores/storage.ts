// MMKV instances: one for the device's settings, and one for each account.
import { createMMKV, type MMKV } from "react-native-mmkv";

export const deviceStorage = createMMKV({ id: "device" });

const accountStorages = new Map<string, MMKV>();

/** Survives sign-out, so that queued adds are not lost, and is never shared between accounts. */
export function getAccountStorage(userId: string): MMKV {
  const storage = accountStorages.get(userId) ?? createMMKV({ id: `account-${userId}` });
  accountStorages.set(userId, storage);
  return storage;
}

interface StringStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Adapts MMKV to the interface that zustand and TanStack Query persist to. */
export function toStringStorage(storage: MMKV): StringStorage {
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => void storage.remove(key),
  };
}
