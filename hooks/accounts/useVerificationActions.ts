// What a user can do about an unverified e-mail address: get the link again, or correct it.
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { apiClient } from "@/stores/api";
import { useProfile } from "@/stores/profile";
import { showErrorToast, showToast } from "@/stores/toast";

/** Spread the result into a Notice. */
export function useVerificationActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useProfile();
  const resendMail = useMutation({
    mutationFn: () => apiClient.POST("/auth/verification-mail"),
    onSuccess: () => showToast(t("accounts.verification.sent", { email })),
    onError: showErrorToast,
  });
  return {
    action: { label: t("accounts.verification.resend"), onPress: () => resendMail.mutate() },
    secondaryAction: {
      label: t("accounts.verification.correct"),
      onPress: () => navigation.navigate("EmailForm"),
    },
  };
}
