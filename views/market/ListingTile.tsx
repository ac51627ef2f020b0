// A listing in a two-column grid: its first photo on a tint, then its price and condition.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { compareWithEstimate, EstimateTag } from "./ListingTags";
import { getPhotoTint } from "./photoTint";

import { getThumbnailUrl } from "@/api/media";
import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { GameHintTag } from "@/components/progress/GameHintTag";
import { OwnedTag } from "@/components/OwnedTag";
import { Card, Skeleton, Text, Touchable, useIsTextLarge, XStack, YStack } from "@/components/ui";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import { useFormat } from "@/locales/useFormat";
import { useListingText } from "@/locales/useListingText";
import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";
import { joinDetails } from "@/utils/text";

type Listing = Schemas["ListingResponse"];

function useTileWidth(): number {
  return (useWindowDimensions().width - 2 * PAGE_MARGIN - CARD_GAP) / 2;
}

/** A tile has room for one tag: the one that matters most before buying. */
function TileTag({ listing }: { listing: Listing }) {
  const { hints } = listing;
  // The feed stays mounted in its tab, so the server's count misses the copies added since.
  const ownedCount = Math.max(listing.ownedCount, useOwnership(listing.game).ownedCount);
  if (ownedCount > 0) return <OwnedTag count={ownedCount} />;
  const isBargain = compareWithEstimate(listing)?.position === "below";
  if (isBargain && !hints.isWishlisted) return <EstimateTag listing={listing} />;
  return <GameHintTag hints={hints} />;
}

export function ListingTile({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const { describeCondition } = useListingText();
  const width = useTileWidth();
  // A large tag would cover the photo.
  const isTagUnderText = useIsTextLarge();
  const {
    game,
    estimate,
    photoUrls: [photoUrl],
  } = listing;
  return (
    <Touchable
      onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
      flexGrow={1}
      overflow="hidden"
      borderRadius="$card"
      backgroundColor="$surface"
    >
      <YStack
        height={width}
        alignItems="center"
        justifyContent="flex-end"
        paddingBottom={14}
        backgroundColor={getPhotoTint(listing.id)}
      >
        <GameCover
          url={photoUrl && getThumbnailUrl(photoUrl)}
          width={width - 40}
          height={width - 48}
        />
        {!isTagUnderText && (
          <YStack position="absolute" top={8} left={8} right={8}>
            <TileTag listing={listing} />
          </YStack>
        )}
      </YStack>
      <YStack padding={11} paddingTop={9}>
        <XStack alignItems="baseline" justifyContent="space-between" flexWrap="wrap" columnGap={6}>
          <Text bold fontSize={17} lineHeight={24}>
            {formatPrice(listing.price)}
          </Text>
          {estimate !== null && (
            <Text variant="caption" color="$textSecondary">
              {t("market.estimate.short", { price: formatPrice(estimate) })}
            </Text>
          )}
        </XStack>
        <Text numberOfLines={3}>{game.title}</Text>
        <XStack justifyContent="space-between" flexWrap="wrap" columnGap={8}>
          <Text variant="secondary">{joinDetails(game.consoleShortName, listing.region)}</Text>
          <Text variant="secondary">{describeCondition(listing)}</Text>
        </XStack>
        {isTagUnderText && (
          <YStack marginTop={6}>
            <TileTag listing={listing} />
          </YStack>
        )}
      </YStack>
    </Touchable>
  );
}

function TileSkeleton() {
  return (
    <Card flex={1} padding={0} overflow="hidden">
      <Skeleton height={useTileWidth()} borderRadius={0} />
      <YStack padding={12} gap={9}>
        <Skeleton width="35%" />
        <Skeleton width="80%" />
        <Skeleton width="60%" height={11} />
      </YStack>
    </Card>
  );
}

function TileSkeletons() {
  return [0, 1, 2].map((rowIndex) => (
    <XStack key={rowIndex} gap="$card">
      <TileSkeleton />
      <TileSkeleton />
    </XStack>
  ));
}

/** Spread into a PagedList of listings. */
export const LISTING_GRID_PROPS = {
  layout: "cards",
  columnCount: 2,
  skeleton: <TileSkeletons />,
  getKey: (listing: Listing) => listing.id,
  renderItem: (listing: Listing) => <ListingTile listing={listing} />,
} as const;
