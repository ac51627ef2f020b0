// A text field of a form. With `secureTextEntry` it gets a button that reveals the password.
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Icon } from "../Icon";
import { Input, type InputProps } from "../Input";
import { Touchable } from "../Touchable";
import { Field, type BoundFieldProps } from "./Field";

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  secureTextEntry,
  ...inputProps
}: BoundFieldProps<Values> & InputProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <Touchable
      aria-label={t(isRevealed ? "common.form.hidePassword" : "common.form.showPassword")}
      onPress={() => setIsRevealed(!isRevealed)}
      hitSlop={12}
    >
      <Icon name={isRevealed ? "eye-off-outline" : "eye-outline"} color="textSecondary" />
    </Touchable>
  );
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry && revealButton}
        {...inputProps}
      />
    </Field>
  );
}
