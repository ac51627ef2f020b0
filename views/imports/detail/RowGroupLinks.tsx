// How many rows each group of a preview has. A line opens its rows.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { listGroupRows } from "../rowGroups";

import { IconCircle, Row, RowGroup } from "@/components/ui";
import type { CollectionImport } from "@/hooks/imports/useImports";
import { useFormat } from "@/locales/useFormat";

const GROUPS = [
  { group: "matched", icon: "checkmark", tone: "green" },
  { group: "unmatched", icon: "search-outline", tone: "blue" },
  { group: "skipped", icon: "remove", tone: "neutral" },
  { group: "unread", icon: "alert", tone: "red" },
] as const;

interface RowGroupLinksProps {
  preview: CollectionImport;
  reviewCount: number;
}

export function RowGroupLinks({
  preview: { id: importId, rows },
  reviewCount,
}: RowGroupLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const groups = GROUPS.map((line) => ({
    ...line,
    rowCount: listGroupRows(rows, line.group).length,
  })).filter(({ rowCount }) => rowCount > 0);

  return (
    <RowGroup>
      {reviewCount > 0 && (
        <Row
          leading={<IconCircle icon="help" />}
          title={t("imports.review.title")}
          value={formatNumber(reviewCount)}
          onPress={() => navigation.navigate("ImportReview", { importId })}
        />
      )}
      {groups.map(({ group, icon, tone, rowCount }) => (
        <Row
          key={group}
          leading={<IconCircle icon={icon} tone={tone} />}
          title={t(`imports.groups.${group}.title`)}
          value={formatNumber(rowCount)}
          onPress={() => navigation.navigate("ImportRows", { importId, group })}
        />
      ))}
    </RowGroup>
  );
}
