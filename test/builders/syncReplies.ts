// The fake API's replies to a sync that finds `copies`.
import { buildSummary } from "./copy";

import type { ValueSummary, Copy } from "@/sync/types";

export function buildSyncReplies(copies: Copy[], summary: Partial<ValueSummary> = {}) {
  return {
    "GET /copies/changes": { items: copies, removedIds: [], cursor: "cursor-2", hasMore: false },
    "GET /collection/summary": buildSummary(summary),
    "GET /collection/snapshots": { items: [] },
  };
}
