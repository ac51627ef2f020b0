// Formats counts and ratios.
import { INTL_LOCALES, type Language } from "./language";

// Building a formatter is slow on Hermes, and lists format thousands of values.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getNumberFormat(
  language: Language,
  style: "decimal" | "percent" | "currency",
  fractionDigits: number,
): Intl.NumberFormat {
  const cacheKey = `${language} ${style} ${fractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(INTL_LOCALES[language], {
      style,
      currency: "EUR",
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

/** Hermes on iOS lacks Intl's `signDisplay`, so the sign is added to the formatted magnitude. */
export function getSign(value: number): string {
  if (value === 0) return "";
  return value > 0 ? "+" : "−";
}

export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  return getNumberFormat(language, "decimal", fractionDigits).format(value);
}

/** 0.6 gives "60 %". */
export function formatPercent(ratio: number, language: Language, fractionDigits = 0): string {
  return getNumberFormat(language, "percent", fractionDigits).format(ratio);
}

/** 0.062 gives "+6,2 %". */
export function formatPercentChange(ratio: number, language: Language): string {
  const roundedRatio = Math.round(ratio * 1000) / 1000;
  return getSign(roundedRatio) + formatPercent(Math.abs(roundedRatio), language, 1);
}
