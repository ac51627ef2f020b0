// Says where a row is in its file.
import { useTranslation } from "react-i18next";

import type { ImportRow } from "@/hooks/imports/useImports";
import { joinDetails } from "@/utils/text";

export function useRowLocation(): (row: ImportRow) => string {
  const { t } = useTranslation();
  return ({ sheetName, rowNumber }) =>
    joinDetails(sheetName, t("imports.row.number", { rowNumber }));
}
