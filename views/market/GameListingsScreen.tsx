// Every offer for one game, cheapest first.
import { useTranslation } from "react-i18next";

import { GameListingRow } from "@/components/GameListingRow";
import { GameRow } from "@/components/GameRow";
import { EmptyState, PagedList, RowGroup, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useGame } from "@/hooks/catalog/useGame";
import { useGameListings } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";

export function GameListingsScreen({ route, navigation }: ScreenProps<"GameListings">) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const game = useGame(gameId).data;
  const listings = useOnlineOnly(useGameListings(gameId));
  const count = listings.data?.pages[0]?.totalCount;
  const openGame = () => navigation.navigate("GameDetail", { gameId });
  return (
    <Screen
      title={count ? t("market.listingCount", { count }) : t("market.gameListings.title")}
      isScrollable={false}
    >
      <PagedList
        query={listings}
        header={
          game && (
            <RowGroup>
              <GameRow game={game} onPress={openGame} />
            </RowGroup>
          )
        }
        getKey={(listing) => listing.id}
        renderItem={(listing) => (
          <GameListingRow
            listing={listing}
            onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
          />
        )}
        empty={
          <EmptyState
            icon="storefront-outline"
            title={t("market.gameListings.emptyTitle")}
            message={t("market.gameListings.emptyMessage")}
            action={{ label: t("market.gameListings.seeGame"), onPress: openGame }}
          />
        }
      />
    </Screen>
  );
}
