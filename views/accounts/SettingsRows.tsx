// The Profil tab's settings card.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, Row, RowGroup } from "@/components/ui";
import { getCountryName } from "@/locales/countries";
import { useLanguage } from "@/locales/useFormat";
import { setLanguage } from "@/stores/language";
import { useProfile } from "@/stores/profile";
import { LANGUAGES, type Language } from "@/utils/language";

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES: Record<Language, string> = { fr: "Français", en: "English" };

export function SettingsRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, country } = useProfile();
  const language = useLanguage();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t("accounts.fields.displayName")}
          value={displayName}
          onPress={() => navigation.navigate("ProfileForm")}
        />
        <Row
          icon="location-outline"
          title={t("accounts.fields.country")}
          value={getCountryName(country, language)}
          onPress={() => navigation.navigate("ProfileForm")}
        />
        <Row
          icon="language-outline"
          title={t("accounts.settings.language")}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <Row
          icon="cash-outline"
          title={t("accounts.settings.currency")}
          value={t("accounts.settings.euro")}
        />
        <Row
          icon="mail-outline"
          title={t("accounts.mail.title")}
          onPress={() => navigation.navigate("MailPreferences")}
        />
        <Row
          icon="lock-closed-outline"
          title={t("accounts.security.title")}
          onPress={() => navigation.navigate("AccountSecurity")}
        />
        <Row
          icon="information-circle-outline"
          title={t("accounts.about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
        title={t("accounts.settings.language")}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}
