// A thread in the list: its peer, its game, its last message and its unread count.
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { CountBadge, ROW_LAYOUT, Text, Touchable, XStack, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

export function ThreadRow({ thread }: { thread: Schemas["ThreadResponse"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDay, formatTime } = useFormat();
  const { peer, game, lastMessage, unreadCount } = thread;
  if (!lastMessage) return null;

  const { text, sentAt, senderId } = lastMessage;
  const isUnread = unreadCount > 0;
  const time = dayjs().isSame(sentAt, "day") ? formatTime(sentAt) : formatShortDay(sentAt);
  const preview = senderId === peer.id ? text : t("market.threads.ownMessage", { text });
  const peerLabel = isUnread
    ? t("common.unreadLabel", { label: peer.displayName, count: unreadCount })
    : peer.displayName;
  return (
    <Touchable
      aria-label={[peerLabel, game.title, time, preview].join(", ")}
      onPress={() => navigation.navigate("Thread", { threadId: thread.id })}
      flexDirection="row"
      {...ROW_LAYOUT}
    >
      <GameCover url={game.thumbnailUrl} width={56} />
      <YStack flex={1}>
        <XStack alignItems="center" gap={8}>
          <Text bold numberOfLines={1} flex={1}>
            {peer.displayName}
          </Text>
          <Text variant="caption" color={isUnread ? "$link" : "$textSecondary"}>
            {time}
          </Text>
        </XStack>
        <Text variant="secondary" numberOfLines={1}>
          {game.title}
        </Text>
        <XStack alignItems="center" gap={8}>
          <Text
            fontSize={14}
            numberOfLines={1}
            flex={1}
            color={isUnread ? "$text" : "$textSecondary"}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </XStack>
      </YStack>
    </Touchable>
  );
}
