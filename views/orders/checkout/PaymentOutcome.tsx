// Tells a buyer who is back at checkout why the order is not paid.
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { Order } from "@/hooks/orders/useOrders";

const APPEARANCES = {
  expired: { tone: "orange", icon: "time-outline" },
  refused: { tone: "red", icon: "card-outline" },
  unfinished: { tone: "blue", icon: "hourglass-outline" },
} as const;

function getOutcome(order: Order): keyof typeof APPEARANCES | null {
  if (order.paidAt || order.cancellationReason === "buyer_cancelled") return null;
  if (!order.actions.includes("pay")) return "expired";
  return order.paymentStatus === "refused" ? "refused" : "unfinished";
}

export function PaymentOutcome({ order }: { order: Order }) {
  const { t } = useTranslation();
  const outcome = getOutcome(order);
  if (!outcome) return null;
  return (
    <Notice
      {...APPEARANCES[outcome]}
      title={t(`orders.checkout.outcomes.${outcome}.title`)}
      message={t(`orders.checkout.outcomes.${outcome}.message`)}
    />
  );
}
