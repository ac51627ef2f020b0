// Form validation in the user's language: zod's messages, and the schema of an amount.
import { z } from "zod";

import { getLanguage, i18n } from "./i18n";

import { formatPrice } from "@/utils/money";

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === "" || issue.input === null || issue.input === undefined) {
    return i18n.t("common.validation.required");
  }
  if (issue.code === "too_small" && issue.origin === "string") {
    return i18n.t("common.validation.minLength", { limit: Number(issue.minimum) });
  }
  if (issue.code === "too_big" && issue.origin === "string") {
    return i18n.t("common.validation.maxLength", { limit: Number(issue.maximum) });
  }
  if (issue.code === "invalid_format" && issue.format === "email") {
    return i18n.t("common.validation.email");
  }
  return i18n.t("common.validation.invalid");
}

export function installValidationMessages(): void {
  z.config({ customError: translateIssue });
}

/** The schema of a MoneyField, in cents. Add `.nullable()` when the field is optional. */
export function buildMoneySchema(minCents: number, maxCents: number): z.ZodNumber {
  const formatLimit = (cents: number) => ({ limit: formatPrice(cents, getLanguage()) });
  return z
    .number({
      error: ({ input }) => (Number.isNaN(input) ? i18n.t("common.validation.amount") : undefined),
    })
    .min(minCents, { error: () => i18n.t("common.validation.minAmount", formatLimit(minCents)) })
    .max(maxCents, { error: () => i18n.t("common.validation.maxAmount", formatLimit(maxCents)) });
}
