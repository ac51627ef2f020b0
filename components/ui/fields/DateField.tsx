// A date in a form, chosen with the platform's picker. Its value is "YYYY-MM-DD" or null.
import { XStack, YStack } from "@tamagui/stacks";
import dayjs from "dayjs";
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { Sheet } from "../Sheet";
import { Field, type BoundFieldProps } from "./Field";
import { PickerButton } from "./PickerButton";

import { useDevice } from "@/device/context";
import { useLanguage } from "@/locales/useFormat";
import { formatDate, formatIsoDate } from "@/utils/dates";
import { INTL_LOCALES } from "@/utils/language";

export function DateField<Values extends FieldValues>({
  control,
  name,
  maximumDate,
  ...labelProps
}: BoundFieldProps<Values> & { maximumDate?: Date }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { datePicker } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(() => new Date());

  function saveDate(date: Date) {
    field.onChange(formatIsoDate(date));
    setIsOpen(false);
  }

  function openPicker() {
    const value = dayjs(field.value ?? undefined).toDate();
    if (datePicker.kind === "dialog")
      return datePicker.open({ value, maximumDate, onChange: saveDate });
    setDraftDate(value);
    setIsOpen(true);
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <XStack alignItems="center" gap={8}>
        <YStack flex={1}>
          <PickerButton
            label={labelProps.label}
            valueText={field.value ? formatDate(field.value, language) : undefined}
            icon="calendar-outline"
            isInvalid={fieldState.invalid}
            onPress={openPicker}
          />
        </YStack>
        {labelProps.isOptional && field.value ? (
          <IconButton
            icon="close"
            label={t("common.clear")}
            backgroundColor="$field"
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </XStack>
      {datePicker.kind === "inline" && (
        <Sheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title={labelProps.label}
          footer={<Button label={t("common.confirm")} onPress={() => saveDate(draftDate)} />}
        >
          <YStack alignItems="center">
            <datePicker.Calendar
              value={draftDate}
              maximumDate={maximumDate}
              locale={INTL_LOCALES[language]}
              onChange={setDraftDate}
            />
          </YStack>
        </Sheet>
      )}
    </Field>
  );
}
