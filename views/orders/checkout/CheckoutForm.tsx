// The address, the total and the button that opens the provider's page.
import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddressCard } from "../AddressCard";
import { ItemSummary } from "../ItemSummary";
import { Receipt } from "../Receipt";
import { AddressFields } from "./AddressFields";
import { addressSchema, buildAddressValues } from "./addressSchema";
import { PaymentOutcome } from "./PaymentOutcome";
import { ReleaseButton } from "./ReleaseButton";
import { ReservationTimer } from "./ReservationTimer";
import { useOpenCapturedOrder } from "./useOpenCapturedOrder";

import type { Schemas } from "@/api/types";
import { OwnedTag } from "@/components/OwnedTag";
import { Button, ErrorNotice, Notice, Screen, SectionHeader, Text } from "@/components/ui";
import { usePayListing } from "@/hooks/orders/useCheckout";
import { useOrder } from "@/hooks/orders/useOrders";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormat } from "@/locales/useFormat";
import { useProfile } from "@/stores/profile";

interface CheckoutFormProps {
  listing: Schemas["ListingDetailResponse"];
  checkout: Schemas["CheckoutResponse"];
  terms: Schemas["MarketplaceTermsResponse"];
}

export function CheckoutForm({ listing, checkout, terms }: CheckoutFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { country } = useProfile();
  const [isEditingAddress, setIsEditingAddress] = useState(checkout.lastAddress === null);
  const form = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: buildAddressValues(checkout.lastAddress, country),
  });

  // Remembered, because the server stops naming the order once its reservation has expired.
  const [lastOrderId, setLastOrderId] = useState(checkout.pendingOrderId);
  const orderQuery = useOrder(lastOrderId ?? listing.orderId);
  const order = orderQuery.data;
  const savedAddress = order?.address ?? checkout.lastAddress;
  const payListing = usePayListing((reservedOrder) => {
    setLastOrderId(reservedOrder.id);
    setIsEditingAddress(false);
    form.reset(form.getValues());
  });
  useOpenCapturedOrder(order, useDiscardGuard(form.formState.isDirty));

  const total = listing.price + listing.shippingCost;
  const isReserved = order?.actions.includes("pay") ?? false;
  const isUnavailable = listing.status !== "active" && !listing.orderId && !isReserved;
  const submitForm = form.handleSubmit(
    (address) => payListing.mutate({ listingId: listing.id, address, expectedTotal: total }),
    () => setIsEditingAddress(true),
  );

  const unavailableFooter = (
    <>
      <Notice tone="red" message={t("orders.checkout.unavailable")} />
      <Button
        label={t("market.listing.otherListings")}
        onPress={() =>
          navigation.dispatch(StackActions.replace("GameListings", { gameId: listing.gameId }))
        }
      />
    </>
  );
  const paymentFooter = (
    <>
      {isReserved && (
        <ReservationTimer
          remainingSeconds={order?.remainingSeconds ?? 0}
          receivedAt={orderQuery.dataUpdatedAt}
        />
      )}
      <ErrorNotice error={payListing.error} />
      <Button
        icon="lock-closed"
        label={t("orders.checkout.pay", { total: formatMoney(total) })}
        isLoading={payListing.isPending}
        onPress={submitForm}
      />
      {order && isReserved && <ReleaseButton orderId={order.id} />}
    </>
  );

  return (
    <Screen
      title={t("orders.checkout.title")}
      footer={isUnavailable ? unavailableFooter : paymentFooter}
    >
      {order && !payListing.isPending && !payListing.error && <PaymentOutcome order={order} />}
      <ItemSummary
        item={listing}
        price={listing.price}
        extraTag={<OwnedTag count={listing.ownedCount} />}
      />
      <SectionHeader title={t("orders.address.title")} />
      {savedAddress && !isEditingAddress ? (
        <AddressCard address={savedAddress} onEdit={() => setIsEditingAddress(true)} />
      ) : (
        <AddressFields form={form} />
      )}
      <SectionHeader title={t("orders.checkout.summary")} />
      <Receipt
        price={listing.price}
        shippingCost={listing.shippingCost}
        totalLabel={t("orders.receipt.total")}
        total={total}
      />
      <Notice
        tone="green"
        icon="shield-checkmark-outline"
        title={t("orders.checkout.protectionTitle")}
        message={t("orders.checkout.protection", {
          name: listing.seller.displayName,
          days: terms.shippingDays,
        })}
      />
      {!isReserved && !isUnavailable && (
        <Text variant="secondary" textAlign="center">
          {t("orders.checkout.reservationHint", { minutes: terms.reservationMinutes })}
        </Text>
      )}
    </Screen>
  );
}
