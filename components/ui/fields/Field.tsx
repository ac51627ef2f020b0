// The label above a form control, and the error or hint under it.
import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

import { joinDetails } from "@/utils/text";

interface LabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props that bind a field to react-hook-form. */
export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

export type BoundFieldProps<Values extends FieldValues> = FieldBinding<Values> & LabelProps;

interface FieldProps extends LabelProps {
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, isOptional, error, children }: FieldProps) {
  const { t } = useTranslation();
  const note = error ?? hint;
  useAnnouncement(error && joinDetails(label, error));
  return (
    <YStack gap={6}>
      <Text variant="secondary" color="$text">
        {label}
        {isOptional && <Text variant="secondary"> · {t("common.form.optional")}</Text>}
      </Text>
      {children}
      {note ? (
        <Text
          variant="secondary"
          role={error ? "alert" : undefined}
          color={error ? "$loss" : "$textSecondary"}
        >
          {note}
        </Text>
      ) : null}
    </YStack>
  );
}
