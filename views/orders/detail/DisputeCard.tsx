// What the buyer reported, then the moderator's ruling and how to contest it.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PhotoStrip } from "@/components/PhotoStrip";
import { Card, IconCircle, Notice, Text, XStack } from "@/components/ui";
import { useAbout } from "@/hooks/accounts/useAccountSettings";
import { useOpenMail } from "@/hooks/accounts/useOpenMail";

interface DisputeCardProps {
  dispute: Schemas["DisputeResponse"];
  role: Schemas["OrderRole"];
}

function getRulingKey({ outcome, isGameReturned }: Schemas["DisputeResponse"]) {
  if (outcome === "completed") return "completed";
  return isGameReturned ? "refundedAndReturned" : "refunded";
}

function Ruling({ dispute, role }: DisputeCardProps) {
  const { t } = useTranslation();
  const contactEmail = useAbout().data?.contactEmail;
  const openMail = useOpenMail();
  return (
    <Notice
      tone="blue"
      icon="shield-checkmark-outline"
      title={t(`orders.dispute.rulings.${getRulingKey(dispute)}`)}
      message={dispute.explanation ?? t("orders.dispute.noExplanation")}
      action={
        contactEmail && role !== "moderator"
          ? { label: t("accounts.suspension.contest"), onPress: () => openMail(contactEmail) }
          : undefined
      }
    />
  );
}

export function DisputeCard({ dispute, role }: DisputeCardProps) {
  const { t } = useTranslation();
  const isAnswerExpected = role === "seller" && dispute.reason !== "chargeback";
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
        <Ruling dispute={dispute} role={role} />
      ) : (
        <Text variant="secondary">
          {t(isAnswerExpected ? "orders.dispute.answerExpected" : "orders.dispute.pending")}
        </Text>
      )}
    </Card>
  );
}
