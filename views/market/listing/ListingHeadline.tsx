// The card under a listing's photos: title, condition, price and tags.
import { EstimateTag, ListingStatusTag } from "../ListingTags";

import type { Schemas } from "@/api/types";
import { OwnedTag } from "@/components/OwnedTag";
import { GameHintTag } from "@/components/progress/GameHintTag";
import { Card, Text, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { useListingText } from "@/locales/useListingText";
import { joinDetails } from "@/utils/text";

interface ListingHeadlineProps {
  listing: Schemas["ListingResponse"];
  isOwn: boolean;
}

export function ListingHeadline({ listing, isOwn }: ListingHeadlineProps) {
  const { formatPrice } = useFormat();
  const { describeCondition, describeShipping } = useListingText();
  const { game } = listing;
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
        <Text variant="secondary">{describeShipping(listing)}</Text>
      </XStack>
      <XStack flexWrap="wrap" gap={6}>
        {(isOwn || listing.status !== "active") && <ListingStatusTag status={listing.status} />}
        {!isOwn && <OwnedTag count={listing.ownedCount} />}
        {!isOwn && <GameHintTag hints={listing.hints} />}
        <EstimateTag listing={listing} />
      </XStack>
    </Card>
  );
}
