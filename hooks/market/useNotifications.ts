// The notification list, and marking it read.
import { useMutation } from "@tanstack/react-query";

import { api, apiClient } from "@/stores/api";
import { cursorPagingOptions, invalidateRoutes } from "@/stores/queryClient";

export function useNotifications() {
  return api.useInfiniteQuery("get", "/notifications", {}, cursorPagingOptions);
}

/** `mutate(targetId)` marks the notifications about one order or listing; `mutate(null)`, all. */
export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: (targetId: string | null) =>
      apiClient.POST("/notifications/read", { body: { targetId } }),
    onSuccess: () => invalidateRoutes("/notifications"),
  });
}

/** For a notification that has no target. */
export function useMarkNotificationRead(notificationId: string) {
  return useMutation({
    mutationFn: () => apiClient.POST("/notifications/read", { body: { notificationId } }),
    onSuccess: () => invalidateRoutes("/notifications"),
  });
}
