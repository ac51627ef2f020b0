// Country names, from Unicode CLDR. Hermes has no Intl.DisplayNames.
import { getLocales } from "expo-localization";

import englishNames from "./en/countries.json";
import frenchNames from "./fr/countries.json";

import type { Language } from "@/utils/language";

const COUNTRY_NAMES: Record<Language, Record<string, string>> = {
  fr: frenchNames,
  en: englishNames,
};
const LEADING_COUNTRIES = ["FR", "BE", "CH", "LU", "CA"];

export function getCountryName(code: string, language: Language): string {
  return COUNTRY_NAMES[language][code] ?? code;
}

/** Options for a SelectField: the French-speaking countries first, then all others by name. */
export function listCountryOptions(language: Language): { value: string; label: string }[] {
  const toOption = (code: string) => ({ value: code, label: getCountryName(code, language) });
  const collator = new Intl.Collator(language);
  const otherOptions = Object.keys(COUNTRY_NAMES[language])
    .filter((code) => !LEADING_COUNTRIES.includes(code))
    .map(toOption)
    .sort((first, second) => collator.compare(first.label, second.label));
  return [...LEADING_COUNTRIES.map(toOption), ...otherOptions];
}

export function getDeviceCountry(): string {
  const regionCode = getLocales()[0]?.regionCode;
  return regionCode && regionCode in frenchNames ? regionCode : "FR";
}
