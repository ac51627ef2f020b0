// The name of a set in the user's language, such as "Nintendo 64 · full set PAL".
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";

export function useSetName(): (gameSet: Schemas["SetName"]) => string {
  const { t } = useTranslation();
  return ({ kind, name, region }) =>
    t(kind === "full_set" ? "progress.sets.fullSetName" : "progress.sets.seriesName", {
      name,
      region,
    });
}
