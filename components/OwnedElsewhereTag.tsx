// Says in which other regions the user owns a game. Renders nothing when there is none.
import { useTranslation } from "react-i18next";

import { Tag } from "./ui";

export function OwnedElsewhereTag({ regions }: { regions: string[] }) {
  const { t } = useTranslation();
  if (regions.length === 0) return null;
  return (
    <Tag tone="blue" label={t("catalog.game.ownedElsewhere", { regions: regions.join(", ") })} />
  );
}
