// The listing or the user that a report is about. The form works without it, so a failure shows nothing.
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import { Avatar, Row, RowGroup, SkeletonGroup, SkeletonRows, Text } from "@/components/ui";
import { useListing } from "@/hooks/market/useListings";
import { usePublicProfile } from "@/hooks/market/usePublicProfile";
import { useFormat } from "@/locales/useFormat";

const SKELETON = (
  <SkeletonGroup>
    <SkeletonRows count={1} />
  </SkeletonGroup>
);

export function ListingTarget({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { data: listing, isLoading } = useListing(listingId);
  if (!listing) return isLoading ? SKELETON : null;
  return (
    <RowGroup>
      <GameRow
        game={listing.game}
        subtitle={t("moderation.report.listedBy", { name: listing.seller.displayName })}
        trailing={
          <Text bold numeric>
            {formatPrice(listing.price)}
          </Text>
        }
      />
    </RowGroup>
  );
}

export function UserTarget({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { data: user, isLoading } = usePublicProfile(userId);
  if (!user) return isLoading ? SKELETON : null;
  return (
    <RowGroup>
      <Row
        title={user.displayName}
        subtitle={t("moderation.reports.memberSince", { date: formatMonth(user.createdAt) })}
        leading={<Avatar name={user.displayName} size={56} />}
      />
    </RowGroup>
  );
}
