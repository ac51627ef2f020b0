// A search input with a button that clears it.
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { Input, type InputProps } from "./Input";
import { Touchable } from "./Touchable";

import { MAX_SEARCH_LENGTH } from "@/constants/limits";

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable aria-label={t("common.clear")} onPress={() => props.onChangeText("")} hitSlop={13}>
      <Icon name="close-circle" size={18} color="textSecondary" />
    </Touchable>
  );
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      isCompact
      leading={<Icon name="search" size={17} color="textSecondary" />}
      trailing={props.value !== "" && clearButton}
      {...props}
    />
  );
}
