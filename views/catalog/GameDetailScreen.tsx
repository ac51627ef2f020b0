// One game, from the server or else from the phone, with the actions to wish for it and add it.
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { GameSections } from "./GameSections";
import { GameTags } from "./GameTags";

import { GameCover } from "@/components/GameCover";
import { WishButton } from "@/components/progress/WishButton";
import { Button, Card, QueryView, Screen, Skeleton, Text, XStack, YStack } from "@/components/ui";
import { CONDITIONS } from "@/constants/conditions";
import type { ScreenProps } from "@/constants/routes";
import { useGame } from "@/hooks/catalog/useGame";
import { useCachedCatalog, useRememberGame } from "@/hooks/collection/useCachedCatalog";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import { useWish } from "@/hooks/progress/useWishlist";
import { useIsOnline } from "@/stores/connection";
import { invalidateRoutes } from "@/stores/queryClient";
import type { Game } from "@/sync/types";
import { joinDetails } from "@/utils/text";

const COVER_WIDTH = 240;
const COVER_HEIGHT = 170;

export function GameDetailScreen({ route, navigation }: ScreenProps<"GameDetail">) {
  const { t } = useTranslation();
  const { gameId, barcode } = route.params;
  const gameQuery = useGame(gameId);
  const catalog = useCachedCatalog();
  const cachedGame = useMemo(() => catalog.findGame(gameId), [catalog, gameId]);
  const game = gameQuery.data ?? cachedGame;
  const { copies } = useOwnership(game);
  const wishProps = useWish(game?.id ?? gameId);
  useRememberGame(gameQuery.data);

  const addButton = game && (
    <Button
      icon="add"
      label={t(copies.length > 0 ? "catalog.game.addAnother" : "catalog.game.add")}
      onPress={() => navigation.navigate("CopyForm", { gameId: game.id, barcode })}
    />
  );

  return (
    <Screen
      scrolledTitle={game?.title}
      actions={game && <WishButton {...wishProps} />}
      footer={addButton}
      onRefresh={() => invalidateRoutes("/games/{game_id}")}
    >
      <QueryView query={{ ...gameQuery, data: game }} skeleton={<GameSkeleton />}>
        {(loadedGame) => (
          <>
            <GameHeading game={loadedGame} />
            <GameSections
              game={loadedGame}
              otherReleases={gameQuery.data?.otherReleases ?? []}
              barcode={barcode}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function GameHeading({ game }: { game: Game }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ownership = useOwnership(game);
  return (
    <YStack alignItems="center" gap={2}>
      <GameCover
        // Offline, the thumbnail is the image that lists have already cached.
        url={isOnline ? game.coverUrl : game.thumbnailUrl}
        width={COVER_WIDTH}
        height={COVER_HEIGHT}
        label={t("catalog.game.cover", { title: game.title })}
      />
      <Text variant="subtitle" role="heading" textAlign="center" marginTop={10}>
        {game.title}
      </Text>
      <Text variant="secondary" textAlign="center">
        {joinDetails(game.console, game.region, game.releaseYear)}
      </Text>
      <XStack flexWrap="wrap" justifyContent="center" gap={4} marginTop={2}>
        <GameTags game={game} ownership={ownership} />
      </XStack>
    </YStack>
  );
}

function GameSkeleton() {
  return (
    <>
      <YStack alignItems="center" gap={10} paddingBottom={8}>
        <Skeleton width={COVER_HEIGHT} height={COVER_HEIGHT} />
        <Skeleton width="55%" height={24} marginTop={6} />
        <Skeleton width="40%" />
      </YStack>
      <Card gap={12}>
        <XStack gap={7}>
          {CONDITIONS.map((condition) => (
            <Skeleton key={condition} flex={1} height={60} borderRadius="$control" />
          ))}
        </XStack>
        <Skeleton height={84} />
        <Skeleton width="70%" />
      </Card>
    </>
  );
}
