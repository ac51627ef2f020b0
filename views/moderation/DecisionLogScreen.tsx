// Every moderation decision, newest first. One whose effect lasts can be reversed.
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDecisionPrompt } from "./useDecisionPrompt";

import type { Schemas } from "@/api/types";
import {
  Button,
  EmptyState,
  IconCircle,
  PagedList,
  Screen,
  SegmentedControl,
  Tag,
  Text,
  XStack,
  YStack,
  type IconName,
  type Tone,
} from "@/components/ui";
import { ROW_PADDING } from "@/components/ui/Row";
import { reverseDecision } from "@/hooks/moderation/decisions";
import { useDecisionLog } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { formatBarcode } from "@/utils/barcodes";
import { joinDetails } from "@/utils/text";

type Decision = Schemas["DecisionResponse"];
type ReversalAction = NonNullable<Decision["reversalAction"]>;

const ACTION_ICONS: Record<Decision["action"], { icon: IconName; tone: Tone }> = {
  auto_hide_listing: { icon: "eye-off-outline", tone: "orange" },
  hide_listing: { icon: "eye-off-outline", tone: "red" },
  unhide_listing: { icon: "eye-outline", tone: "green" },
  dismiss_reports: { icon: "archive-outline", tone: "neutral" },
  reopen_reports: { icon: "flag-outline", tone: "orange" },
  suspend_user: { icon: "ban-outline", tone: "red" },
  lift_suspension: { icon: "person-outline", tone: "green" },
  complete_order: { icon: "scale-outline", tone: "green" },
  refund_order: { icon: "scale-outline", tone: "orange" },
  release_payout: { icon: "wallet-outline", tone: "green" },
  refund_payout: { icon: "wallet-outline", tone: "orange" },
  exclude_sale: { icon: "trending-up-outline", tone: "orange" },
  include_sale: { icon: "trending-up-outline", tone: "green" },
  approve_game: { icon: "game-controller-outline", tone: "green" },
  reject_game: { icon: "game-controller-outline", tone: "neutral" },
  merge_game: { icon: "git-merge-outline", tone: "blue" },
  approve_barcode: { icon: "barcode-outline", tone: "green" },
  reject_barcode: { icon: "barcode-outline", tone: "neutral" },
  approve_photo: { icon: "camera-outline", tone: "green" },
  reject_photo: { icon: "camera-outline", tone: "neutral" },
};

function describeSubject({ subjectName, gameTitle, gtin }: Decision, t: TFunction): string {
  return joinDetails(
    subjectName ?? t("moderation.deletedAccount"),
    gameTitle,
    gtin && formatBarcode(gtin),
  );
}

export function DecisionLogScreen() {
  const { t } = useTranslation();
  const [reversibleOnly, setReversibleOnly] = useState(false);
  const decisions = useDecisionLog(reversibleOnly);
  const { openPrompt, promptSheet } = useDecisionPrompt();

  function promptReversal(decision: Decision, key: ReversalAction) {
    const sendRequest = (explanation: string) => reverseDecision(decision.id, explanation);
    openPrompt(
      { id: decision.id, description: describeSubject(decision, t) },
      { key, variant: "primary", sendRequest },
    );
  }

  return (
    <Screen title={t("moderation.log.title")} isScrollable={false}>
      <PagedList
        query={decisions}
        getKey={(decision) => decision.id}
        renderItem={(decision) => <DecisionRow decision={decision} onReverse={promptReversal} />}
        header={
          <SegmentedControl
            label={t("moderation.log.title")}
            value={reversibleOnly}
            onChange={setReversibleOnly}
            options={[
              { value: false, label: t("moderation.log.all") },
              { value: true, label: t("moderation.log.reversible") },
            ]}
          />
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={t("moderation.log.emptyTitle")}
            message={t("moderation.log.emptyMessage")}
          />
        }
      />
      {promptSheet}
    </Screen>
  );
}

interface DecisionRowProps {
  decision: Decision;
  onReverse: (decision: Decision, action: ReversalAction) => void;
}

function DecisionRow({ decision, onReverse }: DecisionRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { action, explanation, reversalAction } = decision;
  return (
    <XStack gap={12} padding={ROW_PADDING}>
      <IconCircle {...ACTION_ICONS[action]} />
      <YStack flex={1} gap={2}>
        <Text bold>{t(`moderation.log.actions.${action}`)}</Text>
        <Text fontSize={14}>{describeSubject(decision, t)}</Text>
        {explanation ? <Text variant="secondary">{explanation}</Text> : null}
        <Text variant="caption" color="$textSecondary">
          {joinDetails(decision.moderatorName, formatDateTime(decision.createdAt))}
        </Text>
        {decision.reversedAt && (
          <Tag icon="arrow-undo-outline" label={t("moderation.log.reversed")} />
        )}
        {reversalAction && (
          <Button
            size="small"
            variant="secondary"
            icon="arrow-undo-outline"
            alignSelf="flex-start"
            marginTop={6}
            label={t(`moderation.prompts.${reversalAction}.button`)}
            onPress={() => onReverse(decision, reversalAction)}
          />
        )}
      </YStack>
    </XStack>
  );
}
