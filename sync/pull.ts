// Brings the cache up to date with the server.
import type { CopyCache } from "./copyCache";
import type { SyncClient } from "./types";

import { hasErrorCode } from "@/api/errors";

export async function pullCollection(client: SyncClient, cache: CopyCache): Promise<void> {
  try {
    await pullCopies(client, cache);
  } catch (error) {
    if (!hasErrorCode(error, "invalid_cursor")) throw error;
    cache.clearCache();
    await pullCopies(client, cache);
  }
  await pullValuation(client, cache);
}

/** Saves the cursor after each page, so that an interrupted sync resumes where it stopped. */
async function pullCopies(client: SyncClient, cache: CopyCache): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, isComplete } = cache.store.getState().progress;
    const page = await client.getChanges(cursor);
    hasMore = page.hasMore;
    cache.applyChanges(page.items, page.removedIds);
    cache.saveProgress({ cursor: page.cursor, isComplete: isComplete || !hasMore });
  }
}

async function pullValuation(client: SyncClient, cache: CopyCache): Promise<void> {
  const summary = await client.getSummary();
  // The snapshots change only with the date or the total, which the summary both carries.
  if (JSON.stringify(summary) === JSON.stringify(cache.store.getState().valuation?.summary)) return;
  cache.saveValuation({ summary, snapshots: await client.getSnapshots() });
}
