// An order in the list: its game, the other party, its status and what the user must do next.
import { useTranslation } from "react-i18next";

import { useOtherPartyName } from "./otherParty";

import { GameRow } from "@/components/GameRow";
import { Tag, Text, type Tone } from "@/components/ui";
import type { Order } from "@/hooks/orders/useOrders";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

const STATUS_TONES: Record<Order["status"], Tone> = {
  pending_payment: "neutral",
  paid: "blue",
  shipped: "blue",
  completed: "green",
  disputed: "red",
  cancelled: "neutral",
  refunded: "neutral",
};

// By priority. Cancelling and disputing are possible, but never expected.
const EXPECTED_ACTIONS = ["pay", "ship", "confirm_receipt", "claim_copy", "rate"] as const;

export function OrderRow({ order, onPress }: { order: Order; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDay } = useFormat();
  const expectedAction = EXPECTED_ACTIONS.find((action) => order.actions.includes(action));
  const refundStatus = order.status === "cancelled" && order.refundStatus;
  return (
    <GameRow
      game={order.game}
      subtitle={joinDetails(useOtherPartyName(order), formatShortDay(order.createdAt))}
      tags={
        <>
          <Tag label={t(`orders.statuses.${order.status}`)} tone={STATUS_TONES[order.status]} />
          {refundStatus && <Tag label={t(`orders.refund.${refundStatus}.title`)} />}
          {expectedAction && <Tag label={t(`orders.list.todo.${expectedAction}`)} tone="orange" />}
        </>
      }
      trailing={<Text bold>{formatMoney(order.total)}</Text>}
      onPress={onPress}
    />
  );
}
