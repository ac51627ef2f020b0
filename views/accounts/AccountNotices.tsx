// The notices of a suspended account and of an unverified address.
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useAbout } from "@/hooks/accounts/useAccountSettings";
import { useOpenMail } from "@/hooks/accounts/useOpenMail";
import { useVerificationActions } from "@/hooks/accounts/useVerificationActions";
import { useFormat } from "@/locales/useFormat";
import { useProfile } from "@/stores/profile";

export function SuspensionNotice({ suspendedAt }: { suspendedAt: string }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { suspensionReason } = useProfile();
  const contactEmail = useAbout().data?.contactEmail;
  const openMail = useOpenMail();
  return (
    <Notice
      tone="red"
      icon="ban-outline"
      title={t("accounts.suspension.title", { date: formatDay(suspendedAt) })}
      message={t("accounts.suspension.message", { reason: suspensionReason ?? "" })}
      action={
        contactEmail
          ? { label: t("accounts.suspension.contest"), onPress: () => openMail(contactEmail) }
          : undefined
      }
    />
  );
}

export function VerificationNotice() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const actions = useVerificationActions();
  return (
    <Notice
      tone="blue"
      icon="mail-outline"
      title={t("accounts.verification.title")}
      message={t("accounts.verification.message", { email })}
      {...actions}
    />
  );
}
