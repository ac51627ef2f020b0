// The current language, and the formatters of utils/ bound to it.
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import * as dates from "@/utils/dates";
import { isLanguage, type Language } from "@/utils/language";
import * as money from "@/utils/money";
import * as numbers from "@/utils/numbers";

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : "fr";
}

function bindFormatters(language: Language) {
  return {
    formatMoney: (cents: number) => money.formatMoney(cents, language),
    formatPrice: (cents: number) => money.formatPrice(cents, language),
    formatMoneyChange: (cents: number) => money.formatMoneyChange(cents, language),
    formatNumber: (value: number, fractionDigits?: number) =>
      numbers.formatNumber(value, language, fractionDigits),
    formatPercent: (ratio: number, fractionDigits?: number) =>
      numbers.formatPercent(ratio, language, fractionDigits),
    formatPercentChange: (ratio: number) => numbers.formatPercentChange(ratio, language),
    formatDate: (date: dates.DateInput) => dates.formatDate(date, language),
    formatDay: (date: dates.DateInput) => dates.formatDay(date, language),
    formatShortDay: (date: dates.DateInput) => dates.formatShortDay(date, language),
    formatMonth: (date: dates.DateInput) => dates.formatMonth(date, language),
    formatTime: dates.formatTime,
    formatDateTime: (date: dates.DateInput) => dates.formatDateTime(date, language),
    formatRelativeTime: (date: dates.DateInput) => dates.formatRelativeTime(date, language),
  };
}

export function useFormat(): ReturnType<typeof bindFormatters> {
  const language = useLanguage();
  return useMemo(() => bindFormatters(language), [language]);
}
