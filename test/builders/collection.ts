// Copies as the API returns them, and a device that has already synced them.
import { randomUUID } from "node:crypto";

import { getAccountStorage } from "@/stores/storage";
import { createCopyCache } from "@/sync/copyCache";
import { dropOutdatedCache } from "@/sync/storage";
import type { Copy } from "@/sync/types";

/** Returns the profile of a new account whose cache holds `copies`: `renderScreen(Screen, { profile })`. */
export function storeCollection(copies: Copy[]) {
  const id = randomUUID();
  const storage = getAccountStorage(id);
  dropOutdatedCache(storage);
  const cache = createCopyCache(storage);
  cache.applyChanges(copies, []);
  cache.saveProgress({ cursor: "cursor-1", isComplete: true });
  return { id };
}
