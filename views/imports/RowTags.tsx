// What a row of the file would add: a wish, or copies in a condition and an edition.
import { useTranslation } from "react-i18next";

import { ConditionTag } from "@/components/ConditionTag";
import { Tag } from "@/components/ui";
import type { ImportRow } from "@/hooks/imports/useImports";
import { useFormat } from "@/locales/useFormat";

export function RowTags({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  if (row.isWish) return <Tag tone="purple" icon="heart" label={t("imports.row.wish")} />;
  return (
    <>
      <ConditionTag {...row} />
      {row.edition && <Tag tone="purple" label={row.edition} />}
      {row.quantity > 1 && <Tag tone="orange" label={`×${row.quantity}`} />}
      {row.purchasePrice !== null && (
        <Tag label={t("imports.row.paid", { price: formatPrice(row.purchasePrice) })} />
      )}
    </>
  );
}
