// Turns an order into the steps of its timeline, as its buyer or its seller reads them.
import type { TFunction } from "i18next";

import type { Order } from "@/hooks/orders/useOrders";
import type { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

export interface TimelineStep {
  state: "done" | "current" | "upcoming" | "stopped";
  title: string;
  detail: string;
  trackingUrl?: string | null;
}

interface Wording {
  t: TFunction;
  format: ReturnType<typeof useFormat>;
  otherPartyName: string;
}

type Dispute = NonNullable<Order["dispute"]>;
type StepBuilder = (order: Order, wording: Wording) => TimelineStep | null;

const FINAL_PAYOUT_STATES: Record<string, TimelineStep["state"]> = {
  succeeded: "done",
  charged_back: "stopped",
};

function isClosed(order: Order): boolean {
  return order.status === "cancelled" || order.status === "refunded";
}

/** A chargeback can open a dispute on an order that is already completed or cancelled. */
function isDisputedAfterEnding({ dispute, completedAt, closedAt }: Order): boolean {
  const endedAt = completedAt ?? closedAt;
  return dispute !== null && endedAt !== null && new Date(dispute.createdAt) > new Date(endedAt);
}

function getSide(order: Order): "buyer" | "seller" {
  return order.role === "seller" ? "seller" : "buyer";
}

const buildPaymentStep: StepBuilder = (order, { t, format }) => {
  if (order.paidAt) {
    const detail = format.formatDateTime(order.paidAt);
    return { state: "done", title: t("orders.statuses.paid"), detail };
  }
  if (!order.deadlineAt) return null;
  const detail = t("orders.timeline.payBy", { time: format.formatTime(order.deadlineAt) });
  return { state: "current", title: t("orders.timeline.awaitingPayment"), detail };
};

const buildShippingStep: StepBuilder = (order, { t, format, otherPartyName: name }) => {
  if (order.shippedAt) {
    const carrier = order.carrier !== "other" && order.carrier;
    return {
      state: "done",
      title: t("orders.statuses.shipped"),
      detail: joinDetails(
        format.formatDay(order.shippedAt),
        carrier && t(`orders.carriers.${carrier}`),
      ),
      trackingUrl: order.trackingUrl,
    };
  }
  if (order.status === "paid" && order.deadlineAt) {
    const date = format.formatDateTime(order.deadlineAt);
    return {
      state: "current",
      title: t(`orders.timeline.${getSide(order)}.shipTitle`, { name }),
      detail: t(`orders.timeline.${getSide(order)}.shipBy`, { date }),
    };
  }
  if (order.status !== "pending_payment") return null;
  return {
    state: "upcoming",
    title: t("orders.timeline.shipping"),
    detail: t("orders.timeline.afterPayment"),
  };
};

const buildReceiptStep: StepBuilder = (order, { t, format, otherPartyName: name }) => {
  const side = getSide(order);
  if (order.completedAt) {
    const detail = format.formatDay(order.completedAt);
    return { state: "done", title: t("orders.statuses.completed"), detail };
  }
  if (order.status === "shipped" && order.deadlineAt) {
    return {
      state: "current",
      title: t(`orders.timeline.${side}.awaitingReceipt`, { name }),
      detail: t(`orders.timeline.${side}.confirmBy`, { date: format.formatDay(order.deadlineAt) }),
    };
  }
  if (isClosed(order) || order.status === "disputed") return null;
  return {
    state: "upcoming",
    title: t("orders.timeline.receipt"),
    detail: t(`orders.timeline.${side}.afterDelivery`, { name }),
  };
};

function describeDispute(dispute: Dispute, { t, format }: Wording): TimelineStep {
  if (dispute.resolvedAt) {
    const detail = format.formatDay(dispute.resolvedAt);
    return { state: "done", title: t("orders.timeline.disputeClosed"), detail };
  }
  const detail = t("orders.timeline.disputeSince", { date: format.formatDay(dispute.createdAt) });
  return { state: "current", title: t("orders.timeline.disputeOpen"), detail };
}

const buildDisputeStep: StepBuilder = (order, wording) =>
  order.dispute && !isDisputedAfterEnding(order) ? describeDispute(order.dispute, wording) : null;

const buildLateDisputeStep: StepBuilder = (order, wording) =>
  order.dispute && isDisputedAfterEnding(order) ? describeDispute(order.dispute, wording) : null;

const buildCancellationStep: StepBuilder = (order, { t, format }) => {
  if (!order.cancellationReason || !order.closedAt) return null;
  const reason = t(`orders.cancellationReasons.${order.cancellationReason}`);
  const detail = joinDetails(format.formatDay(order.closedAt), reason);
  return { state: "stopped", title: t("orders.statuses.cancelled"), detail };
};

const buildRefundStep: StepBuilder = (order, { t, format, otherPartyName: name }) => {
  // An order that was charged back after its completion has a payout and no refund of its own.
  const status = order.refundStatus ?? (order.chargebackStatus === "lost" ? "charged_back" : null);
  if (!isClosed(order) || !status) return null;
  const isDone = status === "succeeded" || status === "charged_back";
  return {
    state: isDone ? "done" : "current",
    title: t(`orders.refund.${status}.title`),
    detail:
      order.role === "seller"
        ? t("orders.timeline.refundTo", { amount: format.formatMoney(order.total), name })
        : t(`orders.refund.${status}.detail`),
  };
};

const buildPayoutStep: StepBuilder = (order, { t, format }) => {
  if (order.role !== "seller" || isClosed(order)) return null;
  const amount = format.formatMoney(order.sellerProceeds);
  if (order.payoutStatus) {
    return {
      state: FINAL_PAYOUT_STATES[order.payoutStatus] ?? "current",
      title: t(`orders.payout.${order.payoutStatus}.title`),
      detail: t(`orders.payout.${order.payoutStatus}.detail`, { amount }),
    };
  }
  if (order.completedAt || order.status === "disputed") return null;
  const detail = t("orders.timeline.payoutAfterReceipt", { amount });
  return { state: "upcoming", title: t("orders.timeline.payout"), detail };
};

const buildRatingStep: StepBuilder = (order, { t, format, otherPartyName: name }) => {
  const title = t("orders.timeline.rating");
  if (order.givenRating) {
    return { state: "done", title, detail: format.formatDay(order.givenRating.createdAt) };
  }
  if (order.actions.includes("rate")) {
    return { state: "current", title, detail: t("orders.timeline.rateNow", { name }) };
  }
  if (order.role === "moderator" || order.dispute || order.completedAt || isClosed(order))
    return null;
  return { state: "upcoming", title, detail: t("orders.timeline.rateLater", { name }) };
};

const STEP_BUILDERS = [
  buildPaymentStep,
  buildShippingStep,
  buildDisputeStep,
  buildReceiptStep,
  buildCancellationStep,
  buildLateDisputeStep,
  buildRefundStep,
  buildPayoutStep,
  buildRatingStep,
];

export function buildTimelineSteps(order: Order, wording: Wording): TimelineStep[] {
  return STEP_BUILDERS.flatMap((buildStep) => buildStep(order, wording) ?? []);
}
