// The rules of the form that creates a game. Its output is the request body.
import { z } from "zod";

import { REGIONS } from "@/constants/regions";
import { i18n } from "@/locales/i18n";
import { normalizeBarcode } from "@/utils/barcodes";

export const MAX_TITLE_LENGTH = 200;
const MIN_RELEASE_YEAR = 1970;

const getMaxReleaseYear = () => new Date().getFullYear() + 1;

function isReleaseYear(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_RELEASE_YEAR && year <= getMaxReleaseYear();
}

export const gameFormSchema = z.object({
  title: z
    .string()
    .trim()
    .max(MAX_TITLE_LENGTH)
    .regex(/[\p{L}\p{N}]/u, { error: () => i18n.t("catalog.create.invalidTitle") }),
  consoleId: z.string().min(1, { error: () => i18n.t("catalog.create.invalidConsole") }),
  region: z.enum(REGIONS),
  releaseYear: z
    .string()
    .trim()
    .transform((text) => (text === "" ? null : Number(text)))
    .refine((year) => year === null || isReleaseYear(year), {
      error: () =>
        i18n.t("catalog.create.invalidYear", { min: MIN_RELEASE_YEAR, max: getMaxReleaseYear() }),
    }),
  barcode: z
    .string()
    .trim()
    .refine((text) => text === "" || normalizeBarcode(text) !== null, {
      error: () => i18n.t("catalog.create.invalidBarcode"),
    })
    .transform(normalizeBarcode),
});
