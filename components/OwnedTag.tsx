// Warns that the user already has a game. Renders nothing for a count of zero.
import { useTranslation } from "react-i18next";

import { Tag } from "./ui";

export function OwnedTag({ count }: { count: number }) {
  const { t } = useTranslation();
  return count > 0 ? <Tag tone="orange" label={t("market.owned", { count })} /> : null;
}
