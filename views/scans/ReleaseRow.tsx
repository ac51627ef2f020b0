// A game to choose from a list, with what the user should know before buying it.
import type { ReactNode } from "react";

import { OwnershipTags } from "./OwnershipTags";
import { PriceLine } from "./PriceLine";

import { GameRow } from "@/components/GameRow";
import { Icon } from "@/components/ui";
import type { Release } from "@/hooks/scans/useReleaseOwnership";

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
          <PriceLine prices={release.game.prices} />
        </>
      }
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="gain" /> : null}
      onPress={onPress}
    />
  );
}
