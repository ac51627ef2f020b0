// The start of an import: pick a file, or return to a recent import.
import { useTranslation } from "react-i18next";

import { RecentImports } from "./RecentImports";

import { hasErrorCode } from "@/api/errors";
import { ShelfIllustration } from "@/components/ShelfIllustration";
import {
  Button,
  EmptyState,
  ErrorNotice,
  IconCircle,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import type { LocalFile } from "@/device/types";
import { useCreateImport, usePickImportFile } from "@/hooks/imports/useImportFile";
import { useIsOnline } from "@/stores/connection";

const SOURCES = [
  { key: "apps", icon: "phone-portrait-outline", tone: "blue" },
  { key: "spreadsheet", icon: "grid-outline", tone: "green" },
  { key: "vitrine", icon: "albums-outline", tone: "orange" },
] as const;

// The column step explains these refusals, with their row.
const INSPECTED_CODES = [
  "import_columns_unknown",
  "import_date_ambiguous",
  "import_amount_ambiguous",
  "import_unclosed_quote",
];

function needsInspection(error: unknown): boolean {
  return INSPECTED_CODES.some((code) => hasErrorCode(error, code));
}

export function CollectionImportScreen({ navigation }: ScreenProps<"CollectionImport">) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pickFile = usePickImportFile();
  const createImport = useCreateImport();

  function sendFile(file: LocalFile | null) {
    if (!file) return;
    createImport.mutate(
      { file },
      {
        onSuccess: ({ id }) => navigation.navigate("ImportDetail", { importId: id, file }),
        onError(error) {
          if (needsInspection(error)) navigation.navigate("ImportColumns", { file });
        },
      },
    );
  }

  function chooseFile() {
    createImport.reset();
    pickFile.mutate(undefined, { onSuccess: sendFile });
  }

  const footer = (
    <>
      {createImport.isPending && (
        <Notice
          tone="blue"
          icon="document-text-outline"
          message={t("imports.start.reading", { name: createImport.variables.file.name })}
        />
      )}
      {!needsInspection(createImport.error) && (
        <ErrorNotice error={pickFile.error ?? createImport.error} />
      )}
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("imports.start.offline")} />}
      <Button
        label={t("imports.start.choose")}
        icon="folder-open-outline"
        disabled={!isOnline}
        isLoading={pickFile.isPending || createImport.isPending}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen title={t("imports.title")} footer={footer}>
      <EmptyState
        illustration={<ShelfIllustration maxWidth={240} />}
        title={t("imports.start.title")}
        message={t("imports.start.message")}
      />
      <RecentImports />
      <SectionHeader title={t("imports.start.sourcesTitle")} />
      <RowGroup>
        {SOURCES.map(({ key, icon, tone }) => (
          <Row
            key={key}
            leading={<IconCircle icon={icon} tone={tone} />}
            title={t(`imports.start.sources.${key}.title`)}
            subtitle={t(`imports.start.sources.${key}.hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
