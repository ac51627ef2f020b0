// Every badge at a glance: the earned ones in colour.
import { useTranslation } from "react-i18next";

import { CountSentence } from "./CountSentence";
import { BadgeSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import { Card, XStack, YStack } from "@/components/ui";

// Six columns, rounded down so that the sixth never wraps.
const COLUMN_WIDTH = "16.6%";

export function BadgeCase({ badges }: { badges: Schemas["BadgeResponse"][] }) {
  const { t } = useTranslation();
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt !== null).length;
  return (
    <Card gap={14}>
      <CountSentence
        text={t("progress.badges.sentence", { count: earnedCount, total: badges.length })}
      />
      <XStack aria-hidden flexWrap="wrap" rowGap={10} marginHorizontal={-6}>
        {badges.map(({ code, earnedAt }) => (
          <YStack key={code} width={COLUMN_WIDTH} alignItems="center">
            <BadgeSticker code={code} isEarned={earnedAt !== null} size={42} />
          </YStack>
        ))}
      </XStack>
    </Card>
  );
}
