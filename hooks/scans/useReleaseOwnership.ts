// Whether the user owns a scanned game.
import type { ScannedRelease } from "./useScan";

import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import type { Ownership } from "@/sync/ownedCopies";

/** A game, with the server's owned count and hints when a scan returned it. */
export type Release = Pick<ScannedRelease, "game"> & Partial<ScannedRelease>;

export function useReleaseOwnership(release: Release): Ownership {
  const ownership = useOwnership(release.game);
  // The device knows of queued copies; the server knows of those added on another phone.
  return { ...ownership, ownedCount: Math.max(ownership.ownedCount, release.ownedCount ?? 0) };
}
