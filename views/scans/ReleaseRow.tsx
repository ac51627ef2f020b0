// A game to choose from a list, with what the user should know before buying it.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import { OwnedTag } from "@/components/OwnedTag";
import { GameHintTag } from "@/components/progress/GameHintTag";
import { Icon, RowGroup, Tag, YStack } from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import type { ScannedRelease } from "@/hooks/scans/useScan";

/** A game, with the server's owned count and hints when a scan returned it. */
type Release = Pick<ScannedRelease, "game"> & Partial<ScannedRelease>;

export function OwnershipTags({ release }: { release: Release }) {
  const { t } = useTranslation();
  const { ownedCount, otherRegions } = useOwnership(release.game);
  // The device knows of queued copies; the server knows of those added on another phone.
  const count = Math.max(ownedCount, release.ownedCount ?? 0);
  if (count > 0) return <OwnedTag count={count} />;
  return (
    <>
      {otherRegions.length > 0 && (
        <Tag
          tone="orange"
          label={t("catalog.game.ownedElsewhere", { regions: otherRegions.join(", ") })}
        />
      )}
      <GameHintTag hints={release.hints} />
    </>
  );
}

interface ReleaseRowProps {
  release: Release;
  tag?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

export function ReleaseRow({ release, tag, isSelected, onPress }: ReleaseRowProps) {
  return (
    <GameRow
      game={release.game}
      tags={
        <>
          {tag}
          <OwnershipTags release={release} />
        </>
      }
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="gain" /> : undefined}
      onPress={onPress}
    />
  );
}

/** Aligns the rows' content with the margin of the sheet that holds them. */
export function ReleaseRows({ children }: { children: ReactNode }) {
  return (
    <YStack marginHorizontal={-ROW_PADDING}>
      <RowGroup>{children}</RowGroup>
    </YStack>
  );
}
