// An add that the server refused: why, and the choice to edit, retry or discard it.
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useCopyActions } from "./useCopyActions";

import { Button, Card, Icon, Text, XStack, YStack } from "@/components/ui";
import { useRetryAdd } from "@/hooks/collection/useCopyMutations";
import { getErrorCodeMessage } from "@/locales/errorMessages";
import { hideToast } from "@/stores/toast";
import type { OwnedCopy } from "@/sync/types";

const BUTTON_STYLE = { size: "small", flexGrow: 1, backgroundColor: "$surface" } as const;

/** Renders nothing for any other copy. */
export function FailedAddCard({ copy, onDiscard }: { copy: OwnedCopy; onDiscard?: () => void }) {
  const { t } = useTranslation();
  const { editCopy, deleteCopy } = useCopyActions();
  const retryAdd = useRetryAdd();
  const failure = copy.queuedAdd?.failure;
  const hasFailed = Boolean(failure);
  // The form's toast confirms an add as soon as it is queued, and would contradict this card.
  useEffect(() => {
    if (hasFailed) hideToast();
  }, [hasFailed]);
  if (!failure) return null;

  async function discardAdd() {
    if (await deleteCopy(copy)) onDiscard?.();
  }

  return (
    <Card gap={12} padding={14} backgroundColor="$redTint">
      <XStack gap={10}>
        <Icon name="alert-circle-outline" />
        <YStack flex={1} gap={2} role="alert">
          <Text bold>{t("collection.sync.failedAdd", { title: copy.game.title })}</Text>
          <Text variant="secondary" color="$text">
            {getErrorCodeMessage(failure.code, failure.status)}
          </Text>
        </YStack>
      </XStack>
      <XStack flexWrap="wrap" gap={6}>
        <Button {...BUTTON_STYLE} label={t("common.edit")} onPress={() => editCopy(copy)} />
        <Button {...BUTTON_STYLE} label={t("common.retry")} onPress={() => retryAdd(copy.id)} />
        <Button
          {...BUTTON_STYLE}
          variant="danger"
          label={t("collection.sync.discard")}
          onPress={discardAdd}
        />
      </XStack>
    </Card>
  );
}
