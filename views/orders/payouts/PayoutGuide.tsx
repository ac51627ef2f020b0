// How a seller gets paid, and what it costs.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { IconCircle, Row, RowGroup, SectionHeader } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

const BASIS_POINTS_PER_UNIT = 10_000;
const POINTS = [
  { key: "timing", icon: "time-outline", tone: "blue" },
  { key: "cost", icon: "pricetag-outline", tone: "green" },
  { key: "privacy", icon: "lock-closed-outline", tone: "purple" },
] as const;

export function PayoutGuide({ terms }: { terms: Schemas["MarketplaceTermsResponse"] }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const basisPoints = terms.processingCostBasisPoints;
  const values = {
    days: terms.confirmationDays,
    rate: formatPercent(basisPoints / BASIS_POINTS_PER_UNIT, basisPoints % 10 === 0 ? 1 : 2),
    fixedCost: formatMoney(terms.processingCostFixed),
  };
  return (
    <>
      <SectionHeader title={t("orders.payouts.guideTitle")} />
      <RowGroup>
        {POINTS.map(({ key, icon, tone }) => (
          <Row
            key={key}
            leading={<IconCircle icon={icon} tone={tone} />}
            title={t(`orders.payouts.guide.${key}.title`)}
            subtitle={t(`orders.payouts.guide.${key}.detail`, values)}
          />
        ))}
      </RowGroup>
    </>
  );
}
