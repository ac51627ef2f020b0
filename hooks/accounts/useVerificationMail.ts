// Sends the link that verifies the user's e-mail address again.
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { apiClient } from "@/stores/api";
import { useProfile } from "@/stores/profile";
import { showErrorToast, showToast } from "@/stores/toast";

/** Reports its own outcome in a toast. */
export function useResendVerificationMail() {
  const { t } = useTranslation();
  const { email } = useProfile();
  return useMutation({
    mutationFn: () => apiClient.POST("/auth/verification-mail"),
    onSuccess: () => showToast(t("accounts.verification.sent", { email })),
    onError: showErrorToast,
  });
}
