// The form fields of an account, with their labels, keyboards and autofill hints.
import { useMemo } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MIN_PASSWORD_LENGTH } from "./schemas";

import { SelectField, TextField } from "@/components/ui";
import type { FieldBinding } from "@/components/ui/fields/Field";
import { listCountryOptions } from "@/locales/countries";
import { useLanguage } from "@/locales/useFormat";

interface AccountFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label?: string;
  hint?: string;
  autoFocus?: boolean;
  /** Makes the return key move to the next field, with the keyboard still open. */
  onNext?: () => void;
  /** Makes the return key submit the form. */
  onSubmit?: () => void;
}

function AccountTextField<Values extends FieldValues>({
  onNext,
  onSubmit,
  ...fieldProps
}: AccountFieldProps<Values> & Parameters<typeof TextField<Values>>[0]) {
  return (
    <TextField
      autoCorrect={false}
      returnKeyType={onNext ? "next" : onSubmit ? "go" : "done"}
      submitBehavior={onNext ? "submit" : "blurAndSubmit"}
      onSubmitEditing={() => (onNext ?? onSubmit)?.()}
      {...fieldProps}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <AccountTextField
      label={t("accounts.fields.email")}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: AccountFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation();
  return (
    <AccountTextField
      label={t("accounts.fields.password")}
      hint={isNew ? t("common.validation.minLength", { limit: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <AccountTextField
      label={t("accounts.fields.displayName")}
      hint={t("accounts.fields.displayNameHint")}
      autoComplete="nickname"
      {...props}
    />
  );
}

export function CountryField<Values extends FieldValues>(
  props: FieldBinding<Values> & { hint?: string },
) {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useMemo(() => listCountryOptions(language), [language]);
  return <SelectField label={t("accounts.fields.country")} options={options} {...props} />;
}
