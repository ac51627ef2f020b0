// The rows of a conversation: a bubble with its day and time, or with its sending status.
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { Bubble } from "./Bubble";

import type { Schemas } from "@/api/types";
import { Text, TextLink, XStack, YStack } from "@/components/ui";
import type { Outbox, UnsentMessage } from "@/hooks/market/useOutbox";
import { useFormat } from "@/locales/useFormat";

type Message = Schemas["MessageResponse"];

/** Consecutive messages of one sender share a time while they are this close. */
const MAX_GROUP_GAP_MINUTES = 5;
/** Keeps the touch areas of two links apart. */
const LINK_GAP = 26;

function DayLabel({ instant }: { instant: string }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();

  function getLabel(): string {
    if (dayjs().isSame(instant, "day")) return t("market.threads.today");
    if (dayjs().subtract(1, "day").isSame(instant, "day")) return t("market.threads.yesterday");
    return formatDay(instant);
  }

  return (
    <Text variant="secondary" textAlign="center" marginVertical={8}>
      {getLabel()}
    </Text>
  );
}

interface DeliveredRowProps {
  message: Message;
  olderMessage: Message | undefined;
  newerMessage: Message | undefined;
  peer: Schemas["ThreadPeer"];
}

export function DeliveredRow({ message, olderMessage, newerMessage, peer }: DeliveredRowProps) {
  const { formatTime } = useFormat();
  const { text, sentAt, senderId } = message;
  const isOwn = senderId !== peer.id;
  const isFirstOfDay = !olderMessage || !dayjs(sentAt).isSame(olderMessage.sentAt, "day");
  const isLastOfGroup =
    newerMessage?.senderId !== senderId ||
    dayjs(newerMessage.sentAt).diff(sentAt, "minute") > MAX_GROUP_GAP_MINUTES;
  return (
    <YStack gap={3} paddingBottom={isLastOfGroup ? 8 : 3}>
      {isFirstOfDay && <DayLabel instant={sentAt} />}
      <Bubble text={text} senderName={isOwn ? undefined : peer.displayName} />
      {isLastOfGroup && (
        <Text
          variant="caption"
          color="$textSecondary"
          textAlign={isOwn ? "right" : "left"}
          paddingHorizontal={4}
        >
          {formatTime(sentAt)}
        </Text>
      )}
    </YStack>
  );
}

export function UnsentRow({ message, outbox }: { message: UnsentMessage; outbox: Outbox }) {
  const { t } = useTranslation();
  const hasFailed = message.status === "failed";
  return (
    <YStack gap={3} paddingBottom={8}>
      <Bubble text={message.text} hasFailed={hasFailed} />
      <XStack
        alignItems="center"
        justifyContent="flex-end"
        flexWrap="wrap"
        columnGap={LINK_GAP}
        paddingHorizontal={4}
      >
        <Text variant="caption" color={hasFailed ? "$loss" : "$textSecondary"}>
          {t(`market.threads.${message.status}`)}
        </Text>
        {hasFailed && (
          <XStack alignItems="center" gap={LINK_GAP} minHeight={36}>
            <TextLink
              label={t("common.delete")}
              onPress={() => outbox.discardMessage(message.id)}
            />
            <TextLink label={t("common.retry")} onPress={() => outbox.retryMessage(message)} />
          </XStack>
        )}
      </XStack>
    </YStack>
  );
}
