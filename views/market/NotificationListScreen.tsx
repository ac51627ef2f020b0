// What happened to the user's orders, listings, wishlist and account, newest first.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import {
  EmptyState,
  IconButton,
  IconCircle,
  PagedList,
  Row,
  Screen,
  Text,
  YStack,
  type IconName,
  type Tone,
} from "@/components/ui";
import {
  useMarkNotificationRead,
  useMarkNotificationsRead,
  useNotifications,
} from "@/hooks/market/useNotifications";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useUnreadCounts } from "@/hooks/market/useUnreadCounts";
import { useFormat } from "@/locales/useFormat";
import { showErrorToast } from "@/stores/toast";

const CATEGORY_ICONS: Record<Schemas["NotificationCategory"], { icon: IconName; tone: Tone }> = {
  orders: { icon: "cube-outline", tone: "orange" },
  messages: { icon: "chatbubble-outline", tone: "green" },
  wishlist: { icon: "heart-outline", tone: "red" },
  moderation: { icon: "shield-checkmark-outline", tone: "purple" },
  account: { icon: "person-outline", tone: "blue" },
};

function useOpenTarget(): (type: Schemas["NotificationTargetType"], id: string) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();
  return (type, id) => {
    markRead.mutate(id);
    if (type === "order") navigation.navigate("OrderDetail", { orderId: id });
    if (type === "listing") navigation.navigate("ListingDetail", { listingId: id });
    if (type === "thread") navigation.navigate("Thread", { threadId: id });
    if (type === "game") navigation.navigate("GameDetail", { gameId: id });
  };
}

function NotificationRow({ notification }: { notification: Schemas["NotificationResponse"] }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const openTarget = useOpenTarget();
  const markRead = useMarkNotificationRead(notification.id);
  const { targetType, targetId, isRead } = notification;

  function getPressHandler() {
    if (targetType && targetId) return () => openTarget(targetType, targetId);
    return isRead ? undefined : () => markRead.mutate(undefined, { onError: showErrorToast });
  }

  const unreadDot = (
    <YStack
      accessible
      role="img"
      aria-label={t("market.notifications.unread")}
      width={9}
      height={9}
      borderRadius="$round"
      backgroundColor="$accent"
    />
  );
  return (
    <Row
      title={notification.title}
      leading={
        <YStack alignSelf="flex-start" marginTop={2}>
          <IconCircle {...CATEGORY_ICONS[notification.category]} />
        </YStack>
      }
      trailing={isRead ? null : unreadDot}
      onPress={getPressHandler()}
    >
      <Text fontSize={14} lineHeight={20}>
        {notification.body}
      </Text>
      <Text variant="secondary" marginTop={2}>
        {formatRelativeTime(notification.createdAt)}
      </Text>
    </Row>
  );
}

export function NotificationListScreen() {
  const { t } = useTranslation();
  const notifications = useOnlineOnly(useNotifications());
  const { notificationCount } = useUnreadCounts();
  const markRead = useMarkNotificationsRead();
  const markAllReadButton = (
    <IconButton
      icon="checkmark-done"
      label={t("market.notifications.markAllRead")}
      onPress={() => markRead.mutate(null, { onError: showErrorToast })}
    />
  );
  return (
    <Screen
      title={t("market.notifications.title")}
      isScrollable={false}
      actions={notificationCount > 0 && markAllReadButton}
    >
      <PagedList
        query={notifications}
        getKey={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("market.notifications.emptyTitle")}
            message={t("market.notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
