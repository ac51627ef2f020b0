// One listing: its photos, price, condition and seller, and the way to buy or manage it.
import { useTranslation } from "react-i18next";

import { EstimateTag, ListingStatusTag } from "../ListingTags";
import { getPhotoTint } from "../photoTint";
import { ListingActions } from "./ListingActions";
import { ListingFacts } from "./ListingFacts";
import { PhotoGallery } from "./PhotoGallery";

import type { Schemas } from "@/api/types";
import { GameHintTag } from "@/components/progress/GameHintTag";
import { OwnedTag } from "@/components/OwnedTag";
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
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useDevice } from "@/device/context";
import { useListing } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useFormat } from "@/locales/useFormat";
import { useListingText } from "@/locales/useListingText";
import { useProfile } from "@/stores/profile";
import { showErrorToast } from "@/stores/toast";
import { joinDetails } from "@/utils/text";

type Listing = Schemas["ListingDetailResponse"];

function ListingHeadline({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { describeCondition } = useListingText();
  const { game, shippingCost } = listing;
  return (
    <Card gap={8}>
      <YStack>
        <Text variant="heading" role="heading">
          {game.title}
        </Text>
        <Text variant="secondary">
          {joinDetails(game.console, listing.region, describeCondition(listing))}
        </Text>
      </YStack>
      <XStack alignItems="baseline" flexWrap="wrap" columnGap={8}>
        <Text variant="title">{formatPrice(listing.price)}</Text>
        <Text variant="secondary">
          {shippingCost === 0
            ? t("market.listing.freeShipping")
            : t("market.listing.shipping", { price: formatPrice(shippingCost) })}
        </Text>
      </XStack>
      <XStack flexWrap="wrap" gap={6}>
        {(isOwn || listing.status !== "active") && <ListingStatusTag status={listing.status} />}
        {!isOwn && <OwnedTag count={listing.ownedCount} />}
        <GameHintTag hints={listing.hints} />
        <EstimateTag listing={listing} />
      </XStack>
    </Card>
  );
}

function ListingSkeleton() {
  return (
    <>
      <Skeleton height={280} borderRadius="$card" />
      <Card gap={12}>
        <Skeleton width="65%" height={20} />
        <Skeleton width="45%" />
        <Skeleton width="30%" height={28} />
      </Card>
      <Card height={160} />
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
            {listing.status !== "active" && (
              <Notice
                tone={listing.status === "hidden" ? "red" : "blue"}
                message={t(`market.listing.statusNotices.${listing.status}`)}
              />
            )}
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
