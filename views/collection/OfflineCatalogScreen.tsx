// Downloads whole consoles, so that their games can be scanned and searched offline.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ConsoleEntry, ConsoleRow, useSizeLabel } from "./offline/ConsoleRow";

import {
  Card,
  Icon,
  ItemList,
  QueryView,
  RowGroup,
  Screen,
  SearchField,
  SectionHeader,
  Text,
  XStack,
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
  const availableConsoles = (consolesQuery.data?.items ?? [])
    .filter(({ consoleId }) => !downloadedIds.has(consoleId))
    .map((entry) => ({ ...entry, byteCount: entry.estimatedBytes }));
  // A search hides the section of downloaded consoles, so its results include them.
  const listedConsoles: ConsoleEntry[] =
    searchText === ""
      ? availableConsoles
      : [...downloads, ...availableConsoles].filter(({ consoleId, name }) =>
          foldText(`${name} ${consoleId}`).includes(foldedText),
        );

  return (
    <Screen title={t("collection.offlineCatalog.title")} isScrollable={false}>
      <ItemList
        items={listedConsoles}
        getKey={(entry) => entry.consoleId}
        renderItem={(entry) => <ConsoleRow entry={entry} />}
        header={
          <>
            {searchText === "" && <IntroCard />}
            {searchText === "" && downloads.length > 0 && <DownloadedConsoles />}
            {searchText === "" && (
              <SectionHeader title={t("collection.offlineCatalog.available")} />
            )}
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
    <Card gap={6} backgroundColor="$cream">
      <XStack alignItems="center" gap={8}>
        <Icon name="cloud-offline-outline" color="link" />
        <Text variant="heading" flexShrink={1}>
          {t("collection.offlineCatalog.introTitle")}
        </Text>
      </XStack>
      <Text variant="secondary">{t("collection.offlineCatalog.intro")}</Text>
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
