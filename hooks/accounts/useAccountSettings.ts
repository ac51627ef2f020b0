// Changes to the user's own account: profile, address, password, personal data and deletion.
import { useMutation } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import { api, apiClient, transferClient } from "@/stores/api";
import { invalidateRoutes, queryClient } from "@/stores/queryClient";
import { runWithReauthentication } from "@/stores/reauthentication";
import { endSession, updateSessionProfile, useSessionStore } from "@/stores/session";
import { getAccountStorage } from "@/stores/storage";
import { getOfflineData } from "@/sync/runtime";
import { formatIsoDate } from "@/utils/dates";

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (body: Schemas["ProfileUpdateRequest"]) =>
      readData(apiClient.PATCH("/me", { body })),
    // Updates are sent one after the other, so the last one is the one that stays.
    scope: { id: "profile" },
    onSuccess(profile) {
      queryClient.setQueryData(api.queryOptions("get", "/me").queryKey, profile);
      updateSessionProfile(profile);
    },
  });
}

export function useChangeEmail() {
  return useMutation({
    mutationFn: (body: Schemas["EmailChangeRequest"]) =>
      runWithReauthentication(() => apiClient.PUT("/auth/email", { body })),
    onSuccess: () => void invalidateRoutes("/me"),
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: Schemas["PasswordChangeRequest"]) =>
      runWithReauthentication(() => apiClient.PUT("/auth/password", { body })),
    onSuccess: () => void invalidateRoutes("/me"),
  });
}

export function useExportPersonalData() {
  const { sharing } = useDevice();
  return useMutation({
    async mutationFn() {
      const content = await runWithReauthentication(() =>
        readData(transferClient.GET("/me/export", { parseAs: "arrayBuffer" })),
      );
      await sharing.shareFile({
        name: `vitrine-${formatIsoDate(new Date())}.json`,
        mimeType: "application/json",
        content: new Uint8Array(content),
      });
    },
  });
}

export function useDeletionBlockers() {
  return api.useQuery("get", "/me/deletion-blockers", undefined, { staleTime: 0 });
}

export function useDeleteAccount() {
  const { files } = useDevice();
  return useMutation({
    async mutationFn() {
      const userId = useSessionStore.getState().profile?.id;
      await runWithReauthentication(() => transferClient.DELETE("/me"));
      await endSession();
      if (!userId) return;
      getOfflineData(userId, files).collection.discardQueue();
      getAccountStorage(userId).clearAll();
    },
    onError: () => void invalidateRoutes("/me/deletion-blockers"),
  });
}

export function useAbout() {
  return api.useQuery("get", "/about");
}
