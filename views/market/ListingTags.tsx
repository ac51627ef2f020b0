// The tags of a listing: its status, and its price against the estimate.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Tag, type Tone } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

/** A price within this share of the estimate counts as equal to it. */
const ESTIMATE_TOLERANCE = 0.03;

const STATUS_TONES: Record<Schemas["ListingStatus"], Tone> = {
  active: "blue",
  reserved: "orange",
  sold: "green",
  withdrawn: "neutral",
  hidden: "red",
};

type PricedListing = Pick<Schemas["ListingResponse"], "price" | "estimate">;

export function ListingStatusTag({ status }: { status: Schemas["ListingStatus"] }) {
  const { t } = useTranslation();
  return <Tag label={t(`market.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

/** Returns null without an estimate. `gap` is the distance to it, as a share of it. */
export function compareWithEstimate({ price, estimate }: PricedListing) {
  if (!estimate) return null;
  const gap = Math.abs(price - estimate) / estimate;
  if (gap <= ESTIMATE_TOLERANCE) return { position: "equal", gap } as const;
  return { position: price < estimate ? "below" : "above", gap } as const;
}

export function EstimateTag({ listing }: { listing: PricedListing }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const comparison = compareWithEstimate(listing);
  if (!comparison) return null;
  const label = t(`market.estimate.${comparison.position}`, {
    percent: formatPercent(comparison.gap),
  });
  return <Tag label={label} tone={comparison.position === "below" ? "green" : "neutral"} />;
}
