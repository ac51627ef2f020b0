// The conversation between a buyer and a seller about one listing.
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type FlatList } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { MemberMenu } from "../MemberMenu";
import { PendingScreen } from "../PendingScreen";
import { BubbleSkeletons } from "./Bubble";
import { Composer } from "./Composer";
import { MessageList, type ListedMessage } from "./MessageList";
import { ThreadListingCard } from "./ThreadListingCard";

import type { Schemas } from "@/api/types";
import {
  EmptyState,
  Notice,
  QueryView,
  Screen,
  Text,
  YStack,
  type MenuAction,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useOutbox } from "@/hooks/market/useOutbox";
import { useMarkThreadRead, useMessages, useThread } from "@/hooks/market/useThreads";
import { useIsOnline } from "@/stores/connection";
import { useProfile } from "@/stores/profile";
import { PAGE_MARGIN } from "@/tamagui.config";

type Thread = Schemas["ThreadResponse"];

/** Marks the thread read up to the newest message on screen. */
function useReadReceipt({ id, unreadCount }: Thread, newestMessageId: string | undefined): void {
  const { mutate: markRead } = useMarkThreadRead(id);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unreadCount > 0 && newestMessageId) markRead(newestMessageId);
  }, [isFocused, unreadCount, newestMessageId, markRead]);
}

/** Returns why the user cannot write in `thread`, or null when they can. */
function useClosedReason({ canSend, isBlocked, peer }: Thread): string | null {
  const { t } = useTranslation();
  if (useProfile().suspendedAt) return t("market.threads.suspended");
  if (canSend) return null;
  return isBlocked
    ? t("market.profile.blockedNotice", { name: peer.displayName })
    : t("market.threads.closed");
}

function Conversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const query = useMessages(thread.id);
  const messages = query.data?.pages.flatMap((page) => page.items) ?? [];
  const outbox = useOutbox(thread.id, messages);
  const closedReason = useClosedReason(thread);
  const list = useRef<FlatList<ListedMessage>>(null);
  const { peer } = thread;
  useReadReceipt(thread, messages[0]?.id);

  function sendText(text: string) {
    outbox.sendText(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const profileAction: MenuAction = {
    label: t("market.profile.see"),
    icon: "person-outline",
    onPress: () => navigation.navigate("SellerProfile", { userId: peer.id }),
  };
  const footer = closedReason ? (
    <Text variant="secondary" textAlign="center" paddingVertical={8}>
      {closedReason}
    </Text>
  ) : (
    <Composer threadId={thread.id} onSend={sendText} />
  );
  const hasMessages = messages.length + outbox.unsentMessages.length > 0;

  return (
    <Screen
      title={peer.displayName}
      isScrollable={false}
      actions={
        <MemberMenu
          member={peer}
          isBlocked={thread.isBlocked}
          threadId={thread.id}
          extraActions={[profileAction]}
        />
      }
      footer={footer}
    >
      <YStack gap={8} paddingHorizontal="$gutter" paddingBottom={4}>
        {!isKeyboardOpen && <ThreadListingCard thread={thread} />}
        {!isOnline && query.data && (
          <Notice tone="blue" icon="cloud-offline-outline" message={t("market.threads.offline")} />
        )}
      </YStack>
      {query.data && hasMessages ? (
        <MessageList
          ref={list}
          messages={messages}
          outbox={outbox}
          peer={peer}
          onEndReached={loadOlderMessages}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.placeholder}>
          <QueryView query={query} skeleton={<BubbleSkeletons />}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t("market.threads.startTitle", { name: peer.displayName })}
                message={t("market.threads.safetyHint")}
              />
            )}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<"Thread">) {
  const { t } = useTranslation();
  const query = useThread(route.params);
  if (query.data) return <Conversation key={query.data.id} thread={query.data} />;
  return (
    <PendingScreen title={t("market.threads.title")} query={query} skeleton={<BubbleSkeletons />} />
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
});
