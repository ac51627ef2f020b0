// The start of an import: pick a file, or return to a recent import.
import { useTranslation } from "react-i18next";

import { FactList } from "./FactList";
import { RecentImports } from "./RecentImports";
import { TransferButton } from "./TransferButton";

import { hasErrorCode } from "@/api/errors";
import { ShelfIllustration } from "@/components/ShelfIllustration";
import { EmptyState, Notice, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import type { LocalFile } from "@/device/types";
import { useCreateImport, usePickImportFile } from "@/hooks/imports/useImportFile";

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
      <TransferButton
        label={t("imports.start.choose")}
        icon="folder-open-outline"
        isLoading={pickFile.isPending || createImport.isPending}
        error={needsInspection(createImport.error) ? null : (pickFile.error ?? createImport.error)}
        offlineMessage={t("imports.start.offline")}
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
      <FactList
        title={t("imports.start.sourcesTitle")}
        facts={SOURCES.map(({ key, ...iconProps }) => ({
          ...iconProps,
          title: t(`imports.start.sources.${key}.title`),
          hint: t(`imports.start.sources.${key}.hint`),
        }))}
      />
    </Screen>
  );
}
