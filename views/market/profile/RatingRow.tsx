// One rating that a user received.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Avatar, Row, Stars, Text, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

export function RatingRow({ rating }: { rating: Schemas["PublicRatingResponse"] }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const raterName = rating.raterName ?? t("market.profile.deletedUser");
  const origin = t(rating.isFromBuyer ? "market.profile.fromBuyer" : "market.profile.fromSeller");
  return (
    <Row
      title={raterName}
      subtitle={joinDetails(origin, formatDay(rating.createdAt))}
      leading={
        <YStack alignSelf="flex-start" marginTop={2}>
          <Avatar name={raterName} />
        </YStack>
      }
    >
      <YStack gap={4} marginTop={4}>
        <Stars rating={rating.stars} />
        {rating.comment ? <Text>{rating.comment}</Text> : null}
      </YStack>
    </Row>
  );
}
