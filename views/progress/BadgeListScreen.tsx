// Every badge: when it was earned, or how far the user is from it.
import { useTranslation } from "react-i18next";

import { BadgeCase } from "./BadgeCase";
import { BadgeSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import {
  ProgressBar,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import { useProgress } from "@/hooks/progress/useProgress";
import { useFormat } from "@/locales/useFormat";

const SKELETON = (
  <>
    <Skeleton height={213} borderRadius="$card" />
    <SkeletonRows />
  </>
);

type Badge = Schemas["BadgeResponse"];

function BadgeRow({ badge: { code, current, target, earnedAt } }: { badge: Badge }) {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormat();
  const name = t(`progress.badges.names.${code}`);
  return (
    <Row
      title={name}
      subtitle={t(`progress.badges.goals.${code}`)}
      leading={<BadgeSticker code={code} isEarned={earnedAt !== null} />}
    >
      {earnedAt ? (
        <Text variant="secondary" color="$gain">
          {t("progress.badges.earnedOn", { date: formatDay(earnedAt) })}
        </Text>
      ) : (
        <XStack alignItems="center" gap={10} marginTop={4}>
          <YStack flex={1}>
            <ProgressBar ratio={current / target} label={name} height={6} />
          </YStack>
          <Text variant="caption" color="$textSecondary" textAlign="right" minWidth={78}>
            {t("progress.badges.count", {
              current: formatNumber(current),
              target: formatNumber(target),
            })}
          </Text>
        </XStack>
      )}
    </Row>
  );
}

function BadgeSection({ title, badges }: { title: string; badges: Badge[] }) {
  if (badges.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {badges.map((badge) => (
          <BadgeRow key={badge.code} badge={badge} />
        ))}
      </RowGroup>
    </>
  );
}

function BadgeSections({ badges }: { badges: Badge[] }) {
  const { t } = useTranslation();
  const earnedBadges = badges.filter(({ earnedAt }) => earnedAt !== null);
  const lockedBadges = badges.filter(({ earnedAt }) => earnedAt === null);
  return (
    <>
      <BadgeCase badges={badges} />
      <BadgeSection title={t("progress.badges.locked")} badges={lockedBadges} />
      <BadgeSection title={t("progress.badges.earned")} badges={earnedBadges} />
    </>
  );
}

export function BadgeListScreen() {
  const { t } = useTranslation();
  const progress = useProgress();
  return (
    <Screen title={t("progress.badges.title")} onRefresh={progress.refetch}>
      <QueryView query={progress} skeleton={SKELETON}>
        {({ badges }) => <BadgeSections badges={badges} />}
      </QueryView>
    </Screen>
  );
}
