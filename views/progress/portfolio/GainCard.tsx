// The gain against the purchase prices or, without any, the collection's value.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, DetailLine, Separator, Text } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

export function GainCard({ portfolio }: { portfolio: Schemas["PortfolioResponse"] }) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange, formatPercentChange } = useFormat();
  const { copyCount, cost, value, gain, gainRatio } = portfolio.purchases;

  if (copyCount === 0) {
    return (
      <Card>
        <Text variant="secondary">{t("progress.portfolio.total")}</Text>
        <Text variant="total" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(portfolio.totalValue)}
        </Text>
        <Text variant="secondary">{t("progress.portfolio.noPurchases")}</Text>
      </Card>
    );
  }

  const color = gain < 0 ? "$loss" : "$gain";
  return (
    <Card>
      <Text variant="secondary">
        {t(gain < 0 ? "progress.portfolio.lossTitle" : "progress.portfolio.gainTitle")}
      </Text>
      <Text variant="total" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatMoneyChange(gain)}
      </Text>
      <Text variant="secondary">
        {gainRatio !== null && (
          <Text variant="secondary" color={color}>
            {formatPercentChange(gainRatio)}{" "}
          </Text>
        )}
        {t("progress.portfolio.gainScope", { count: copyCount })}
      </Text>
      <Separator marginVertical={10} />
      <DetailLine label={t("progress.portfolio.cost")} value={formatMoney(cost)} />
      <DetailLine label={t("progress.portfolio.value")} value={formatMoney(value)} />
    </Card>
  );
}
