// Every badge: when it was earned, or how far the user is from it.
import { useTranslation } from "react-i18next";

import { CountSentence } from "./CountSentence";
import { BadgeSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import {
  ProgressBar,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import { useProgress } from "@/hooks/progress/useProgress";
import { useFormat } from "@/locales/useFormat";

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
  const counts = { count: earnedBadges.length, total: badges.length };
  return (
    <>
      <CountSentence text={t("progress.badges.sentence", counts)} />
      <BadgeSection title={t("progress.badges.earned")} badges={earnedBadges} />
      <BadgeSection title={t("progress.badges.locked")} badges={lockedBadges} />
    </>
  );
}

export function BadgeListScreen() {
  const { t } = useTranslation();
  const progress = useProgress();
  return (
    <Screen title={t("progress.badges.title")} onRefresh={progress.refetch}>
      <QueryView query={progress}>{({ badges }) => <BadgeSections badges={badges} />}</QueryView>
    </Screen>
  );
}
