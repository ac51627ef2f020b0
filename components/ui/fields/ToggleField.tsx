// A switch or a checkbox of a form. Place it in a RowGroup.
import { useController, type FieldValues } from "react-hook-form";

import { ToggleRow, type ToggleRowProps } from "../ToggleRow";
import type { FieldBinding } from "./Field";

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values> & Omit<ToggleRowProps, "value" | "onChange" | "error">) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ToggleRow
      {...rowProps}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
