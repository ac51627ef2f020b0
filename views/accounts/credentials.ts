// The rules and keyboard settings of the account fields that several forms share.
import { z } from "zod";

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);
export const displayNameSchema = z.string().trim().min(1).max(40);

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
