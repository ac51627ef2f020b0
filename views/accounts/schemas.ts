// The rules of the account fields that several forms share. The server applies the same ones.
import { z } from "zod";

import { i18n } from "@/locales/i18n";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_DISPLAY_NAME_LENGTH = 40;

export const emailSchema = z.string().trim().pipe(z.email());
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH)
  .regex(/[\p{L}\p{N}\p{S}]/u, { error: () => i18n.t("accounts.fields.invalidDisplayName") });
