// The collection's total, its change over 30 days and its chart. The figures open the portfolio.
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { sumValues } from "../copyValues";

import { ValueChart } from "@/components/chart/ValueChart";
import { Card, Icon, Text, Touchable, XStack } from "@/components/ui";
import { useIsCollectionLoaded } from "@/hooks/collection/useOwnedCopies";
import { useValuation } from "@/hooks/collection/useValuation";
import { useFormat } from "@/locales/useFormat";
import type { ValueSummary, OwnedCopy } from "@/sync/types";
import { joinDetails } from "@/utils/text";

export function EmptyValueCard() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Card>
      <Text variant="secondary">{t("collection.value.title")}</Text>
      <Text variant="total">{formatPrice(0)}</Text>
    </Card>
  );
}

/** The total is summed on the device, so that it includes pending adds, but not refused ones. */
export const ValueCard = memo(function ValueCard({ ownedCopies }: { ownedCopies: OwnedCopy[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const isLoaded = useIsCollectionLoaded();
  const valuation = useValuation();
  const copies = ownedCopies.filter((copy) => !copy.queuedAdd?.failure);
  // Until the last page of the first sync, only the server has the whole collection.
  const { totalValue, copyCount } =
    valuation && !isLoaded
      ? valuation.summary
      : { totalValue: sumValues(copies), copyCount: copies.length };
  const points = valuation?.snapshots.map(({ date, totalValue: value }) => ({
    date,
    value: date === valuation.summary.date ? totalValue : value,
  }));

  return (
    <Card gap={4} paddingTop={14} paddingBottom={14}>
      <Touchable onPress={() => navigation.navigate("Portfolio")}>
        <XStack alignItems="center" justifyContent="space-between" gap={8}>
          <Text variant="secondary" flexShrink={1}>
            {joinDetails(
              t("collection.value.title"),
              t("collection.gameCount", { count: copyCount }),
            )}
          </Text>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </XStack>
        <Text variant="total" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totalValue)}
        </Text>
        {valuation && <ChangeLine summary={valuation.summary} totalValue={totalValue} />}
        <CoverageLine copies={copies} />
      </Touchable>
      {points && <ValueChart points={points} />}
    </Card>
  );
});

function ChangeLine({ summary, totalValue }: { summary: ValueSummary; totalValue: number }) {
  const { t } = useTranslation();
  const { formatMoneyChange, formatPercentChange } = useFormat();
  const { marketChange, marketChangeRatio } = summary;
  const change = summary.totalChange + totalValue - summary.totalValue;
  if (change === 0 && marketChange === 0) {
    return <Text variant="secondary">{t("collection.value.stable")}</Text>;
  }
  const market = marketChangeRatio
    ? t("collection.value.market", {
        amount: formatMoneyChange(marketChange),
        ratio: formatPercentChange(marketChangeRatio),
      })
    : t("collection.value.noMarket");
  return (
    <>
      <Text variant="secondary">
        <Text variant="secondary" color={change < 0 ? "$loss" : "$gain"}>
          {formatMoneyChange(change)}
        </Text>{" "}
        {t("collection.value.period")}
      </Text>
      <Text variant="secondary">{market}</Text>
    </>
  );
}

/** Says how much of the total is the owner's estimate, and how many copies it leaves out. */
function CoverageLine({ copies }: { copies: OwnedCopy[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const ownEstimateValue = sumValues(copies.filter((copy) => copy.usesOwnEstimate));
  const unvaluedCount = copies.filter((copy) => copy.value === null).length;
  const text = joinDetails(
    ownEstimateValue > 0 &&
      t("collection.value.ownEstimate", { amount: formatPrice(ownEstimateValue) }),
    unvaluedCount > 0 && t("collection.value.unvalued", { count: unvaluedCount }),
  );
  return text ? <Text variant="secondary">{text}</Text> : null;
}
