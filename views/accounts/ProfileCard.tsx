// The top of the Profil tab: who the user is, and their collection in one sentence.
import { Trans, useTranslation } from "react-i18next";

import type { Profile, Schemas } from "@/api/types";
import { Avatar, Card, Text, TextLink, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { useListingText } from "@/locales/useListingText";
import { joinDetails } from "@/utils/text";

interface ProfileCardProps {
  profile: Profile;
  summary: Schemas["CollectionSummaryResponse"] | undefined;
  onOpenPublicProfile: () => void;
}

const HIGHLIGHTS = {
  games: <Text bold color="$link" />,
  value: <Text bold color="$gain" />,
  date: <Text bold />,
};

function getSentenceKey(summary: ProfileCardProps["summary"]) {
  if (!summary) return "accounts.profile.sentence.member";
  if (summary.copyCount === 0) return "accounts.profile.sentence.empty";
  if (summary.totalValue === 0) return "accounts.profile.sentence.unvalued";
  return "accounts.profile.sentence.valued";
}

export function ProfileCard({ profile, summary, onOpenPublicProfile }: ProfileCardProps) {
  const { t } = useTranslation();
  const { formatMonth, formatNumber, formatPrice } = useFormat();
  const { describeRating } = useListingText();
  const { displayName, level, ratingCount } = profile;
  const copyCount = summary?.copyCount ?? 0;
  return (
    <Card gap={14}>
      <XStack alignItems="center" gap={14}>
        <Avatar name={displayName} size={68} />
        <YStack flex={1} gap={2} alignItems="flex-start">
          <Text variant="subtitle" numberOfLines={2} maxWidth="100%">
            {displayName}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              t("accounts.profile.level", { level }),
              ratingCount > 0 && describeRating(profile),
            )}
          </Text>
          <TextLink label={t("accounts.profile.publicProfile")} onPress={onOpenPublicProfile} />
        </YStack>
      </XStack>
      <Text padding={12} borderRadius="$control" backgroundColor="$tile">
        <Trans
          i18nKey={getSentenceKey(summary)}
          count={copyCount}
          components={HIGHLIGHTS}
          values={{
            games: formatNumber(copyCount),
            value: formatPrice(summary?.totalValue ?? 0),
            date: formatMonth(profile.createdAt),
          }}
        />
      </Text>
    </Card>
  );
}
