// One button for each action that the server offers on an order, the main one first.
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { useOtherPartyName } from "../otherParty";

import { Button } from "@/components/ui";
import { useDevice } from "@/device/context";
import { useClaimCopy, useUpdateOrder, type Order } from "@/hooks/orders/useOrders";
import { useFormat } from "@/locales/useFormat";
import { requestConfirmation } from "@/stores/confirmation";
import { showErrorToast, showToast } from "@/stores/toast";

type OrderAction = Order["actions"][number];

export function OrderActions({ order, onRate }: { order: Order; onRate: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const { formatMoney } = useFormat();
  const name = useOtherPartyName(order);
  const updateOrder = useUpdateOrder(order.id);
  const claimCopy = useClaimCopy(order.id);
  const orderId = order.id;

  async function confirmReceipt() {
    const isConfirmed = await requestConfirmation({
      title: t("orders.confirmations.receipt.title"),
      message: t("orders.confirmations.receipt.message", { name }),
      confirmLabel: t("orders.confirmations.receipt.confirm"),
    });
    if (!isConfirmed) return;
    await updateOrder.mutateAsync({ status: "completed" });
    playHaptic("success");
  }

  async function cancelOrder() {
    const kind = order.role === "seller" ? "sale" : "reservation";
    const isConfirmed = await requestConfirmation({
      title: t(`orders.confirmations.${kind}.title`),
      message: t(`orders.confirmations.${kind}.message`, { name, total: formatMoney(order.total) }),
      confirmLabel: t(`orders.confirmations.${kind}.confirm`),
      cancelLabel: t("common.back"),
      isDestructive: true,
    });
    if (isConfirmed) await updateOrder.mutateAsync({ status: "cancelled" });
  }

  async function addToCollection() {
    const { copyId } = await claimCopy.mutateAsync();
    playHaptic("success");
    const onPress = () => navigation.navigate("CopyDetail", { copyId });
    showToast(t("orders.detail.claimed"), { action: { label: t("orders.detail.see"), onPress } });
  }

  const buttons: Record<OrderAction, Omit<ComponentProps<typeof Button>, "label">> = {
    pay: {
      icon: "lock-closed",
      onPress: () =>
        navigation.dispatch(StackActions.replace("Checkout", { listingId: order.listingId })),
    },
    ship: {
      icon: "cube-outline",
      onPress: () => navigation.navigate("OrderShipment", { orderId }),
    },
    confirm_receipt: {
      variant: "success",
      icon: "checkmark",
      isLoading: updateOrder.isPending,
      onPress: () => confirmReceipt().catch(showErrorToast),
    },
    claim_copy: {
      icon: "add",
      isLoading: claimCopy.isPending,
      onPress: () => addToCollection().catch(showErrorToast),
    },
    rate: {
      variant: order.actions[0] === "rate" ? "primary" : "plain",
      icon: "star-outline",
      onPress: onRate,
    },
    open_dispute: {
      variant: "plainDanger",
      onPress: () => navigation.navigate("OrderDispute", { orderId }),
    },
    cancel: {
      variant: "plainDanger",
      isLoading: updateOrder.isPending,
      onPress: () => cancelOrder().catch(showErrorToast),
    },
  };

  return order.actions.map((action) => (
    <Button key={action} label={t(`orders.actions.${action}`, { name })} {...buttons[action]} />
  ));
}
