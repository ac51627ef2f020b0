// A console of the offline catalog: its size, and the control that downloads or manages it.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, IconButton, ProgressBar, Row, Spinner, Text, YStack } from "@/components/ui";
import { useConsoleDownloads } from "@/hooks/collection/useConsoleDownloads";
import { useFormat } from "@/locales/useFormat";
import type { ConsoleDownload } from "@/sync/catalogCache";
import { joinDetails } from "@/utils/text";

/** `downloadedAt` is absent for a console that is not on the device. */
export type ConsoleEntry = Omit<ConsoleDownload, "downloadedAt"> & { downloadedAt?: string };

export function useSizeLabel(): (byteCount: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (byteCount) =>
    byteCount < 1e6
      ? t("collection.offlineCatalog.kilobytes", { size: formatNumber(Math.ceil(byteCount / 1e3)) })
      : t("collection.offlineCatalog.megabytes", { size: formatNumber(byteCount / 1e6, 1) });
}

export function ConsoleRow({ entry }: { entry: ConsoleEntry }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const getSizeLabel = useSizeLabel();
  const receivedCount = useConsoleDownloads().receivedCounts[entry.consoleId];
  const { name, gameCount, byteCount, downloadedAt } = entry;
  return (
    <Row
      title={name}
      subtitle={joinDetails(
        t("collection.gameCount", { count: gameCount }),
        getSizeLabel(byteCount),
      )}
      trailing={receivedCount === undefined ? <ConsoleControl entry={entry} /> : <Spinner />}
    >
      {downloadedAt && (
        <Text variant="secondary" color="$gain">
          {t("collection.offlineCatalog.updatedAt", { time: formatRelativeTime(downloadedAt) })}
        </Text>
      )}
      {receivedCount !== undefined && (
        <YStack marginTop={6}>
          <ProgressBar ratio={receivedCount / gameCount} label={name} height={4} />
        </YStack>
      )}
    </Row>
  );
}

function ConsoleControl({ entry }: { entry: ConsoleEntry }) {
  const { t } = useTranslation();
  const { downloadConsole, removeConsole } = useConsoleDownloads();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { consoleId, name } = entry;
  if (!entry.downloadedAt) {
    return (
      <IconButton
        icon="arrow-down"
        label={t("collection.offlineCatalog.download", { name })}
        backgroundColor="$orangeTint"
        onPress={() => downloadConsole(entry)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("collection.offlineCatalog.manage", { name })}
        backgroundColor="$tile"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={[
          {
            icon: "refresh",
            label: t("collection.offlineCatalog.update"),
            onPress: () => downloadConsole(entry),
          },
          {
            icon: "trash-outline",
            label: t("collection.offlineCatalog.remove"),
            isDestructive: true,
            onPress: () => removeConsole(consoleId),
          },
        ]}
      />
    </>
  );
}
