// The value of a batch in the condition that all of its games will get.
import { useTranslation } from "react-i18next";

import { Card, SegmentedControl, Text } from "@/components/ui";
import { CONDITIONS, type Condition } from "@/constants/conditions";
import { useFormat } from "@/locales/useFormat";
import type { Game } from "@/sync/types";

interface BatchSummaryProps {
  games: Game[];
  condition: Condition;
  onChangeCondition: (condition: Condition) => void;
}

export function BatchSummary({ games, condition, onChangeCondition }: BatchSummaryProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const prices = games.flatMap((game) => game.prices[condition] ?? []);
  const unvaluedCount = games.length - prices.length;
  const hasNoPrice = games.length > 0 && prices.length === 0;
  return (
    <Card>
      <Text variant="secondary">{t("scans.batch.value")}</Text>
      <Text variant={hasNoPrice ? "heading" : "total"}>
        {hasNoPrice
          ? t("common.noPrice")
          : formatPrice(prices.reduce((total, price) => total + price, 0))}
      </Text>
      {unvaluedCount > 0 && !hasNoPrice && (
        <Text variant="secondary">{t("scans.batch.unvalued", { count: unvaluedCount })}</Text>
      )}
      <Text variant="secondary" marginTop={12} marginBottom={6}>
        {t("scans.batch.condition")}
      </Text>
      <SegmentedControl
        size="large"
        label={t("scans.batch.condition")}
        options={CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) }))}
        value={condition}
        onChange={onChangeCondition}
      />
    </Card>
  );
}
