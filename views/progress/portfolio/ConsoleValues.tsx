// The collection's value by console, as bars scaled to the most valuable one.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, ProgressBar, SectionHeader, Text, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

const COLLAPSED_COUNT = 5;

export function ConsoleValues({ consoles }: { consoles: Schemas["ConsoleValue"][] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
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
      <Card gap={14}>
        {shownConsoles.map(({ consoleId, name, copyCount, value }) => (
          <YStack key={consoleId} gap={6}>
            <XStack justifyContent="space-between" gap={12}>
              <Text flexShrink={1}>
                {name}
                <Text variant="secondary">
                  {" · "}
                  {t("progress.sets.gameCount", { count: copyCount })}
                </Text>
              </Text>
              <Text bold={value !== null} numeric flexShrink={0}>
                {value === null ? t("common.noPrice") : formatMoney(value)}
              </Text>
            </XStack>
            <ProgressBar ratio={(value ?? 0) / highestValue} label={name} height={6} />
          </YStack>
        ))}
      </Card>
    </>
  );
}
