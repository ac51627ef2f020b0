// Which notifications also arrive by e-mail. Each switch is saved at once.
import { useTranslation } from "react-i18next";

import { IntroCard } from "./IntroCard";

import type { Profile } from "@/api/types";
import { RowGroup, Screen, Text, ToggleRow } from "@/components/ui";
import { useUpdateProfile } from "@/hooks/accounts/useAccountSettings";
import { useProfile } from "@/stores/profile";
import { showErrorToast } from "@/stores/toast";

type MailCategory = Profile["mutedMailCategories"][number];

const CATEGORIES: MailCategory[] = ["orders", "messages", "wishlist"];

export function MailPreferencesScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const pendingCategories = updateProfile.isPending
    ? updateProfile.variables.mutedMailCategories
    : null;
  const mutedCategories = pendingCategories ?? profile.mutedMailCategories;

  function setCategoryEnabled(category: MailCategory, isEnabled: boolean) {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    const mutedMailCategories = isEnabled ? otherCategories : [...otherCategories, category];
    updateProfile.mutate({ mutedMailCategories }, { onError: showErrorToast });
  }

  return (
    <Screen title={t("accounts.mail.title")}>
      <IntroCard
        icon="mail-outline"
        title={t("accounts.mail.heading")}
        message={t("accounts.mail.message", { email: profile.email })}
      />
      <RowGroup>
        {CATEGORIES.map((category) => (
          <ToggleRow
            key={category}
            label={t(`accounts.mail.categories.${category}.label`)}
            hint={t(`accounts.mail.categories.${category}.hint`)}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t("accounts.mail.required")}</Text>
    </Screen>
  );
}
