// The columns of a file, each with a few of its values and the field that it fills.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../ChoiceRow";

import type { Schemas } from "@/api/types";
import {
  Icon,
  OptionSheet,
  Row,
  RowGroup,
  SectionHeader,
  Tag,
  Text,
  ToggleRow,
  XStack,
} from "@/components/ui";
import { useConsoleOptions } from "@/hooks/catalog/useConsoles";
import type { ReadingHints } from "@/hooks/imports/useImportFile";
import { joinDetails } from "@/utils/text";

type ImportField = Schemas["ImportField"];

const FIELDS: ImportField[] = [
  ...(["title", "console", "region", "condition", "wear", "edition", "quantity"] as const),
  ...(["has_media", "has_box", "has_manual", "is_complete", "is_sealed"] as const),
  ...(["purchase_price", "purchase_date", "own_estimate", "note"] as const),
  ...(["category", "medium", "status", "is_owned", "is_wished"] as const),
];

interface ColumnListProps {
  columns: Schemas["FileColumn"][];
  hints: ReadingHints;
  onChange: (changes: ReadingHints) => void;
}

export function ColumnList({ columns, hints, onChange }: ColumnListProps) {
  const { t } = useTranslation();
  const consoleOptions = useConsoleOptions();
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fields = hints.fields ?? [];
  const getName = (index: number) =>
    columns[index]?.header || t("imports.columns.unnamed", { position: index + 1 });
  const getLabel = (field: ImportField | null) => t(`imports.fields.${field ?? "ignored"}`);

  function editColumn(index: number) {
    setEditedIndex(index);
    setIsSheetOpen(true);
  }

  /** A field has one column, so the column that held it before becomes ignored. */
  function assignField(field: ImportField | null) {
    const otherFields = fields.map((other) => (other === field ? null : other));
    onChange({
      fields: otherFields.map((other, index) => (index === editedIndex ? field : other)),
    });
  }

  return (
    <>
      <SectionHeader title={t("imports.columns.heading")} />
      <Text color="$textSecondary">{t("imports.columns.message")}</Text>
      <RowGroup>
        {columns.map(({ samples }, index) => (
          <Row
            key={index}
            title={getName(index)}
            subtitle={joinDetails(...samples) || t("imports.columns.noValues")}
            trailing={
              <XStack alignItems="center" gap={8} maxWidth="100%">
                <Tag
                  label={getLabel(fields[index] ?? null)}
                  tone={fields[index] ? "green" : "neutral"}
                />
                <Icon name="chevron-down" size={16} color="textSecondary" />
              </XStack>
            }
            onPress={() => editColumn(index)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ToggleRow
          label={t("imports.columns.hasHeader")}
          value={hints.hasHeader ?? true}
          onChange={(hasHeader) => onChange({ hasHeader })}
        />
        {!fields.includes("console") && (
          <ChoiceRow
            title={t("imports.columns.console")}
            options={[{ value: null, label: t("imports.columns.noConsole") }, ...consoleOptions]}
            value={hints.consoleId ?? null}
            onChange={(consoleId) => onChange({ consoleId })}
          />
        )}
      </RowGroup>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={getName(editedIndex)}
        options={[null, ...FIELDS].map((value) => ({ value, label: getLabel(value) }))}
        value={fields[editedIndex] ?? null}
        onChange={assignField}
      />
    </>
  );
}
