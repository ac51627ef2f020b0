// The short phrases that describe a listed item and its seller.
import { useTranslation } from "react-i18next";

import { useFormat } from "./useFormat";

import type { Schemas } from "@/api/types";
import { findMissingPart, type ItemParts } from "@/utils/missingPart";
import { joinDetails } from "@/utils/text";

export function useListingText() {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormat();

  /** Gives "Complet", or "Sans notice" for an incomplete item. */
  function describeCondition(item: ItemParts): string {
    const missingPart = findMissingPart(item);
    return missingPart
      ? t(`common.missingParts.${missingPart}`)
      : t(`common.conditions.${item.condition}`);
  }

  /** Gives "Complet · très bon état". */
  function describeItem(item: ItemParts & { wearGrade: Schemas["WearGrade"] | null }): string {
    const wear = item.wearGrade && t(`collection.wearGrades.${item.wearGrade}`).toLowerCase();
    return joinDetails(describeCondition(item), wear);
  }

  /** Gives "★ 4,9 (31)". */
  function describeRating({
    ratingAvg,
    ratingCount,
  }: {
    ratingAvg: number | null;
    ratingCount: number;
  }): string {
    if (!ratingAvg) return t("market.noRating");
    return `★ ${formatNumber(ratingAvg, 1)} (${formatNumber(ratingCount)})`;
  }

  /** Gives "+ 4,90 € de livraison". */
  function describeShipping({ shippingCost }: { shippingCost: number }): string {
    if (shippingCost === 0) return t("market.listing.freeShipping");
    return t("market.listing.shipping", { price: formatPrice(shippingCost) });
  }

  return { describeCondition, describeItem, describeRating, describeShipping };
}
