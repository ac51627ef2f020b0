// The rating that the user gave and the one that they received.
import { useTranslation } from "react-i18next";

import { useOtherPartyName } from "../otherParty";

import { Card, Stars, Text, XStack, YStack } from "@/components/ui";
import type { Order } from "@/hooks/orders/useOrders";

function RatingLine({ label, rating }: { label: string; rating: Order["givenRating"] }) {
  if (!rating) return null;
  return (
    <YStack gap={2}>
      <XStack alignItems="center" gap={12}>
        <Text bold flex={1}>
          {label}
        </Text>
        <Stars rating={rating.stars} size={16} />
      </XStack>
      {rating.comment ? <Text color="$textSecondary">{rating.comment}</Text> : null}
    </YStack>
  );
}

export function RatingsCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const name = useOtherPartyName(order);
  if (!order.givenRating && !order.receivedRating) return null;
  return (
    <Card gap={12}>
      <RatingLine label={t("orders.rating.given")} rating={order.givenRating} />
      <RatingLine label={t("orders.rating.received", { name })} rating={order.receivedRating} />
    </Card>
  );
}
