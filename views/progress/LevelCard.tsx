// The user's level, and the XP that remains before the next one.
import { useTranslation } from "react-i18next";

import { LevelSticker } from "./Stickers";

import type { Schemas } from "@/api/types";
import { Card, Icon, ProgressBar, Text, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

interface LevelCardProps {
  progress: Schemas["ProgressResponse"];
  hasChevron?: boolean;
}

export function LevelCard({ progress, hasChevron }: LevelCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { level, xp, levelXp, nextLevelXp } = progress;
  const nextLevel = level + 1;
  return (
    <Card gap={14} backgroundColor="$peach">
      <XStack alignItems="center" gap={12}>
        <LevelSticker level={level} />
        <YStack flex={1}>
          <XStack alignItems="center" justifyContent="space-between">
            <Text variant="heading">{t("progress.level.title", { level })}</Text>
            {hasChevron && <Icon name="chevron-forward" size={16} />}
          </XStack>
          <Text variant="secondary" color="$text">
            {t("progress.level.remaining", {
              xp: formatNumber(xp),
              remainingXp: formatNumber(nextLevelXp - xp),
              nextLevel,
            })}
          </Text>
        </YStack>
      </XStack>
      <ProgressBar
        ratio={(xp - levelXp) / (nextLevelXp - levelXp)}
        label={t("progress.level.bar", { nextLevel })}
      />
    </Card>
  );
}
