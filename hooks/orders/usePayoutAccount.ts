// The bank account that receives the user's sales.
import { useMutation } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { api, apiClient } from "@/stores/api";
import { invalidateRoutes } from "@/stores/queryClient";
import { runWithReauthentication } from "@/stores/reauthentication";

export function usePayoutAccount() {
  return api.useQuery("get", "/me/payout-account");
}

export function useSavePayoutAccount() {
  return useMutation({
    mutationFn: (body: Schemas["SavePayoutAccountRequest"]) =>
      runWithReauthentication(() => readData(apiClient.PUT("/me/payout-account", { body }))),
    onSuccess: () => invalidateRoutes("/me", "/copies/{copy_id}/listing-draft"),
    // The mutation's variables hold the full IBAN.
    gcTime: 0,
  });
}
