// Starts a mail to an address, or copies the address on a phone that has no mail app.
import { useTranslation } from "react-i18next";

import { useDevice } from "@/device/context";
import { showToast } from "@/stores/toast";

export function useOpenMail(): (email: string) => Promise<void> {
  const { t } = useTranslation();
  const { browser, sharing } = useDevice();
  return async (email) => {
    try {
      await browser.openUrl(`mailto:${email}`);
    } catch {
      await sharing.copyText(email);
      showToast(t("accounts.about.addressCopied", { email }), { tone: "info" });
    }
  };
}
