// A game to choose from a list, with what the user should know before buying it.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import { OwnedTag } from "@/components/OwnedTag";
import { GameHintTag } from "@/components/progress/GameHintTag";
import { Icon, RowGroup, Tag, Text, YStack } from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
import { CONDITIONS } from "@/constants/conditions";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import type { ScannedRelease } from "@/hooks/scans/useScan";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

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
          tone="blue"
          label={t("catalog.game.ownedElsewhere", { regions: otherRegions.join(", ") })}
        />
      )}
      <GameHintTag hints={release.hints} />
    </>
  );
}

/** The known prices on one line, or nothing when the game has none. */
function PriceLine({ prices }: { prices: Release["game"]["prices"] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const labels = CONDITIONS.flatMap((condition) => {
    const price = prices[condition];
    return price === null
      ? []
      : `${t(`common.conditions.${condition}`)}\u00a0${formatPrice(price)}`;
  });
  if (labels.length === 0) return null;
  return (
    <Text variant="caption" width="100%">
      {joinDetails(...labels)}
    </Text>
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
          <PriceLine prices={release.game.prices} />
        </>
      }
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="gain" /> : null}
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
