// Turns an error into the user's words. The server's technical `detail` is never shown.
import { en } from "./en";
import { fr } from "./fr";
import { getLanguage } from "./i18n";

import { ApiError } from "@/api/errors";

const TRANSLATIONS = { fr, en };

const CODES_BY_STATUS: Record<number, keyof typeof fr.common.errors> = {
  401: "unauthorized",
  403: "forbidden",
  404: "not_found",
  409: "conflict",
  413: "too_large",
  422: "invalid_input",
  429: "rate_limited",
  500: "server_error",
  503: "server_error",
};

/** Looks `code` up in the `errors` of every area, then falls back on the HTTP status. */
export function getErrorCodeMessage(code: string, status: number | null = null): string {
  const translation = TRANSLATIONS[getLanguage()];
  const messages = new Map<string, string>(
    Object.values(translation).flatMap((area) => Object.entries<string>(area.errors)),
  );
  return messages.get(code) ?? translation.common.errors[CODES_BY_STATUS[status ?? 0] ?? "unknown"];
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getErrorCodeMessage(error.code, error.status)
    : getErrorCodeMessage("unknown");
}
