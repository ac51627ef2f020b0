// The user's threads, the most recent first.
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { CountBadge, EmptyState, PagedList, Row, Screen, Text, YStack } from "@/components/ui";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useThreads } from "@/hooks/market/useThreads";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useFormat } from "@/locales/useFormat";

function ThreadRow({ thread }: { thread: Schemas["ThreadResponse"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormat();
  const { peer, game, lastMessage, unreadCount } = thread;
  if (!lastMessage) return null;
  const { text, sentAt, senderId } = lastMessage;
  return (
    <Row
      title={peer.displayName}
      leading={<GameCover url={game.thumbnailUrl} width={56} />}
      trailing={
        <YStack alignSelf="flex-start" alignItems="flex-end" gap={8} marginTop={2}>
          <Text variant="caption" color={unreadCount > 0 ? "$link" : "$textSecondary"}>
            {dayjs().isSame(sentAt, "day") ? formatTime(sentAt) : formatDay(sentAt)}
          </Text>
          <CountBadge count={unreadCount} />
        </YStack>
      }
      onPress={() => navigation.navigate("Thread", { threadId: thread.id })}
    >
      <Text variant="secondary" numberOfLines={1}>
        {game.title}
      </Text>
      <Text fontSize={14} numberOfLines={1} color={unreadCount > 0 ? "$text" : "$textSecondary"}>
        {senderId === peer.id ? text : t("market.threads.ownMessage", { text })}
      </Text>
    </Row>
  );
}

export function ThreadListScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const threads = useOnlineOnly(useThreads());
  const browseAction = {
    label: t("market.browse"),
    onPress: () => openTab({ screen: "MarketTab" }),
  };
  return (
    <Screen title={t("market.threads.title")} isScrollable={false}>
      <PagedList
        query={threads}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t("market.threads.emptyTitle")}
            message={t("market.threads.emptyMessage")}
            action={browseAction}
          />
        }
      />
    </Screen>
  );
}
