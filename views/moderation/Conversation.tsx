// The messages between two users, oldest first, as evidence.
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button, Card, QueryView, SectionHeader, Skeleton, Text, YStack } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

interface ConversationProps {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Schemas["MessageResponse"][] }>, unknown>;
  /** The reported user or the seller, whose messages are highlighted. */
  subject: { id: string; displayName: string } | null;
  peerName: string | undefined;
}

export function Conversation({ query, subject, peerName }: ConversationProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  function renderMessage({ id, senderId, sentAt, text }: Schemas["MessageResponse"]) {
    const isFromSubject = senderId === subject?.id;
    return (
      <YStack
        key={id}
        alignSelf={isFromSubject ? "flex-end" : "flex-start"}
        maxWidth="86%"
        paddingHorizontal={12}
        paddingVertical={8}
        borderRadius="$control"
        backgroundColor={isFromSubject ? "$orangeTint" : "$tile"}
      >
        <Text variant="caption" color="$textSecondary">
          {joinDetails(isFromSubject ? subject.displayName : peerName, formatDateTime(sentAt))}
        </Text>
        <Text>{text}</Text>
      </YStack>
    );
  }

  return (
    <>
      <SectionHeader title={t("moderation.conversation.title")} />
      <QueryView query={query} skeleton={<Skeleton height={96} borderRadius="$card" />}>
        {({ pages }) => {
          const messages = pages.flatMap((page) => page.items).reverse();
          return (
            <Card gap={8}>
              {query.hasNextPage && (
                <Button
                  size="small"
                  variant="secondary"
                  label={t("moderation.conversation.showOlder")}
                  isLoading={query.isFetchingNextPage}
                  onPress={() => query.fetchNextPage()}
                />
              )}
              {messages.map(renderMessage)}
              {messages.length === 0 && (
                <Text color="$textSecondary">{t("moderation.conversation.empty")}</Text>
              )}
            </Card>
          );
        }}
      </QueryView>
    </>
  );
}
