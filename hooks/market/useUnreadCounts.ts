// The counts on the messages, notifications and orders buttons. Each is 0 until it is known.
import { api } from "@/stores/api";

interface UnreadCounts {
  messageCount: number;
  notificationCount: number;
  /** Orders that have an unread notification. */
  orderCount: number;
}

export function useUnreadCounts(): UnreadCounts {
  const messages = api.useQuery("get", "/messages/unread").data;
  const notifications = api.useQuery("get", "/notifications/unread").data;
  return {
    messageCount: messages?.unreadCount ?? 0,
    notificationCount: notifications?.unreadCount ?? 0,
    orderCount: notifications?.unreadOrderCount ?? 0,
  };
}
