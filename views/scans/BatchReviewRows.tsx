// The rows of a batch under review: a game to tick, or a scan to identify.
import { useTranslation } from "react-i18next";

import { BatchEntryRow } from "./BatchEntryRow";

import { Button, Icon, Text, TextLink, Touchable, XStack } from "@/components/ui";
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
  const price = entry.game.prices[condition];
  const trailing = (
    <XStack alignItems="center" marginRight={-8}>
      {price !== null && (
        <Text bold numeric color={isChecked ? "$text" : "$textSecondary"}>
          {formatPrice(price)}
        </Text>
      )}
      <Touchable
        role="checkbox"
        aria-label={t("scans.batch.include", { title: entry.game.title })}
        aria-checked={isChecked}
        padding={8}
        onPress={props.onToggle}
      >
        <Icon
          name={isChecked ? "checkmark-circle" : "ellipse-outline"}
          size={28}
          color={isChecked ? "gain" : "textSecondary"}
        />
      </Touchable>
    </XStack>
  );
  return (
    <BatchEntryRow entry={entry} trailing={trailing}>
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
