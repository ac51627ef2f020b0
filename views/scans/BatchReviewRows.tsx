// The rows of a batch under review: a game to tick, or a scan to identify.
import { useTranslation } from "react-i18next";

import { BatchEntryRow } from "./BatchEntryRow";

import { Button, Icon, Text, TextLink, Touchable, useIsTextLarge, YStack } from "@/components/ui";
import type { Condition } from "@/constants/conditions";
import { useFormat } from "@/locales/useFormat";
import type { BatchEntry, IdentifiedEntry } from "@/stores/scanBatch";

interface IdentifiedEntryRowProps {
  entry: IdentifiedEntry;
  condition: Condition;
  isChecked: boolean;
  onToggle: () => void;
  onChange: () => void;
}

export function IdentifiedEntryRow({
  entry,
  condition,
  isChecked,
  ...props
}: IdentifiedEntryRowProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  // With large text, a price under the checkbox would push both below the title.
  const isTextLarge = useIsTextLarge();
  const price = entry.game.prices[condition];
  const priceLabel = price !== null && (
    <Text variant="secondary" bold numeric color={isChecked ? "$text" : "$textSecondary"}>
      {formatPrice(price)}
    </Text>
  );
  const trailing = (
    <YStack alignItems="center">
      <Touchable
        role="checkbox"
        aria-label={t("scans.batch.include", { title: entry.game.title })}
        aria-checked={isChecked}
        paddingHorizontal={8}
        hitSlop={{ top: 10, bottom: 10 }}
        onPress={props.onToggle}
      >
        <Icon
          name={isChecked ? "checkmark-circle" : "ellipse-outline"}
          size={28}
          color={isChecked ? "gain" : "textSecondary"}
        />
      </Touchable>
      {!isTextLarge && priceLabel}
    </YStack>
  );
  return (
    <BatchEntryRow entry={entry} trailing={trailing}>
      {isTextLarge && priceLabel}
      <TextLink label={t("scans.change")} onPress={props.onChange} />
    </BatchEntryRow>
  );
}

interface UnidentifiedEntryRowProps {
  entry: BatchEntry;
  onIdentify: () => void;
  onRemove: () => void;
}

export function UnidentifiedEntryRow({ entry, onIdentify, onRemove }: UnidentifiedEntryRowProps) {
  const { t } = useTranslation();
  const identifyButton = (
    <Button
      size="small"
      variant="secondary"
      label={t("scans.batch.identify")}
      onPress={onIdentify}
    />
  );
  return (
    <BatchEntryRow entry={entry} trailing={identifyButton}>
      <TextLink label={t("scans.batch.remove")} onPress={onRemove} />
    </BatchEntryRow>
  );
}
