// The queue of disputes: the complaint and its photos, the order, the conversation, the ruling.
import { useTranslation } from "react-i18next";

import { Conversation } from "./Conversation";
import type { DecisionPrompt } from "./DecisionSheet";
import { OrderEvidence } from "./OrderEvidence";
import { ReviewQueue } from "./ReviewQueue";

import type { Schemas } from "@/api/types";
import { PhotoStrip } from "@/components/PhotoStrip";
import { Card, Notice, SectionHeader, Text, YStack } from "@/components/ui";
import { decideDispute } from "@/hooks/moderation/decisions";
import { useDisputeMessages, useDisputeQueue } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

type DisputeCase = Schemas["DisputeCaseResponse"];

// In the order of their buttons, which matches the payout queue.
const OUTCOMES = ["refunded", "completed"] as const;

export function DisputeReviewScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  function getPrompts({ order, allowedOutcomes, asksGameReturn }: DisputeCase): DecisionPrompt[] {
    return OUTCOMES.filter((outcome) => allowedOutcomes.includes(outcome)).map((outcome) => {
      const isRefund = outcome === "refunded";
      return {
        key: isRefund ? "refund_order" : "complete_order",
        variant: isRefund ? "danger" : "success",
        question: isRefund && asksGameReturn ? t("moderation.disputes.gameReturned") : undefined,
        sendRequest: (explanation, isGameReturned) =>
          decideDispute(order.id, { outcome, explanation, isGameReturned }),
      };
    });
  }

  return (
    <ReviewQueue
      queue="disputes"
      query={useDisputeQueue()}
      getId={({ dispute }) => dispute.id}
      describeItem={({ order }) => joinDetails(order.game.title, formatMoney(order.total))}
      renderItem={(disputeCase) => <DisputeCaseView {...disputeCase} />}
      getPrompts={getPrompts}
    />
  );
}

function DisputeCaseView({ order, dispute }: DisputeCase) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const messages = useDisputeMessages(order.id);
  return (
    <>
      <Card gap={10}>
        <YStack>
          <Text variant="heading">{t(`orders.disputeReasons.${dispute.reason}`)}</Text>
          <Text variant="secondary">
            {joinDetails(order.buyer?.displayName, formatRelativeTime(dispute.createdAt))}
          </Text>
        </YStack>
        {dispute.description ? <Text>{dispute.description}</Text> : null}
        <PhotoStrip photoUrls={dispute.photoUrls} />
      </Card>
      {order.chargebackStatus && (
        <Notice
          icon="card-outline"
          message={t(`moderation.disputes.chargebacks.${order.chargebackStatus}`)}
        />
      )}
      <SectionHeader title={t("moderation.order.title")} />
      <OrderEvidence order={order} />
      <Conversation query={messages} subject={order.seller} peerName={order.buyer?.displayName} />
    </>
  );
}
