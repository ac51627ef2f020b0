// One offer for a game: its photo, its condition, its seller, its price and its shipping cost.
import { GameCover } from "./GameCover";
import { Row, Text, XStack } from "./ui";

import { getThumbnailUrl } from "@/api/media";
import type { Schemas } from "@/api/types";
import { useFormat } from "@/locales/useFormat";
import { useListingText } from "@/locales/useListingText";
import { joinDetails } from "@/utils/text";

interface GameListingRowProps {
  listing: Schemas["GameListingResponse"];
  onPress: () => void;
}

export function GameListingRow({ listing, onPress }: GameListingRowProps) {
  const { formatPrice } = useFormat();
  const { describeItem, describeRating, describeShipping } = useListingText();
  const { seller } = listing;
  const [photoUrl] = listing.photoUrls;
  return (
    <Row
      title={describeItem(listing)}
      subtitle={joinDetails(seller.displayName, describeRating(seller))}
      leading={<GameCover url={photoUrl && getThumbnailUrl(photoUrl)} width={56} />}
      onPress={onPress}
    >
      <XStack alignItems="baseline" flexWrap="wrap" columnGap={6}>
        <Text bold>{formatPrice(listing.price)}</Text>
        <Text variant="secondary">{describeShipping(listing)}</Text>
      </XStack>
    </Row>
  );
}
