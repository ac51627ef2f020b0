// A choice in a form, among a few options that are all visible.
import { useController, type FieldValues } from "react-hook-form";

import type { Option } from "../OptionSheet";
import { SegmentedControl } from "../SegmentedControl";
import { Field, type BoundFieldProps } from "./Field";

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: BoundFieldProps<Values> & { options: Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <SegmentedControl
        size="large"
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
