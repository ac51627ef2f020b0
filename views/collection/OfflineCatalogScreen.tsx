// Downloads whole consoles, so that their games can be scanned and searched offline.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConsoleRow, useSizeLabel } from "./offline/ConsoleRow";

import {
  Card,
  IconCircle,
  ItemList,
  QueryView,
  RowGroup,
  Screen,
  SearchField,
  SectionHeader,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import {
  useConsoleDownloads,
  useDownloadableConsoles,
} from "@/hooks/collection/useConsoleDownloads";
import { foldText } from "@/utils/text";

export function OfflineCatalogScreen() {
  const { t } = useTranslation();
  const consolesQuery = useDownloadableConsoles();
  const { downloads } = useConsoleDownloads();
  const [searchText, setSearchText] = useState("");

  const downloadedIds = new Set(downloads.map((download) => download.consoleId));
  const foldedText = foldText(searchText.trim());
  const availableConsoles = (consolesQuery.data?.items ?? []).filter(
    ({ consoleId, name }) =>
      !downloadedIds.has(consoleId) && foldText(`${name} ${consoleId}`).includes(foldedText),
  );

  return (
    <Screen title={t("collection.offlineCatalog.title")} isScrollable={false}>
      <ItemList
        items={availableConsoles}
        getKey={(entry) => entry.consoleId}
        renderItem={(entry) => <ConsoleRow entry={{ ...entry, byteCount: entry.estimatedBytes }} />}
        header={
          <>
            {searchText === "" && <IntroCard />}
            {searchText === "" && downloads.length > 0 && <DownloadedConsoles />}
            <SectionHeader title={t("collection.offlineCatalog.available")} />
            {consolesQuery.data && (
              <SearchField
                placeholder={t("collection.offlineCatalog.search")}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        empty={
          <QueryView query={consolesQuery}>
            {() => (
              <Text color="$textSecondary" textAlign="center" padding={24}>
                {t("common.noResults")}
              </Text>
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

function IntroCard() {
  const { t } = useTranslation();
  return (
    <Card backgroundColor="$cream">
      <XStack gap={12}>
        <IconCircle icon="cloud-offline-outline" size={44} />
        <YStack flex={1} gap={2}>
          <Text bold>{t("collection.offlineCatalog.introTitle")}</Text>
          <Text variant="secondary">{t("collection.offlineCatalog.intro")}</Text>
        </YStack>
      </XStack>
    </Card>
  );
}

function DownloadedConsoles() {
  const { t } = useTranslation();
  const { downloads } = useConsoleDownloads();
  const getSizeLabel = useSizeLabel();
  const size = getSizeLabel(downloads.reduce((total, { byteCount }) => total + byteCount, 0));
  return (
    <>
      <SectionHeader title={t("collection.offlineCatalog.downloaded", { size })} />
      <RowGroup>
        {downloads.map((download) => (
          <ConsoleRow key={download.consoleId} entry={download} />
        ))}
      </RowGroup>
    </>
  );
}
