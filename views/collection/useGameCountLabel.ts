// Says a number of games, with its thousands grouped: "1 240 jeux".
import { useTranslation } from "react-i18next";

import { useFormat } from "@/locales/useFormat";

export function useGameCountLabel(): (count: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (count) => t("collection.gameCount", { count, formattedCount: formatNumber(count) });
}
