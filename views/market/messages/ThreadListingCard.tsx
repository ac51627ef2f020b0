// The listing that a thread is about, with a Buy button for the buyer.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListingStatusTag } from "../ListingTags";

import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { Button, Card, Text, Touchable, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

export function ThreadListingCard({ thread }: { thread: Schemas["ThreadResponse"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const { listing, game, peer, canSend } = thread;
  const listingId = listing.id;
  const canBuy = listing.sellerId === peer.id && listing.status === "active" && canSend;
  return (
    <Card flexDirection="row" alignItems="center" gap={10} padding={10} paddingRight={12}>
      <Touchable
        onPress={() => navigation.navigate("ListingDetail", { listingId })}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={10}
      >
        <GameCover url={game.thumbnailUrl} width={44} />
        <YStack flex={1}>
          <Text bold numberOfLines={1}>
            {game.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(formatPrice(listing.price), game.consoleShortName)}
          </Text>
        </YStack>
      </Touchable>
      {canBuy ? (
        <Button
          size="small"
          label={t("market.listing.buy")}
          onPress={() => navigation.navigate("Checkout", { listingId })}
        />
      ) : (
        <YStack>
          <ListingStatusTag status={listing.status} />
        </YStack>
      )}
    </Card>
  );
}
