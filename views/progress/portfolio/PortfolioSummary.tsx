// The collection's value, and its gain against the purchase prices.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, DetailLine, Separator, Text, XStack, YStack } from "@/components/ui";
import { useValuation } from "@/hooks/collection/useValuation";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

/** Says how much of the total is the owner's estimate, and how many copies it leaves out. */
function TotalCoverage() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { ownEstimateValue = 0, unvaluedCount = 0 } = useValuation()?.summary ?? {};
  const text = joinDetails(
    ownEstimateValue > 0 &&
      t("collection.value.ownEstimate", { amount: formatPrice(ownEstimateValue) }),
    unvaluedCount > 0 && t("collection.value.unvalued", { count: unvaluedCount }),
  );
  return text ? <Text variant="secondary">{text}</Text> : null;
}

function PurchaseGain({ purchases }: { purchases: Schemas["PurchaseGain"] }) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange, formatPercentChange } = useFormat();
  const { copyCount, cost, value, gain, gainRatio } = purchases;
  const isLoss = gain < 0;
  const color = isLoss ? "$loss" : "$gain";
  return (
    <YStack
      marginTop={12}
      padding={12}
      borderRadius="$control"
      backgroundColor={isLoss ? "$redTint" : "$greenTint"}
    >
      <Text variant="secondary" color="$text">
        {t(isLoss ? "progress.portfolio.lossTitle" : "progress.portfolio.gainTitle")}
      </Text>
      <XStack flexWrap="wrap" alignItems="baseline" columnGap={8}>
        <Text variant="subtitle" color={color}>
          {formatMoneyChange(gain)}
        </Text>
        {gainRatio !== null && (
          <Text bold color={color}>
            {formatPercentChange(gainRatio)}
          </Text>
        )}
      </XStack>
      <Text variant="secondary">{t("progress.portfolio.gainScope", { count: copyCount })}</Text>
      <Separator marginVertical={8} backgroundColor="$track" />
      <DetailLine label={t("progress.portfolio.cost")} value={formatMoney(cost)} />
      <DetailLine label={t("progress.portfolio.value")} value={formatMoney(value)} />
    </YStack>
  );
}

export function PortfolioSummary({ portfolio }: { portfolio: Schemas["PortfolioResponse"] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { copyCount, totalValue, purchases } = portfolio;
  return (
    <Card>
      <Text variant="secondary">
        {joinDetails(t("progress.portfolio.total"), t("progress.gameCount", { count: copyCount }))}
      </Text>
      <Text variant="total" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(totalValue)}
      </Text>
      <TotalCoverage />
      {purchases.copyCount > 0 ? (
        <PurchaseGain purchases={purchases} />
      ) : (
        <YStack marginTop={12} padding={12} borderRadius="$control" backgroundColor="$tile">
          <Text variant="secondary">{t("progress.portfolio.noPurchases")}</Text>
        </YStack>
      )}
    </Card>
  );
}
