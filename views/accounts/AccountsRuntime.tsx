// Mounted while a user is signed in: language sync and the re-authentication sheet.
import { useEffect } from "react";

import { ReauthenticationSheet } from "./ReauthenticationSheet";

import { useUpdateProfile } from "@/hooks/accounts/useAccountSettings";
import { useLanguage } from "@/locales/useFormat";
import { useIsOnline } from "@/stores/connection";
import { invalidateRoutes } from "@/stores/queryClient";
import { useSessionStore } from "@/stores/session";

/** Mail and notifications follow the app's language, even if it was changed offline. */
function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  useEffect(() => {
    // The profile is not a dependency: two phones in two languages would update it in a loop.
    if (!isOnline || useSessionStore.getState().profile?.language === language) return;
    updateProfile({ language }, { onSuccess: () => void invalidateRoutes("/notifications") });
  }, [language, isOnline, updateProfile]);
}

export function AccountsRuntime() {
  useLanguageSync();
  return <ReauthenticationSheet />;
}
