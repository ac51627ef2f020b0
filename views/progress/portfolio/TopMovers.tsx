// The copies whose price rose or fell by the most euros in 30 days.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CopyRanking } from "./CopyRanking";

import type { Schemas } from "@/api/types";
import {
  Card,
  SectionHeader,
  SegmentedControl,
  Text,
  useIsTextLarge,
  YStack,
} from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

const DIRECTIONS = ["up", "down"] as const;

type Direction = (typeof DIRECTIONS)[number];

function MarketChange({ marketChange, marketChangeRatio }: Schemas["PortfolioCopy"]) {
  const { formatMoneyChange, formatPercentChange } = useFormat();
  const isTextLarge = useIsTextLarge();
  return (
    <YStack alignItems={isTextLarge ? "flex-start" : "flex-end"}>
      <Text bold numeric color={marketChange < 0 ? "$loss" : "$gain"}>
        {formatMoneyChange(marketChange)}
      </Text>
      {marketChangeRatio !== null && (
        <Text variant="secondary" numeric>
          {formatPercentChange(marketChangeRatio)}
        </Text>
      )}
    </YStack>
  );
}

export function TopMovers({ portfolio }: { portfolio: Schemas["PortfolioResponse"] }) {
  const { t } = useTranslation();
  const movers = { up: portfolio.topGainers, down: portfolio.topLosers };
  const [chosenDirection, setChosenDirection] = useState<Direction>();
  const direction = chosenDirection ?? DIRECTIONS.find((value) => movers[value].length > 0);
  if (!direction) return null;
  return (
    <>
      <SectionHeader title={t("progress.portfolio.movers")} />
      <SegmentedControl
        label={t("progress.portfolio.movers")}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`progress.portfolio.directions.${value}`),
        }))}
        value={direction}
        onChange={setChosenDirection}
      />
      {movers[direction].length > 0 ? (
        <CopyRanking
          copies={movers[direction]}
          renderScore={(copy) => <MarketChange {...copy} />}
        />
      ) : (
        <Card>
          <Text color="$textSecondary">{t(`progress.portfolio.noMovers.${direction}`)}</Text>
        </Card>
      )}
    </>
  );
}
