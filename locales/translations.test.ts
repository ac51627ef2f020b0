import { en } from "./en";
import { getErrorMessage } from "./errorMessages";
import { fr } from "./fr";

import { ApiError } from "@/api/errors";

function listPlaceholders(translation: object, prefix = ""): string[] {
  return Object.entries(translation).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${prefix}${key}.`);
    // A singular can spell out its count in one language only.
    const names = [...value.matchAll(/\{\{(\w+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== "count");
    return names.map((name) => `${prefix}${key}: ${name}`);
  });
}

test("English and French use the same placeholders", () => {
  expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(fr)));
});

test("an error code is translated by the area that declares it", () => {
  expect(getErrorMessage(new ApiError("email_taken", 409, "detail"))).toBe(
    fr.accounts.errors.email_taken,
  );
});

test("an undeclared error code falls back on its HTTP status", () => {
  expect(getErrorMessage(new ApiError("constructor", 429, "detail"))).toBe(
    fr.common.errors.rate_limited,
  );
});

test("the message of an unexpected exception is never shown", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe(fr.common.errors.unknown);
});
