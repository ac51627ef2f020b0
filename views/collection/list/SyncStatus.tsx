// Says what is not on the server yet: one quiet line, and a card for each refused add.
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { FailedAddCard } from "../FailedAddCard";

import { Icon, Text, TextLink, XStack } from "@/components/ui";
import { useSyncQuery } from "@/hooks/collection/useOfflineData";
import { useIsCollectionLoaded } from "@/hooks/collection/useOwnedCopies";
import { useIsOnline } from "@/stores/connection";
import type { OwnedCopy } from "@/sync/types";

const MAX_FAILED_CARD_COUNT = 2;

// Memoized, so that a filter change does not scan the collection again.
export const SyncStatus = memo(function SyncStatus({ copies }: { copies: OwnedCopy[] }) {
  const { t } = useTranslation();
  const queuedCopies = copies.filter((copy) => copy.queuedAdd);
  const failedCopies = queuedCopies.filter((copy) => copy.queuedAdd?.failure);
  const hiddenCount = failedCopies.length - MAX_FAILED_CARD_COUNT;
  return (
    <>
      <SyncLine pendingCount={queuedCopies.length - failedCopies.length} />
      {failedCopies.slice(0, MAX_FAILED_CARD_COUNT).map((copy) => (
        <FailedAddCard key={copy.id} copy={copy} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary" textAlign="center">
          {t("collection.sync.moreFailedAdds", { count: hiddenCount })}
        </Text>
      )}
    </>
  );
});

function SyncLine({ pendingCount }: { pendingCount: number }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoaded = useIsCollectionLoaded();
  const { isError, refetch } = useSyncQuery();
  const isStalled = !isOnline || isError;

  function getMessage(): string | null {
    // An add that is being sent has its own tag. A line would move the list down and back up.
    if (pendingCount > 0 && isStalled) return t("collection.sync.pending", { count: pendingCount });
    if (!isOnline) return t("collection.sync.offline");
    if (isError) return t("collection.sync.failed");
    return isLoaded ? null : t("collection.sync.loading");
  }

  const message = getMessage();
  if (!message) return null;
  return (
    <XStack role="status" alignItems="center" justifyContent="center" gap={6}>
      <Icon
        name={isStalled ? "cloud-offline-outline" : "sync-outline"}
        size={15}
        color="textSecondary"
      />
      <Text variant="secondary" flexShrink={1}>
        {message}
      </Text>
      {isOnline && isError && <TextLink label={t("common.retry")} onPress={() => void refetch()} />}
    </XStack>
  );
}
