// What a collector must know before buying a scanned game: owned, wished for, missing from a set.
import { OwnedElsewhereTag } from "@/components/OwnedElsewhereTag";
import { OwnedTag } from "@/components/OwnedTag";
import { GameHintTag } from "@/components/progress/GameHintTag";
import { useReleaseOwnership, type Release } from "@/hooks/scans/useReleaseOwnership";

export function OwnershipTags({ release }: { release: Release }) {
  const { ownedCount, otherRegions } = useReleaseOwnership(release);
  if (ownedCount > 0) return <OwnedTag count={ownedCount} />;
  return (
    <>
      <OwnedElsewhereTag regions={otherRegions} />
      <GameHintTag hints={release.hints} />
    </>
  );
}
