// Says what a confirmed import added: its copies, or its wishes when it has no copy.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";

export function useAddedLabel(): (summary: Schemas["ImportSummary"]) => string {
  const { t } = useTranslation();
  return ({ copyCount, wishCount }) =>
    copyCount === 0 && wishCount > 0
      ? t("imports.result.addedWishes", { count: wishCount })
      : t("imports.result.added", { count: copyCount });
}
