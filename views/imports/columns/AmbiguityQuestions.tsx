// Asks what a date such as 03/04/2021, or an amount such as 1.250, means in this file.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card, SegmentedControl, Text, type Option } from "@/components/ui";
import type { ReadingHints } from "@/hooks/imports/useImportFile";

interface AmbiguityQuestionsProps {
  problem: Schemas["FileProblem"] | null;
  hints: ReadingHints;
  onChange: (changes: ReadingHints) => void;
}

/** A question stays once it is answered, so that the answer can be changed. */
export function AmbiguityQuestions({ problem, hints, onChange }: AmbiguityQuestionsProps) {
  const { t } = useTranslation();
  const cell = { rowNumber: problem?.rowNumber ?? "", value: problem?.value ?? "" };
  const dateCell = problem?.code === "import_date_ambiguous" ? cell : null;
  const amountCell = problem?.code === "import_amount_ambiguous" ? cell : null;
  return (
    <>
      {(dateCell || hints.dateOrder) && (
        <Question
          label={t("imports.columns.dates.question")}
          cause={dateCell && t("imports.columns.dates.cause", dateCell)}
          options={[
            { value: "day_first", label: t("imports.columns.dates.dayFirst") },
            { value: "month_first", label: t("imports.columns.dates.monthFirst") },
          ]}
          value={hints.dateOrder ?? null}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {(amountCell || hints.decimalSeparator) && (
        <Question
          label={t("imports.columns.amounts.question")}
          cause={amountCell && t("imports.columns.amounts.cause", amountCell)}
          options={[
            { value: ",", label: t("imports.columns.amounts.comma") },
            { value: ".", label: t("imports.columns.amounts.point") },
          ]}
          value={hints.decimalSeparator ?? null}
          onChange={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
    </>
  );
}

interface QuestionProps<Value> {
  label: string;
  cause: string | null;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function Question<Value extends string>({ cause, ...control }: QuestionProps<Value>) {
  return (
    <Card gap={10}>
      <Text variant="heading">{control.label}</Text>
      {cause && <Text color="$textSecondary">{cause}</Text>}
      <SegmentedControl {...control} size="large" />
    </Card>
  );
}
