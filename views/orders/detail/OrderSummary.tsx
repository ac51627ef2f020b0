// Everything that an order shows, from its game to the listing as it was bought.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddressCard } from "../AddressCard";
import { ItemSummary } from "../ItemSummary";
import { getOtherParty } from "../otherParty";
import { Receipt } from "../Receipt";
import { DisputeCard } from "./DisputeCard";
import { OrderTimeline } from "./OrderTimeline";
import { RatingsCard } from "./RatingsCard";

import { PhotoStrip } from "@/components/PhotoStrip";
import { Avatar, Card, Icon, Notice, Row, RowGroup, SectionHeader, Text } from "@/components/ui";
import { useDevice } from "@/device/context";
import type { Order } from "@/hooks/orders/useOrders";
import { useListingText } from "@/locales/useListingText";
import { showErrorToast, showToast } from "@/stores/toast";

function OrderReceipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  const amounts = { price: order.amount, shippingCost: order.shippingCost };
  if (order.role === "seller" && !order.closedAt) {
    const isPaidOut = order.payoutStatus === "succeeded";
    return (
      <Receipt
        {...amounts}
        processingCost={order.processingCost}
        totalLabel={t(isPaidOut ? "orders.receipt.totalPaidOut" : "market.form.proceeds")}
        total={order.sellerProceeds}
      />
    );
  }
  const isPaid = order.paidAt && !order.closedAt;
  const totalLabel = t(isPaid ? "orders.receipt.totalPaid" : "orders.receipt.total");
  return <Receipt {...amounts} totalLabel={totalLabel} total={order.total} />;
}

function OrderReferences({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useDevice();
  const { trackingNumber } = order;
  const otherParty = getOtherParty(order);

  function copyTrackingNumber(text: string) {
    sharing.copyText(text).then(() => showToast(t("orders.detail.numberCopied")), showErrorToast);
  }

  if (!otherParty && !trackingNumber) return null;
  return (
    <RowGroup>
      {otherParty && (
        <Row
          leading={<Avatar name={otherParty.displayName} />}
          title={otherParty.displayName}
          subtitle={t("market.profile.see")}
          onPress={() => navigation.navigate("SellerProfile", { userId: otherParty.id })}
        />
      )}
      {trackingNumber && (
        <Row
          title={t("orders.shipment.trackingNumber")}
          subtitle={trackingNumber}
          trailing={<Icon name="copy-outline" size={16} color="textSecondary" />}
          onPress={() => copyTrackingNumber(trackingNumber)}
        />
      )}
    </RowGroup>
  );
}

export function OrderSummary({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeItem } = useListingText();
  const addressSection = order.address && (
    <>
      <SectionHeader title={t("orders.address.title")} />
      <AddressCard address={order.address} />
    </>
  );
  const mustShip = order.actions.includes("ship");

  return (
    <>
      {order.payoutStatus === "retrying" && (
        <Notice
          tone="red"
          message={t("orders.detail.payoutRefused")}
          action={{
            label: t("orders.payouts.change"),
            onPress: () => navigation.navigate("PayoutSetup"),
          }}
        />
      )}
      <ItemSummary
        item={order}
        price={order.amount}
        onPress={() => navigation.navigate("GameDetail", { gameId: order.game.id })}
      />
      <OrderTimeline order={order} />
      {order.dispute && <DisputeCard dispute={order.dispute} role={order.role} />}
      <RatingsCard order={order} />
      {mustShip && addressSection}
      <OrderReceipt order={order} />
      <OrderReferences order={order} />
      {!mustShip && addressSection}
      <SectionHeader title={t("orders.detail.listing")} />
      <Card gap={8}>
        <Text bold>{describeItem(order)}</Text>
        {order.description ? <Text color="$textSecondary">{order.description}</Text> : null}
        <PhotoStrip photoUrls={order.photoUrls} />
      </Card>
    </>
  );
}
