// The collection's value by console, as bars scaled to the most valuable one.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import {
  Card,
  ProgressBar,
  SectionHeader,
  Text,
  useIsTextLarge,
  XStack,
  YStack,
} from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

const COLLAPSED_COUNT = 5;

export function ConsoleValues({ consoles }: { consoles: Schemas["ConsoleValue"][] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // One width for every count, so that the bars share a scale.
  const countWidth = useIsTextLarge() ? 104 : 66;
  const [isExpanded, setIsExpanded] = useState(false);
  const highestValue = consoles[0]?.value || 1;
  const toggleAction = {
    label: t(isExpanded ? "progress.portfolio.showLess" : "common.seeAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };
  const shownConsoles = isExpanded ? consoles : consoles.slice(0, COLLAPSED_COUNT);

  return (
    <>
      <SectionHeader
        title={t("progress.portfolio.consoles")}
        action={consoles.length > COLLAPSED_COUNT ? toggleAction : undefined}
      />
      <Card gap={12}>
        {shownConsoles.map(({ consoleId, name, copyCount, value }) => (
          <YStack key={consoleId} accessible gap={2}>
            <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
              <Text flexShrink={1}>{name}</Text>
              <Text bold={value !== null} numeric>
                {value === null ? t("common.noPrice") : formatMoney(value)}
              </Text>
            </XStack>
            <XStack alignItems="center" gap={10}>
              <YStack aria-hidden flex={1}>
                <ProgressBar ratio={(value ?? 0) / highestValue} label={name} height={6} />
              </YStack>
              <Text
                variant="caption"
                color="$textSecondary"
                textAlign="right"
                minWidth={countWidth}
              >
                {t("progress.gameCount", { count: copyCount })}
              </Text>
            </XStack>
          </YStack>
        ))}
      </Card>
    </>
  );
}
