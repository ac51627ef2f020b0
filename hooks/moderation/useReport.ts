// Reports a listing or a user to the moderators.
import { api } from "@/stores/api";
import { invalidateRoutes } from "@/stores/queryClient";

export function useCreateReport() {
  // This report may be the one that hides the listing from the feed.
  return api.useMutation("post", "/reports", {
    onSuccess: () => void invalidateRoutes("/listings"),
  });
}
