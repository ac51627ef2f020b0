// A thread's messages, anchored to the newest one. It is a FlatList because FlashList 2.0 cannot
// be inverted, and an inverted list stays anchored when the keyboard resizes it.
import type { Ref } from "react";
import { FlatList, StyleSheet, type ListRenderItemInfo } from "react-native";

import { DeliveredRow, UnsentRow } from "./MessageRows";

import type { Schemas } from "@/api/types";
import type { Outbox, UnsentMessage } from "@/hooks/market/useOutbox";
import { PAGE_MARGIN } from "@/tamagui.config";

export type ListedMessage = Schemas["MessageResponse"] | UnsentMessage;

// A new message scrolls into view only while the user is within 80 points of the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  ref: Ref<FlatList<ListedMessage>>;
  /** Newest first. */
  messages: Schemas["MessageResponse"][];
  outbox: Outbox;
  peer: Schemas["ThreadPeer"];
  onEndReached: () => void;
}

export function MessageList({ ref, messages, outbox, peer, onEndReached }: MessageListProps) {
  const unsentMessages = [...outbox.unsentMessages].reverse();

  function renderMessage({ item: message, index }: ListRenderItemInfo<ListedMessage>) {
    if ("status" in message) return <UnsentRow message={message} outbox={outbox} />;
    const messageIndex = index - unsentMessages.length;
    return (
      <DeliveredRow
        message={message}
        olderMessage={messages[messageIndex + 1]}
        newerMessage={messages[messageIndex - 1]}
        peer={peer}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={[...unsentMessages, ...messages]}
      renderItem={renderMessage}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
});
