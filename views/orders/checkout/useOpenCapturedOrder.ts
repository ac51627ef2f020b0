// Replaces checkout with the order once money was taken, whether it was kept or refunded.
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/device/context";
import type { Order } from "@/hooks/orders/useOrders";
import { showToast } from "@/stores/toast";

export function useOpenCapturedOrder(order: Order | undefined, allowLeaving: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const capturedOrderId =
    order?.paidAt || (order?.closedAt && order.refundStatus) ? order.id : null;

  const openOrder = useEffectEvent((orderId: string) => {
    if (order?.status === "paid") {
      playHaptic("success");
      showToast(t("orders.checkout.paid"));
    }
    allowLeaving();
    navigation.dispatch(StackActions.replace("OrderDetail", { orderId }));
  });

  useEffect(() => {
    if (capturedOrderId) openOrder(capturedOrderId);
  }, [capturedOrderId]);
}
