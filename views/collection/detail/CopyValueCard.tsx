// A copy's value, where it comes from, and its history.
import { useTranslation } from "react-i18next";

import { getChangeRatio } from "../copyValues";

import { ValueChart } from "@/components/chart/ValueChart";
import {
  Card,
  Skeleton,
  SkeletonGroup,
  Tag,
  Text,
  TextLink,
  XStack,
  YStack,
} from "@/components/ui";
import { useCopyHistory } from "@/hooks/collection/useValuation";
import { useFormat } from "@/locales/useFormat";
import type { OwnedCopy } from "@/sync/types";
import { formatIsoDate } from "@/utils/dates";

interface CopyValueCardProps {
  copy: OwnedCopy;
  onAddEstimate: () => void;
}

export function CopyValueCard({ copy, onAddEstimate }: CopyValueCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercentChange } = useFormat();
  const { value, usesOwnEstimate, isLowConfidence, game } = copy;

  if (value === null) {
    return (
      <Card gap={6} alignItems="flex-start">
        <Text variant="heading">
          {t(copy.hasMedia ? "common.noPrice" : "collection.detail.noMedia")}
        </Text>
        <Text variant="secondary">
          {t(copy.hasMedia ? "collection.detail.noPriceNote" : "collection.detail.noMediaNote")}
        </Text>
        <TextLink label={t("collection.detail.addEstimate")} onPress={onAddEstimate} />
      </Card>
    );
  }

  const changeRatio = getChangeRatio(copy);
  return (
    <Card gap={8}>
      <YStack>
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
          <Text variant="secondary">
            {t(usesOwnEstimate ? "collection.form.ownEstimate" : "collection.detail.value")}
          </Text>
          {isLowConfidence && <Tag label={t("collection.detail.lowConfidence")} tone="orange" />}
        </XStack>
        <Text variant="total" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(value)}
        </Text>
        {changeRatio !== null && (
          <Text variant="secondary">
            <Text variant="secondary" color={changeRatio < 0 ? "$loss" : "$gain"}>
              {formatPercentChange(changeRatio)}
            </Text>{" "}
            {t("collection.value.period")}
          </Text>
        )}
      </YStack>
      {!usesOwnEstimate && !copy.queuedAdd && <ValueHistory copyId={copy.id} value={value} />}
      {isLowConfidence && (
        <Text variant="secondary">
          {game.region !== null && game.region !== copy.region
            ? t("collection.detail.otherRegionNote", { region: game.region })
            : t("collection.detail.lowConfidenceNote")}
        </Text>
      )}
    </Card>
  );
}

function ValueHistory({ copyId, value }: { copyId: string; value: number }) {
  const { t } = useTranslation();
  const { data: history, isPaused, isError, refetch } = useCopyHistory(copyId);
  if (history) {
    const today = formatIsoDate(new Date());
    const pastPoints = history.items.filter((point) => point.date < today);
    return (
      <ValueChart points={[...pastPoints, { date: today, value }]} initialRange="year" hasScale />
    );
  }
  if (isPaused) return <Text variant="secondary">{t("collection.detail.historyOffline")}</Text>;
  if (isError) {
    return (
      <XStack flexWrap="wrap" columnGap={6}>
        <Text variant="secondary">{t("collection.detail.historyFailed")}</Text>
        <TextLink label={t("common.retry")} onPress={() => void refetch()} />
      </XStack>
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={146} borderRadius="$control" />
    </SkeletonGroup>
  );
}
