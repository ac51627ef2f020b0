// A field-shaped button that shows a value and opens its picker.
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "../Icon";
import { FIELD_LAYOUT } from "../Input";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

import { joinDetails } from "@/utils/text";

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
}

export function PickerButton({ label, valueText, icon, isInvalid, onPress }: PickerButtonProps) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={joinDetails(label, valueText)}
      onPress={onPress}
      flexDirection="row"
      borderColor={isInvalid ? "$loss" : "transparent"}
      paddingVertical={6}
      {...FIELD_LAYOUT}
    >
      <Text flex={1} fontSize={16} numberOfLines={2} color={valueText ? "$text" : "$textSecondary"}>
        {valueText ?? t("common.form.choose")}
      </Text>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}
