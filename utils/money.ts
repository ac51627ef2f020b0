// Formats and parses amounts, which are integer cents of euro.
import type { Language } from "./language";
import { getNumberFormat, getSign } from "./numbers";

const AMOUNT_PATTERN = /^(\d{0,9})(?:[.,](\d{0,2}))?$/;

/** 18900 gives "189,00 €". */
export function formatMoney(cents: number, language: Language): string {
  return getNumberFormat(language, "currency", 2).format(cents / 100);
}

/** Leaves out zero cents: 18900 gives "189 €", and 18950 gives "189,50 €". */
export function formatPrice(cents: number, language: Language): string {
  return getNumberFormat(language, "currency", cents % 100 === 0 ? 0 : 2).format(cents / 100);
}

/** 21400 gives "+214,00 €". */
export function formatMoneyChange(cents: number, language: Language): string {
  return getSign(cents) + formatMoney(Math.abs(cents), language);
}

/** The editable form of an amount, with no currency sign or grouping: 1250 gives "12,50". */
export function formatMoneyInput(cents: number, language: Language): string {
  const text = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return language === "fr" ? text.replace(".", ",") : text;
}

/** Returns cents, null for blank text, or NaN for text that is not an amount. */
export function parseMoneyInput(text: string): number | null {
  const compactText = text.replace(/[\s€]/g, "");
  if (compactText === "") return null;
  const [, euros = "", decimals = ""] = AMOUNT_PATTERN.exec(compactText) ?? [];
  if (euros === "" && decimals === "") return NaN;
  return Number(euros) * 100 + Number(decimals.padEnd(2, "0"));
}
