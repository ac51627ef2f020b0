// The body of a game's page: prices, the user's copies, open listings, sets and other releases.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BarcodeNotice } from "./BarcodeNotice";
import { CatalogGameRow } from "./CatalogGameRow";
import { OwnedCopiesSection } from "./OwnedCopiesSection";

import { GameListingsSection } from "@/components/GameListingsSection";
import { GamePriceCard } from "@/components/progress/GamePriceCard";
import { GameSetsSection } from "@/components/progress/GameSetsSection";
import { Notice, RowGroup, SectionHeader } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import { useGameListings } from "@/hooks/market/useListings";
import { usePriceHistory } from "@/hooks/progress/usePrices";
import { useGameSets } from "@/hooks/progress/useSets";
import { useIsOnline } from "@/stores/connection";
import type { Game } from "@/sync/types";

interface GameSectionsProps {
  game: Game;
  otherReleases: Game[];
  barcode: string | undefined;
}

export function GameSections({ game, otherReleases, barcode }: GameSectionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"GameDetail">["navigation"]>();
  const gameId = game.id;
  const isOnline = useIsOnline();
  const { copies } = useOwnership(game);
  const history = usePriceHistory(gameId);
  const listings = useGameListings(gameId);
  const sets = useGameSets(gameId);
  const failedQueries = [listings, sets].filter((query) => query.isLoadingError);
  const retryFailedQueries = () => failedQueries.forEach((query) => void query.refetch());

  return (
    <>
      {barcode && isOnline ? <BarcodeNotice gameId={gameId} barcode={barcode} /> : null}
      {game.status !== "approved" && (
        <Notice
          tone="blue"
          icon="lock-closed-outline"
          message={t(`catalog.game.status.${game.status}`)}
        />
      )}
      <GamePriceCard
        prices={game.prices}
        history={history}
        onShowSales={(condition) => navigation.navigate("GameSales", { gameId, condition })}
      />
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("catalog.game.offlineNotice")}
        />
      )}
      {copies.length > 0 && <OwnedCopiesSection copies={copies} />}
      {isOnline && failedQueries.length > 0 && (
        <Notice
          tone="neutral"
          icon="warning-outline"
          message={t("catalog.game.partlyLoaded")}
          action={{ label: t("common.retry"), onPress: retryFailedQueries }}
        />
      )}
      {game.status === "approved" && (
        <GameListingsSection
          page={listings.data?.pages[0]}
          onOpenListing={(listingId) => navigation.push("ListingDetail", { listingId })}
          onSeeAll={() => navigation.push("GameListings", { gameId })}
        />
      )}
      <GameSetsSection
        sets={sets.data?.items}
        onOpenSet={(setId) => navigation.push("SetDetail", { setId })}
      />
      {otherReleases.length > 0 && (
        <>
          <SectionHeader title={t("catalog.game.otherReleases")} />
          <RowGroup>
            {otherReleases.map((release) => (
              <CatalogGameRow
                key={release.id}
                game={release}
                onPress={() => navigation.push("GameDetail", { gameId: release.id, barcode })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
