// One offer for a game: its condition, its seller and its price.
import { Avatar, Row, Text } from "./ui";

import type { Schemas } from "@/api/types";
import { useListingText } from "@/locales/useListingText";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

interface GameListingRowProps {
  listing: Schemas["GameListingResponse"];
  onPress: () => void;
}

export function GameListingRow({ listing, onPress }: GameListingRowProps) {
  const { formatPrice } = useFormat();
  const { describeItem, describeRating } = useListingText();
  const { seller } = listing;
  return (
    <Row
      title={describeItem(listing)}
      subtitle={joinDetails(seller.displayName, describeRating(seller))}
      leading={<Avatar name={seller.displayName} />}
      trailing={
        <Text bold numeric>
          {formatPrice(listing.price)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
