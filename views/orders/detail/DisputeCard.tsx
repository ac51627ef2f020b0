// What the buyer reported, and the moderator's ruling.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PhotoStrip } from "@/components/PhotoStrip";
import { Card, IconCircle, Notice, Text, XStack } from "@/components/ui";

function getRulingKey({ outcome, isGameReturned }: Schemas["DisputeResponse"]) {
  if (outcome === "completed") return "completed";
  return isGameReturned ? "refundedAndReturned" : "refunded";
}

export function DisputeCard({ dispute }: { dispute: Schemas["DisputeResponse"] }) {
  const { t } = useTranslation();
  return (
    <Card gap={10} padding={14}>
      <XStack alignItems="center" gap={12}>
        <IconCircle icon="alert" tone="red" />
        <Text bold flex={1}>
          {t(`orders.disputeReasons.${dispute.reason}`)}
        </Text>
      </XStack>
      {dispute.description ? <Text>{dispute.description}</Text> : null}
      <PhotoStrip photoUrls={dispute.photoUrls} />
      {dispute.outcome ? (
        <Notice
          tone="blue"
          icon="shield-checkmark-outline"
          title={t(`orders.dispute.rulings.${getRulingKey(dispute)}`)}
          message={dispute.explanation ?? t("orders.dispute.noExplanation")}
        />
      ) : (
        <Text variant="secondary">{t("orders.dispute.pending")}</Text>
      )}
    </Card>
  );
}
