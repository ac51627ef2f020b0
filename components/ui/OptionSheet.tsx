// A sheet in which the user picks one option. A long list gets a search field.
import { XStack, YStack } from "@tamagui/stacks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

import { foldText } from "@/utils/text";

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  /** Secondary text on the right, such as a count. */
  detail?: string;
  /** Other words that find this option, such as a console's aliases. */
  keywords?: string[];
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function matchesQuery({ label, keywords = [] }: Option<unknown>, query: string): boolean {
  return [label, ...keywords].some((text) => foldText(text).includes(foldText(query.trim())));
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter((option) => matchesQuery(option, query));

  function selectOption(option: Option<Value>) {
    onChange(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClosed={() => setQuery("")}
      isTall={isSearchable}
      header={
        isSearchable && (
          <SearchField value={query} onChangeText={setQuery} placeholder={t("common.search")} />
        )
      }
    >
      <YStack role="radiogroup" aria-label={sheetProps.title} gap={2}>
        {matches.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </YStack>
      {matches.length === 0 && (
        <Text color="$textSecondary" textAlign="center" padding={24}>
          {t("common.noResults")}
        </Text>
      )}
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={10}
      minHeight="$control"
      paddingHorizontal={12}
      paddingVertical={6}
      borderRadius="$control"
      backgroundColor={isSelected ? "$greenTint" : "transparent"}
    >
      <XStack
        flex={1}
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap={10}
      >
        <Text bold={isSelected} flexShrink={1}>
          {option.label}
        </Text>
        {option.detail ? (
          <Text variant="secondary" flexShrink={1}>
            {option.detail}
          </Text>
        ) : null}
      </XStack>
      {isSelected && <Icon name="checkmark-circle" color="gain" />}
    </Touchable>
  );
}
