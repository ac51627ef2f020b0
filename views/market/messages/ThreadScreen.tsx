// The conversation between a buyer and a seller about one listing.
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ListingRow } from "../ListingRow";
import { MemberMenu } from "../MemberMenu";
import { PendingScreen } from "../PendingScreen";
import { Composer } from "./Composer";
import { BubbleSkeletons, MessageList } from "./MessageList";

import type { Schemas } from "@/api/types";
import {
  EmptyState,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Text,
  YStack,
  type MenuAction,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useOutbox } from "@/hooks/market/useOutbox";
import { useMarkThreadRead, useMessages, useThread } from "@/hooks/market/useThreads";
import { useIsOnline } from "@/stores/connection";

type Thread = Schemas["ThreadResponse"];

/** Marks the thread read up to the newest message on screen. */
function useReadReceipt({ id, unreadCount }: Thread, newestMessageId: string | undefined): void {
  const { mutate: markRead } = useMarkThreadRead(id);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unreadCount > 0 && newestMessageId) markRead(newestMessageId);
  }, [isFocused, unreadCount, newestMessageId, markRead]);
}

function Conversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const query = useMessages(thread.id);
  const messages = query.data?.pages.flatMap((page) => page.items) ?? [];
  const outbox = useOutbox(thread.id, messages);
  const { peer } = thread;
  useReadReceipt(thread, messages[0]?.id);

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const profileAction: MenuAction = {
    label: t("market.profile.see"),
    icon: "person-outline",
    onPress: () => navigation.navigate("SellerProfile", { userId: peer.id }),
  };
  const closedNotice = (
    <Text variant="secondary" textAlign="center" paddingVertical={8}>
      {thread.isBlocked
        ? t("market.profile.blockedNotice", { name: peer.displayName })
        : t("market.threads.closed")}
    </Text>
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
      footer={
        thread.canSend ? <Composer threadId={thread.id} onSend={outbox.sendText} /> : closedNotice
      }
    >
      <YStack gap={8} paddingHorizontal="$gutter" paddingBottom={4}>
        {!isKeyboardOpen && (
          <RowGroup>
            <ListingRow listing={thread.listing} game={thread.game} />
          </RowGroup>
        )}
        {!isOnline && query.data && (
          <Notice icon="cloud-offline-outline" message={t("common.states.offlineTitle")} />
        )}
      </YStack>
      {query.data && hasMessages ? (
        <MessageList
          messages={messages}
          outbox={outbox}
          peer={peer}
          onEndReached={loadOlderMessages}
        />
      ) : (
        <YStack flex={1} overflow="hidden" paddingHorizontal="$gutter" paddingTop={8}>
          <QueryView query={query} skeleton={<BubbleSkeletons />}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t("market.threads.startTitle", { name: peer.displayName })}
                message={t("market.threads.safetyHint")}
              />
            )}
          </QueryView>
        </YStack>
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
