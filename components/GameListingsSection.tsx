// The cheapest offers for a game, under a heading that counts them.
import { useTranslation } from "react-i18next";

import { GameListingRow } from "./GameListingRow";
import { Row, RowGroup, SectionHeader } from "./ui";

import type { Schemas } from "@/api/types";

const MAX_ROW_COUNT = 3;

interface GameListingsSectionProps {
  /** The first page of `useGameListings`. Nothing is shown until it has loaded. */
  page: Schemas["GameListingsPage"] | undefined;
  onOpenListing: (listingId: string) => void;
  onSeeAll: () => void;
}

export function GameListingsSection({ page, onOpenListing, onSeeAll }: GameListingsSectionProps) {
  const { t } = useTranslation();
  if (!page) return null;
  const count = page.totalCount;
  return (
    <>
      <SectionHeader
        title={count === 0 ? t("market.gameListings.title") : t("market.listingCount", { count })}
        action={
          count > MAX_ROW_COUNT ? { label: t("common.seeAll"), onPress: onSeeAll } : undefined
        }
      />
      <RowGroup>
        {count === 0 && (
          <Row
            icon="storefront-outline"
            title={t("market.gameListings.emptyTitle")}
            subtitle={t("market.gameListings.emptyMessage")}
          />
        )}
        {page.items.slice(0, MAX_ROW_COUNT).map((listing) => (
          <GameListingRow
            key={listing.id}
            listing={listing}
            onPress={() => onOpenListing(listing.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
