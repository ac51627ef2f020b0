// A choice in a form, made in a sheet.
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { OptionSheet, type Option } from "../OptionSheet";
import { Field, type BoundFieldProps } from "./Field";
import { PickerButton } from "./PickerButton";

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: BoundFieldProps<Values> & { options: Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        valueText={options.find((option) => option.value === field.value)?.label}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
