// What a screen shows in place of its content when loading failed or needs a connection.
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { useAnnouncement } from "./useAnnouncement";

import { ApiError, isNetworkError } from "@/api/errors";
import { getErrorMessage } from "@/locales/errorMessages";

export function OfflineState({ onRetry }: { onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="plain"
      icon="cloud-offline-outline"
      title={t("common.states.offlineTitle")}
      message={t("common.states.offlineMessage")}
      action={onRetry && { label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  if (isNetworkError(error)) return <OfflineState onRetry={onRetry} />;
  const isNotFound = error instanceof ApiError && error.status === 404;
  return (
    <EmptyState
      tone="plain"
      icon={isNotFound ? "help-outline" : "warning-outline"}
      title={t(isNotFound ? "common.states.notFoundTitle" : "common.states.errorTitle")}
      message={message}
      action={
        isNotFound ? undefined : { label: t("common.retry"), icon: "refresh", onPress: onRetry }
      }
    />
  );
}
