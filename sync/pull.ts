// Brings the cache up to date with the server.
import type { CopyCache } from "./copyCache";
import type { CopyChanges, SyncClient } from "./types";

import { hasErrorCode } from "@/api/errors";

export async function pullCollection(client: SyncClient, cache: CopyCache): Promise<void> {
  // On a first sync the chart arrives before the rows, which it would otherwise push down.
  // A failure is left to the last call, so that it does not hold the copies back.
  if (!cache.store.getState().valuation) await pullValuation(client, cache).catch(() => undefined);
  try {
    await pullCopies(client, cache);
  } catch (error) {
    if (!hasErrorCode(error, "invalid_cursor")) throw error;
    cache.clearCache();
    await pullCopies(client, cache);
  }
  await pullValuation(client, cache);
}

/**
 * Each save makes the screens sort the whole list, so pages are saved in batches as large as the
 * cache itself. The first page shows at once, and an interrupted sync keeps what it received.
 */
async function pullCopies(client: SyncClient, cache: CopyCache): Promise<void> {
  const batch: CopyChanges[] = [];
  try {
    let page: CopyChanges | undefined;
    do {
      page = await client.getChanges(page?.cursor ?? cache.store.getState().progress.cursor);
      batch.push(page);
      const itemCount = batch.reduce((count, { items }) => count + items.length, 0);
      if (itemCount >= cache.store.getState().copies.size) savePages(cache, batch.splice(0));
    } while (page.hasMore);
  } finally {
    savePages(cache, batch);
  }
}

function savePages(cache: CopyCache, pages: CopyChanges[]): void {
  const lastPage = pages.at(-1);
  if (!lastPage) return;
  cache.applyChanges(
    pages.flatMap((page) => page.items),
    pages.flatMap((page) => page.removedIds),
  );
  const isComplete = cache.store.getState().progress.isComplete || !lastPage.hasMore;
  cache.saveProgress({ cursor: lastPage.cursor, isComplete });
}

async function pullValuation(client: SyncClient, cache: CopyCache): Promise<void> {
  const summary = await client.getSummary();
  // The snapshots change only with the date or the total, which the summary both carries.
  if (JSON.stringify(summary) === JSON.stringify(cache.store.getState().valuation?.summary)) return;
  cache.saveValuation({ summary, snapshots: await client.getSnapshots() });
}
