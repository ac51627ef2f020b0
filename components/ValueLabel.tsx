// An amount at the end of a row, with its change under it.
import { useTranslation } from "react-i18next";

import { Text, useIsTextLarge, YStack } from "./ui";

import { useFormat } from "@/locales/useFormat";

const STACKED_LAYOUT = { alignItems: "flex-end" } as const;
const INLINE_LAYOUT = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "center",
  columnGap: 8,
  maxWidth: "100%",
} as const;

interface ValueLabelProps {
  /** Null when the value is unknown. */
  cents: number | null;
  /** 0.062 for +6.2%. */
  changeRatio?: number | null;
}

export function ValueLabel({ cents, changeRatio }: ValueLabelProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercentChange } = useFormat();
  // With large text the label has a line of its own, under the row's title.
  const isTextLarge = useIsTextLarge();
  if (cents === null) {
    return (
      <Text variant="secondary" textAlign="right" maxWidth={isTextLarge ? "100%" : 84}>
        {t("common.noPrice")}
      </Text>
    );
  }
  return (
    <YStack {...(isTextLarge ? INLINE_LAYOUT : STACKED_LAYOUT)}>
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
