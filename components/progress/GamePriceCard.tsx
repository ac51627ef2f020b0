// A game's price in each condition, with the history and the origin of the selected one.
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ValueChart } from "../chart/ValueChart";
import { PriceTiles } from "../PriceTiles";
import { Card, Skeleton, SkeletonGroup, Tag, Text, TextLink, XStack, YStack } from "../ui";
import type { QueryState } from "../ui/QueryView";

import type { Schemas } from "@/api/types";
import type { Condition } from "@/constants/conditions";
import { useFormat } from "@/locales/useFormat";
import { buildPricePoints, findMainCondition } from "@/utils/priceHistory";

const CHART_SKELETON_HEIGHT = 146;

type HistoryQuery = QueryState<Schemas["PriceHistoryResponse"]>;

function PriceHistory({ history, condition }: { history: HistoryQuery; condition: Condition }) {
  const { t } = useTranslation();
  const { data } = history;
  const points = useMemo(() => data && buildPricePoints(data.points, condition), [data, condition]);

  if (points) return <ValueChart points={points} initialRange="year" hasScale />;
  if (history.isPaused)
    return <Text variant="secondary">{t("progress.prices.historyOffline")}</Text>;
  if (history.error) {
    return (
      <XStack flexWrap="wrap" columnGap={6}>
        <Text variant="secondary">{t("progress.prices.historyUnavailable")}</Text>
        <TextLink label={t("common.retry")} onPress={() => void history.refetch()} />
      </XStack>
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={CHART_SKELETON_HEIGHT} borderRadius="$control" />
    </SkeletonGroup>
  );
}

interface PriceOriginProps {
  details: Schemas["PriceDetails"];
  updatedAt: string | null;
  history: Schemas["PriceHistoryResponse"] | undefined;
  onShowSales: () => void;
}

function PriceOrigin({ details, updatedAt, history, onShowSales }: PriceOriginProps) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormat();
  const { source, sampleCount: count, isLowConfidence } = details;

  function describeSource(): string {
    if (source === "marketplace") {
      // `updatedAt` dates the game's latest median, which can be that of another condition.
      if (isLowConfidence) return t("progress.prices.previous");
      const time = updatedAt ? formatRelativeTime(updatedAt) : "";
      return t("progress.prices.median", { count, time });
    }
    if (!history?.referenceDate || !history.referenceName)
      return t("progress.prices.anonymousReference");
    const date = formatDate(history.referenceDate);
    return t("progress.prices.reference", { name: history.referenceName, date });
  }

  return (
    <YStack gap={4} alignItems="flex-start">
      {isLowConfidence && (
        <XStack flexWrap="wrap" alignItems="center" gap={6}>
          <Tag label={t("progress.prices.lowConfidence")} tone="orange" />
          <Text variant="secondary">{t("progress.prices.fewSales", { count })}</Text>
        </XStack>
      )}
      <Text variant="secondary">{describeSource()}</Text>
      {count > 0 && <TextLink label={t("progress.prices.showSales")} onPress={onShowSales} />}
    </YStack>
  );
}

interface GamePriceCardProps {
  prices: Schemas["GamePrices"];
  /** The result of `usePriceHistory`. */
  history: HistoryQuery;
  onShowSales: (condition: Condition) => void;
}

export function GamePriceCard({ prices, history, onShowSales }: GamePriceCardProps) {
  const { t } = useTranslation();
  const [chosenCondition, setChosenCondition] = useState<Condition>();
  const condition = chosenCondition ?? findMainCondition(prices);
  const details = condition && prices[`${condition}Details`];

  return (
    <Card gap={10}>
      <PriceTiles prices={prices} selected={condition} onSelect={condition && setChosenCondition} />
      {condition && prices[condition] !== null ? (
        <PriceHistory history={history} condition={condition} />
      ) : (
        <Text variant="secondary">{t("progress.prices.unpriced")}</Text>
      )}
      {details && (
        <PriceOrigin
          details={details}
          updatedAt={prices.updatedAt}
          history={history.data}
          onShowSales={() => onShowSales(condition)}
        />
      )}
    </Card>
  );
}
