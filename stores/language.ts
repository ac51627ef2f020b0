// The language that the user chose. Until they choose, the phone's language applies.
import type { Locale } from "expo-localization";

import { deviceStorage } from "./storage";

import { i18n } from "@/locales/i18n";
import { isLanguage, type Language } from "@/utils/language";

const LANGUAGE_KEY = "language";

export function restoreLanguage(deviceLocales: Locale[]): void {
  const preferredLanguages = [
    deviceStorage.getString(LANGUAGE_KEY),
    ...deviceLocales.map((locale) => locale.languageCode),
  ];
  void i18n.changeLanguage(preferredLanguages.find(isLanguage) ?? "en");
}

export function setLanguage(language: Language): void {
  deviceStorage.set(LANGUAGE_KEY, language);
  void i18n.changeLanguage(language);
}
