// One listing: its photos, price, condition and seller, and the way to buy or manage it.
import { useTranslation } from "react-i18next";

import { getPhotoTint } from "../photoTint";
import { ListingActions } from "./ListingActions";
import { ListingFacts } from "./ListingFacts";
import { ListingHeadline } from "./ListingHeadline";
import { PhotoGallery } from "./PhotoGallery";
import { StatusNotice } from "./StatusNotice";
import { UnavailableListingScreen } from "./UnavailableListingScreen";

import { hasErrorCode } from "@/api/errors";
import {
  Avatar,
  Button,
  Card,
  IconButton,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonRows,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useDevice } from "@/device/context";
import { useListing } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useListingText } from "@/locales/useListingText";
import { useProfile } from "@/stores/profile";
import { showErrorToast } from "@/stores/toast";

function ListingSkeleton() {
  return (
    <>
      <Skeleton height={280} borderRadius="$card" />
      <Card gap={12}>
        <Skeleton width="65%" height={20} />
        <Skeleton width="45%" />
        <Skeleton width="30%" height={28} />
      </Card>
      <SkeletonRows count={2} />
    </>
  );
}

export function ListingDetailScreen({ route, navigation }: ScreenProps<"ListingDetail">) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { describeRating } = useListingText();
  const query = useOnlineOnly(useListing(route.params.listingId));
  const listing = query.data;
  const userId = useProfile().id;
  const isOwn = listing?.sellerId === userId;

  // Checked before `listing`, which stays cached after a failed refetch.
  if (hasErrorCode(query.error, "listing_not_found")) return <UnavailableListingScreen />;

  const shareButton = listing?.status === "active" && (
    <IconButton
      icon="share-outline"
      label={t("market.listing.share")}
      onPress={() =>
        sharing
          .shareLink({ title: listing.game.title, url: listing.shareUrl })
          .catch(showErrorToast)
      }
    />
  );

  return (
    <Screen
      title={t("market.listing.title")}
      actions={shareButton}
      footer={listing && <ListingActions listing={listing} isOwn={isOwn} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListingSkeleton />}>
        {(listing) => (
          <>
            <StatusNotice listing={listing} isOwn={isOwn} />
            <PhotoGallery
              photoUrls={listing.photoUrls}
              backgroundColor={getPhotoTint(listing.id)}
            />
            <ListingHeadline listing={listing} isOwn={isOwn} />
            <RowGroup>
              <Row
                title={listing.seller.displayName}
                subtitle={describeRating(listing.seller)}
                leading={<Avatar name={listing.seller.displayName} />}
                onPress={() => navigation.navigate("SellerProfile", { userId: listing.sellerId })}
              />
            </RowGroup>
            <ListingFacts listing={listing} />
            <RowGroup>
              <Row
                icon="game-controller-outline"
                title={t("market.listing.seeGame")}
                onPress={() => navigation.navigate("GameDetail", { gameId: listing.gameId })}
              />
            </RowGroup>
            {!isOwn && (
              <>
                <Notice
                  tone="green"
                  icon="shield-checkmark-outline"
                  message={t("market.listing.protection")}
                />
                <Button
                  variant="plainDanger"
                  icon="flag-outline"
                  label={t("market.listing.report")}
                  onPress={() =>
                    navigation.navigate("ReportForm", {
                      targetType: "listing",
                      targetId: listing.id,
                    })
                  }
                />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
