// An order under review: the item as it was sold, its parties, and its shipment.
import { useTranslation } from "react-i18next";

import { ItemEvidence } from "./ItemEvidence";

import type { Schemas } from "@/api/types";
import { Card, DetailLine, TextLink, XStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import { useFormat } from "@/locales/useFormat";
import { showErrorToast } from "@/stores/toast";

export function OrderEvidence({ order }: { order: Schemas["OrderResponse"] }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { browser } = useDevice();
  const { seller, buyer, shippedAt, trackingNumber, trackingUrl } = order;
  const deletedName = t("moderation.deletedAccount");
  return (
    <>
      <ItemEvidence item={order} price={order.amount} />
      <Card paddingVertical={12}>
        <DetailLine
          label={t("moderation.order.seller")}
          value={seller?.displayName ?? deletedName}
        />
        <DetailLine label={t("moderation.order.buyer")} value={buyer?.displayName ?? deletedName} />
        <DetailLine label={t("moderation.order.total")} value={formatMoney(order.total)} />
        <DetailLine
          label={t("moderation.order.shipment")}
          value={shippedAt ? formatDay(shippedAt) : t("moderation.order.notShipped")}
        />
        {trackingNumber && (
          <DetailLine label={t("moderation.order.trackingNumber")} value={trackingNumber} />
        )}
        {trackingUrl && (
          <XStack justifyContent="flex-end" paddingVertical={3}>
            <TextLink
              label={t("moderation.order.track")}
              onPress={() => browser.openUrl(trackingUrl).catch(showErrorToast)}
            />
          </XStack>
        )}
      </Card>
    </>
  );
}
