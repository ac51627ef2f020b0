// A moderation queue, shown one item at a time with a counter and the decisions in the footer.
import { useNavigation } from "@react-navigation/native";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DecisionPrompt } from "./DecisionSheet";
import { useDecisionPrompt } from "./useDecisionPrompt";

import type { Schemas } from "@/api/types";
import {
  Button,
  EmptyState,
  IconButton,
  ProgressBar,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useSendDecision } from "@/hooks/moderation/decisions";
import { useQueueCounts } from "@/hooks/moderation/useQueues";
import { showErrorToast, showToast } from "@/stores/toast";

interface ReviewQueueProps<Item> {
  queue: keyof Schemas["QueueCounts"];
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  getId: (item: Item) => string;
  describeItem: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** The decisions that need an explanation. */
  getPrompts: (item: Item) => DecisionPrompt[];
  /** Accepts a contribution, which needs none. */
  approveItem?: (item: Item) => Promise<unknown>;
}

export function ReviewQueue<Item>({ queue, getId, approveItem, ...props }: ReviewQueueProps<Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOnlineOnly(props.query);
  const queueCount = useQueueCounts().data?.[queue] ?? 0;
  const sendApproval = useSendDecision();
  const { openPrompt, promptSheet } = useDecisionPrompt();
  // A decided item leaves the queue, so the same index then shows the next one.
  const [requestedIndex, setRequestedIndex] = useState(0);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const index = Math.min(requestedIndex, items.length - 1);
  const item = items[index];

  async function showIndex(nextIndex: number) {
    if (nextIndex >= items.length) await query.fetchNextPage();
    setRequestedIndex(nextIndex);
  }

  const footer = item && (
    <XStack flexWrap="wrap" gap={8}>
      {props.getPrompts(item).map((prompt) => (
        <Button
          key={prompt.key}
          {...FOOTER_BUTTON_LAYOUT}
          label={t(`moderation.prompts.${prompt.key}.button`)}
          variant={prompt.variant}
          disabled={sendApproval.isPending}
          onPress={() =>
            openPrompt({ id: getId(item), description: props.describeItem(item) }, prompt)
          }
        />
      ))}
      {approveItem && (
        <Button
          {...FOOTER_BUTTON_LAYOUT}
          label={t("moderation.review.approve")}
          variant="success"
          icon="checkmark"
          isLoading={sendApproval.isPending}
          onPress={() =>
            sendApproval.mutate(() => approveItem(item), {
              onSuccess: () => showToast(t("moderation.review.decided")),
              onError: showErrorToast,
            })
          }
        />
      )}
    </XStack>
  );

  return (
    <>
      {/* The key resets the scroll position, so that each item is read from its top. */}
      <Screen
        key={item && getId(item)}
        title={t(`moderation.queues.${queue}`)}
        onRefresh={query.refetch}
        footer={footer}
      >
        <QueryView query={query} skeleton={SKELETON}>
          {() =>
            item ? (
              <>
                <Counter
                  index={index}
                  total={query.hasNextPage ? Math.max(queueCount, items.length + 1) : items.length}
                  onIndexChange={showIndex}
                />
                {props.renderItem(item)}
              </>
            ) : (
              <EmptyState
                icon="checkmark-done"
                title={t("moderation.review.emptyTitle")}
                message={t("moderation.review.emptyMessage")}
                action={{ label: t("common.back"), onPress: navigation.goBack }}
              />
            )
          }
        </QueryView>
      </Screen>
      {promptSheet}
    </>
  );
}

const FOOTER_BUTTON_LAYOUT = { flexGrow: 1, paddingHorizontal: 10 } as const;

const SKELETON = (
  <>
    <Skeleton height={40} borderRadius="$round" />
    <Skeleton height={220} borderRadius="$card" />
    <SkeletonRows count={2} />
  </>
);

interface CounterProps {
  index: number;
  total: number;
  onIndexChange: (index: number) => void;
}

function Counter({ index, total, onIndexChange }: CounterProps) {
  const { t } = useTranslation();
  const label = t("moderation.review.position", { position: index + 1, total });
  return (
    <XStack alignItems="center" gap={12}>
      <YStack flex={1} gap={4}>
        <Text variant="secondary" bold numeric color="$text">
          {label}
        </Text>
        <ProgressBar ratio={(index + 1) / total} label={label} height={6} />
      </YStack>
      <XStack gap={8}>
        <IconButton
          icon="arrow-back"
          label={t("moderation.review.previous")}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t("moderation.review.next")}
          disabled={index + 1 >= total}
          onPress={() => onIndexChange(index + 1)}
        />
      </XStack>
    </XStack>
  );
}
