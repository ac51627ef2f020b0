// The i18next instance. Keys are type-checked against the French text: `t("common.retry")`.
import "intl-pluralrules"; // Hermes has no Intl.PluralRules.

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { fr } from "./fr";

import { isLanguage, type Language } from "@/utils/language";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { fr: { translation: fr }, en: { translation: en } },
  lng: "fr",
  fallbackLng: "fr",
  initAsync: false,
  // React renders text as text, so HTML escaping would only corrupt apostrophes.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : "fr";
}
