// Asks how to read a file: what each column holds, and what an ambiguous date or amount means.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FooterHint } from "../FooterHint";
import { AmbiguityQuestions } from "./AmbiguityQuestions";
import { ColumnList } from "./ColumnList";

import { hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { Button, EmptyState, ErrorNotice, QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import {
  useCreateImport,
  useFileInspection,
  type ReadingHints,
} from "@/hooks/imports/useImportFile";
import { useDeleteImport } from "@/hooks/imports/useImports";
import { getErrorCodeMessage, getErrorMessage } from "@/locales/errorMessages";

function isAmbiguity(error: unknown): boolean {
  return (
    hasErrorCode(error, "import_date_ambiguous") || hasErrorCode(error, "import_amount_ambiguous")
  );
}

export function ImportColumnsScreen({ navigation, route }: ScreenProps<"ImportColumns">) {
  const { t } = useTranslation();
  const { file, replacedImportId } = route.params;
  const [inspectedHints, setInspectedHints] = useState<ReadingHints>({});
  const [answers, setAnswers] = useState<ReadingHints>({});
  const inspection = useFileInspection(file, inspectedHints);
  const createImport = useCreateImport();
  const deleteImport = useDeleteImport();
  const hints = { ...inspection.data?.hints, ...answers };

  function changeHints(changes: ReadingHints) {
    setAnswers({ ...answers, ...changes });
    if (createImport.isError) createImport.reset();
    // The header row decides the columns' names and samples.
    if (changes.hasHeader !== undefined) setInspectedHints({ ...hints, ...changes });
  }

  function showPreview(importId: string) {
    const params = { importId, file };
    if (!replacedImportId) return navigation.replace("ImportDetail", params);
    deleteImport.mutate(replacedImportId);
    navigation.popTo("ImportDetail", params);
  }

  function submitHints() {
    createImport.mutate(
      { file, hints },
      {
        onSuccess: ({ id }) => showPreview(id),
        onError(error) {
          if (isAmbiguity(error)) setInspectedHints(hints);
        },
      },
    );
  }

  const hasTitle = hints.fields?.includes("title") ?? false;
  const footer = Boolean(inspection.data?.columns.length) && (
    <>
      {isAmbiguity(createImport.error) ? (
        <FooterHint message={getErrorMessage(createImport.error)} />
      ) : (
        <ErrorNotice error={createImport.error} />
      )}
      {!hasTitle && <FooterHint message={t("imports.columns.titleRequired")} />}
      <Button
        label={t("common.continue")}
        disabled={!hasTitle}
        isLoading={createImport.isPending}
        onPress={submitHints}
      />
    </>
  );

  return (
    // The key scrolls back to the top, where a new question appears.
    <Screen
      key={inspection.data?.problem?.value}
      title={t("imports.columns.title")}
      footer={footer}
    >
      <QueryView query={inspection}>
        {({ columns, problem }) =>
          problem && columns.length === 0 ? (
            <UnreadableState problem={problem} onBack={navigation.goBack} />
          ) : (
            <>
              <AmbiguityQuestions problem={problem} hints={hints} onChange={changeHints} />
              <ColumnList columns={columns} hints={hints} onChange={changeHints} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

interface UnreadableStateProps {
  problem: Schemas["FileProblem"];
  onBack: () => void;
}

function UnreadableState({ problem: { code, rowNumber }, onBack }: UnreadableStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="plain"
      icon="alert-circle-outline"
      title={
        rowNumber
          ? t("imports.columns.problemAtRow", { rowNumber })
          : t("imports.columns.unreadable")
      }
      message={getErrorCodeMessage(code)}
      action={{ label: t("imports.columns.chooseAnother"), onPress: onBack }}
    />
  );
}
