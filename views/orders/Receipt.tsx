// The lines that add up to what the buyer pays, or to what the seller receives.
import { useTranslation } from "react-i18next";

import { Card, DetailLine } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

interface ReceiptProps {
  price: number;
  shippingCost: number;
  /** Only the seller bears it. */
  processingCost?: number;
  totalLabel: string;
  total: number;
}

export function Receipt({ price, shippingCost, processingCost, totalLabel, total }: ReceiptProps) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange } = useFormat();
  return (
    <Card paddingVertical={12}>
      <DetailLine label={t("orders.receipt.game")} value={formatMoney(price)} />
      <DetailLine
        label={t("market.form.shippingCost")}
        value={shippingCost > 0 ? formatMoney(shippingCost) : t("orders.receipt.freeShipping")}
      />
      {processingCost ? (
        <DetailLine
          label={t("market.form.processingCost")}
          value={formatMoneyChange(-processingCost)}
        />
      ) : null}
      <DetailLine
        label={t("market.form.commission")}
        value={t("market.form.noCommission")}
        valueColor="gain"
      />
      <DetailLine label={totalLabel} value={formatMoney(total)} isTotal />
    </Card>
  );
}
