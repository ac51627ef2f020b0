// A set with the user's progress in it and, for a series, a shelf of its games.
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { GameCover } from "../GameCover";
import { Icon, ProgressBar, Text, Touchable, XStack } from "../ui";
import { useSetName } from "./useSetName";

import type { Schemas } from "@/api/types";
import { useFormat } from "@/locales/useFormat";
import { PAGE_MARGIN } from "@/tamagui.config";

const CARD_PADDING = 16;
const SHELF_SIZE = 5;
const SHELF_GAP = 6;

type GameSet = Schemas["SetResponse"] & Partial<Schemas["SetCardResponse"]>;

/** Missing games are faded, except in a set that the user has not started. */
function Shelf({ games }: { games: Schemas["SetGameResponse"][] }) {
  const isStarted = games.some(({ isOwned }) => isOwned);
  const shelfWidth = useWindowDimensions().width - 2 * (PAGE_MARGIN + CARD_PADDING);
  const coverWidth = (shelfWidth - SHELF_GAP * (SHELF_SIZE - 1)) / SHELF_SIZE;
  return (
    <XStack gap={SHELF_GAP} marginTop={4} aria-hidden>
      {games.map(({ game, isOwned }) => (
        <GameCover
          key={game.id}
          url={game.thumbnailUrl}
          width={coverWidth}
          align="bottom"
          isDimmed={isStarted && !isOwned}
        />
      ))}
    </XStack>
  );
}

function SetStatusLine({ gameSet }: { gameSet: GameSet }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { gameCount, ownedCount, forSaleCount, previewGames } = gameSet;

  if (gameSet.percentage === 100) {
    return (
      <XStack alignItems="center" gap={4}>
        <Icon name="checkmark-circle" size={16} color="gain" />
        <Text variant="secondary" color="$gain">
          {t("progress.sets.complete")}
        </Text>
      </XStack>
    );
  }
  const counts = { ownedCount: formatNumber(ownedCount), gameCount: formatNumber(gameCount) };
  return (
    <Text variant="secondary">
      {previewGames?.length
        ? t("progress.sets.missing", { count: gameCount - ownedCount })
        : t("progress.sets.ownedCount", counts)}
      {forSaleCount ? (
        <>
          {" · "}
          <Text variant="secondary" color="$link">
            {t("progress.sets.forSale", { count: forSaleCount })}
          </Text>
        </>
      ) : null}
    </Text>
  );
}

export function SetCard({ gameSet, onPress }: { gameSet: GameSet; onPress: () => void }) {
  const { formatPercent } = useFormat();
  const name = useSetName()(gameSet);
  const ratio = gameSet.percentage / 100;
  return (
    <Touchable
      onPress={onPress}
      gap={8}
      padding={CARD_PADDING}
      borderRadius="$card"
      backgroundColor="$surface"
    >
      <XStack justifyContent="space-between" gap={12}>
        <Text bold flexShrink={1} numberOfLines={3}>
          {name}
        </Text>
        <Text bold numeric flexShrink={0}>
          {formatPercent(ratio)}
        </Text>
      </XStack>
      <ProgressBar ratio={ratio} label={name} color={ratio === 1 ? "$gain" : "$accent"} />
      {gameSet.previewGames?.length ? <Shelf games={gameSet.previewGames} /> : null}
      <SetStatusLine gameSet={gameSet} />
    </Touchable>
  );
}
