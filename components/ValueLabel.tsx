// An amount at the end of a row, with its change under it.
import { useTranslation } from "react-i18next";

import { Text, YStack } from "./ui";

import { useFormat } from "@/locales/useFormat";

interface ValueLabelProps {
  /** Null when the value is unknown. */
  cents: number | null;
  /** 0.062 for +6.2%. */
  changeRatio?: number | null;
}

export function ValueLabel({ cents, changeRatio }: ValueLabelProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercentChange } = useFormat();
  if (cents === null) {
    return (
      <Text variant="secondary" textAlign="right" maxWidth={84}>
        {t("common.noPrice")}
      </Text>
    );
  }
  return (
    <YStack alignItems="flex-end">
      <Text bold numeric>
        {formatMoney(cents)}
      </Text>
      {changeRatio ? (
        <Text variant="secondary" numeric color={changeRatio > 0 ? "$gain" : "$loss"}>
          {formatPercentChange(changeRatio)}
        </Text>
      ) : null}
    </YStack>
  );
}
