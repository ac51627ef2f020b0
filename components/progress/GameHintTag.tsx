// Says that a game is on the user's wishlist or, failing that, missing from one of their sets.
import { useTranslation } from "react-i18next";

import { Tag } from "../ui";

import type { Schemas } from "@/api/types";

export function GameHintTag({ hints }: { hints: Schemas["GameHints"] | undefined }) {
  const { t } = useTranslation();
  if (hints?.isWishlisted) return <Tag label={t("progress.hints.wishlisted")} tone="orange" />;
  if (hints?.isMissingFromSet)
    return <Tag label={t("progress.hints.missingFromSet")} tone="blue" />;
  return null;
}
