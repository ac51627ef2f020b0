// One order: its timeline, its amounts, and the actions that its status allows.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { OrderSkeleton } from "../OrderSkeleton";
import { OrderActions } from "./OrderActions";
import { OrderSummary } from "./OrderSummary";
import { RatingSheet } from "./RatingSheet";

import { IconButton, QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useMarkNotificationsRead } from "@/hooks/market/useNotifications";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useOrder } from "@/hooks/orders/useOrders";

export function OrderDetailScreen({ route, navigation }: ScreenProps<"OrderDetail">) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const cachedQuery = useOrder(orderId);
  const query = useOnlineOnly(cachedQuery);
  const order = query.data;
  const [isRating, setIsRating] = useState(false);

  const { mutate: markNotificationsRead } = useMarkNotificationsRead();
  const updatedAt = order?.updatedAt;
  useEffect(() => {
    if (updatedAt) markNotificationsRead(orderId);
  }, [markNotificationsRead, orderId, updatedAt]);

  const { listingId, buyerId } = order ?? {};
  const messageButton = listingId && buyerId && order?.role !== "moderator" && (
    <IconButton
      icon="chatbubble-outline"
      label={t("orders.detail.message")}
      onPress={() => navigation.navigate("Thread", { listingId, buyerId })}
    />
  );

  return (
    <Screen
      title={t("orders.detail.title")}
      actions={messageButton}
      onRefresh={query.refetch}
      footer={
        order?.actions.length ? (
          <OrderActions order={order} onRate={() => setIsRating(true)} />
        ) : null
      }
    >
      <QueryView query={query} skeleton={<OrderSkeleton />}>
        {(loadedOrder) => <OrderSummary order={loadedOrder} />}
      </QueryView>
      {/* From the cache, so that a dropped connection keeps the comment being typed. */}
      {cachedQuery.data && (
        <RatingSheet
          order={cachedQuery.data}
          isOpen={isRating}
          onClose={() => setIsRating(false)}
        />
      )}
    </Screen>
  );
}
