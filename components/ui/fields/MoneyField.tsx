// An amount in a form. Its value is cents, null when blank, or NaN while the text is not an amount.
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { Input, type InputProps } from "../Input";
import { Text } from "../Text";
import { Field, type BoundFieldProps } from "./Field";

import { useLanguage } from "@/locales/useFormat";
import { formatMoneyInput, parseMoneyInput } from "@/utils/money";

export function MoneyField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: BoundFieldProps<Values> & InputProps) {
  const language = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState("");
  const cents: number | null = value ?? null;
  // The typed text ("12,") is kept as long as it stands for the value, which the form can also set.
  const isTypedTextCurrent = Object.is(parseMoneyInput(typedText), cents);
  const formattedText = cents === null ? "" : formatMoneyInput(cents, language);

  function changeText(text: string) {
    setTypedText(text);
    onChange(parseMoneyInput(text));
  }

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        inputMode="decimal"
        maxLength={14}
        value={isTypedTextCurrent ? typedText : formattedText}
        onChangeText={changeText}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        trailing={<Text color="$textSecondary">€</Text>}
        {...inputProps}
      />
    </Field>
  );
}
