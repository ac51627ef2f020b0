// A thread's messages as outlined bubbles, anchored to the newest one.
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Skeleton, Text, TextLink, XStack, YStack } from "@/components/ui";
import type { Outbox, UnsentMessage } from "@/hooks/market/useOutbox";
import { useFormat } from "@/locales/useFormat";
import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";

type Message = Schemas["MessageResponse"];

interface BubbleProps {
  text: string;
  /** Absent on the user's own messages. */
  senderName?: string;
  hasFailed?: boolean;
  /** The line under the bubble. */
  children: ReactNode;
}

function Bubble({ text, senderName, hasFailed, children }: BubbleProps) {
  const { t } = useTranslation();
  const isOwn = senderName === undefined;
  // A screen reader cannot tell the sender from the bubble's side.
  const label = isOwn
    ? t("market.threads.ownMessage", { text })
    : t("market.threads.peerMessage", { name: senderName, text });
  const outlineColor = isOwn ? "$primary" : "$track";
  return (
    <YStack alignItems={isOwn ? "flex-end" : "flex-start"} gap={3} marginTop={8}>
      <YStack
        maxWidth="82%"
        paddingHorizontal={13}
        paddingVertical={9}
        borderWidth={1}
        borderRadius={18}
        borderBottomRightRadius={isOwn ? 6 : 18}
        borderBottomLeftRadius={isOwn ? 18 : 6}
        borderColor={hasFailed ? "$loss" : outlineColor}
        backgroundColor={isOwn ? "$orangeTint" : "$surface"}
      >
        <Text userSelect="text" aria-label={label}>
          {text}
        </Text>
      </YStack>
      <XStack alignItems="center" gap={14} paddingHorizontal={4}>
        {children}
      </XStack>
    </YStack>
  );
}

function DeliveredBubble({
  message,
  senderName,
  isFirstOfDay,
}: {
  message: Message;
  senderName?: string;
  isFirstOfDay: boolean;
}) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { text, sentAt } = message;
  return (
    <YStack>
      {isFirstOfDay && (
        <Text variant="secondary" textAlign="center" marginTop={14}>
          {dayjs().isSame(sentAt, "day") ? t("market.threads.today") : formatDay(sentAt)}
        </Text>
      )}
      <Bubble text={text} senderName={senderName}>
        <Text variant="caption" color="$textSecondary">
          {formatTime(sentAt)}
        </Text>
      </Bubble>
    </YStack>
  );
}

function UnsentBubble({ message, outbox }: { message: UnsentMessage; outbox: Outbox }) {
  const { t } = useTranslation();
  const hasFailed = message.status === "failed";
  return (
    <Bubble text={message.text} hasFailed={hasFailed}>
      <Text variant="caption" color={hasFailed ? "$loss" : "$textSecondary"}>
        {t(`market.threads.${message.status}`)}
      </Text>
      {hasFailed && (
        <>
          <TextLink label={t("common.delete")} onPress={() => outbox.discardMessage(message.id)} />
          <TextLink label={t("common.retry")} onPress={() => outbox.retryMessage(message)} />
        </>
      )}
    </Bubble>
  );
}

export function BubbleSkeletons() {
  return (["70%", "55%", "45%", "65%"] as const).map((width, index) => (
    <Skeleton
      key={width}
      width={width}
      height={52}
      borderRadius={18}
      alignSelf={index % 2 === 0 ? "flex-end" : "flex-start"}
    />
  ));
}

interface MessageListProps {
  /** Newest first. */
  messages: Message[];
  outbox: Outbox;
  peer: Schemas["ThreadResponse"]["peer"];
  onEndReached: () => void;
}

export function MessageList({ messages, outbox, peer, onEndReached }: MessageListProps) {
  function renderMessage({ item: message, index }: { item: Message; index: number }) {
    const olderMessage = messages[index + 1];
    const isFirstOfDay = !olderMessage || !dayjs(message.sentAt).isSame(olderMessage.sentAt, "day");
    return (
      <DeliveredBubble
        message={message}
        senderName={message.senderId === peer.id ? peer.displayName : undefined}
        isFirstOfDay={isFirstOfDay}
      />
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      renderItem={renderMessage}
      // In an inverted list the header is at the bottom.
      ListHeaderComponent={
        <YStack>
          {outbox.unsentMessages.map((message) => (
            <UnsentBubble key={message.id} message={message} outbox={outbox} />
          ))}
        </YStack>
      }
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: CARD_GAP },
});
