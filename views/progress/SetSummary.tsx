// How much of a set the user owns, and what the rest would cost.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { useSetName } from "@/components/progress/useSetName";
import { Card, ProgressBar, Text, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

function CostTile({ label, cost }: { label: string; cost: Schemas["CompletionCost"] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <YStack
      accessible
      flex={1}
      paddingHorizontal={12}
      paddingVertical={8}
      borderRadius="$control"
      backgroundColor="$tile"
    >
      <Text variant="secondary">{label}</Text>
      {cost.amount === null ? (
        <Text variant="caption">{t("common.noPrice")}</Text>
      ) : (
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(cost.amount)}
        </Text>
      )}
      {cost.amount !== null && cost.unpricedCount > 0 && (
        <Text variant="caption" color="$textSecondary">
          {t("progress.setDetail.unpriced", { count: cost.unpricedCount })}
        </Text>
      )}
    </YStack>
  );
}

export function SetSummary({ gameSet }: { gameSet: Schemas["SetDetailResponse"] }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const name = useSetName()(gameSet);
  const ratio = gameSet.percentage / 100;
  const isComplete = ratio === 1;
  const counts = joinDetails(
    t("progress.sets.ownedCount", {
      ownedCount: formatNumber(gameSet.ownedCount),
      gameCount: formatNumber(gameSet.gameCount),
    }),
    gameSet.forSaleCount > 0 && t("progress.sets.forSale", { count: gameSet.forSaleCount }),
  );

  return (
    <Card gap={10} backgroundColor={isComplete ? "$greenTint" : "$surface"}>
      <XStack flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap={12}>
        <Text variant="total">{formatPercent(ratio)}</Text>
        <Text color="$textSecondary">{counts}</Text>
      </XStack>
      <ProgressBar ratio={ratio} label={name} color={isComplete ? "$gain" : "$accent"} />
      <Text bold marginTop={4}>
        {t(isComplete ? "progress.setDetail.completeMessage" : "progress.setDetail.costTitle")}
      </Text>
      {!isComplete && (
        <XStack gap={8}>
          <CostTile label={t("progress.setDetail.costs.loose")} cost={gameSet.looseCost} />
          <CostTile label={t("progress.setDetail.costs.cib")} cost={gameSet.cibCost} />
        </XStack>
      )}
    </Card>
  );
}
