// The card at the top of a public profile: name, rating, sales and seniority.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Avatar, Card, Skeleton, Stars, Text, XStack, YStack } from "@/components/ui";
import { getCountryName } from "@/locales/countries";
import { useFormat, useLanguage } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

export function ProfileSummary({ profile }: { profile: Schemas["PublicProfileResponse"] }) {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormat();
  const country = getCountryName(profile.country, useLanguage());
  const { ratingAvg, ratingCount, saleCount } = profile;
  return (
    <Card flexDirection="row" alignItems="center" gap={14}>
      <Avatar name={profile.displayName} size={64} />
      <YStack flex={1} gap={1}>
        <Text variant="heading" role="heading">
          {profile.displayName}
        </Text>
        {ratingAvg !== null && (
          <XStack alignItems="center" flexWrap="wrap" columnGap={6}>
            <Stars rating={ratingAvg} />
            <Text fontSize={14}>
              {joinDetails(
                formatNumber(ratingAvg, 1),
                t("market.profile.ratingCount", { count: ratingCount }),
              )}
            </Text>
          </XStack>
        )}
        <Text variant="secondary">
          {joinDetails(
            country,
            saleCount > 0 && t("market.profile.saleCount", { count: saleCount }),
          )}
        </Text>
        <Text variant="secondary">
          {t("market.profile.memberSince", { month: formatMonth(profile.createdAt) })}
        </Text>
      </YStack>
    </Card>
  );
}

export function ProfileSummarySkeleton() {
  return (
    <Card flexDirection="row" alignItems="center" gap={14}>
      <Skeleton width={64} height={64} borderRadius="$round" />
      <YStack flex={1} gap={12} paddingVertical={8}>
        <Skeleton width="40%" height={20} />
        <Skeleton width="70%" />
        <Skeleton width="55%" height={11} />
      </YStack>
    </Card>
  );
}
