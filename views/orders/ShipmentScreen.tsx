// The seller names the carrier and the tracking number of a parcel.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AddressCard } from "./AddressCard";
import { ItemSummary } from "./ItemSummary";

import { Button, Card, ErrorNotice, Notice, Screen, SelectField, TextField } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useOrder, useUpdateOrder } from "@/hooks/orders/useOrders";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { i18n } from "@/locales/i18n";
import { showToast } from "@/stores/toast";

const CARRIERS = ["colissimo", "mondial_relay", "lettre_suivie", "chronopost", "other"] as const;

const shipmentSchema = z.object({
  carrier: z.enum(CARRIERS),
  trackingNumber: z
    .string()
    .trim()
    .regex(/^[a-z0-9][a-z0-9 -]{3,39}$/i, { error: () => i18n.t("orders.shipment.invalidNumber") }),
});

export function ShipmentScreen({ route, navigation }: ScreenProps<"OrderShipment">) {
  const { t } = useTranslation();
  const order = useOrder(route.params.orderId).data;
  const updateOrder = useUpdateOrder(route.params.orderId);
  const { control, handleSubmit, formState } = useForm<z.input<typeof shipmentSchema>>({
    resolver: zodResolver(shipmentSchema),
    defaultValues: {
      carrier: order?.address?.relayPoint ? "mondial_relay" : "colissimo",
      trackingNumber: "",
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeScreen() {
    showToast(t("orders.shipment.saved"));
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((shipment) =>
    updateOrder.mutate({ status: "shipped", ...shipment }, { onSuccess: closeScreen }),
  );

  return (
    <Screen
      title={t("orders.shipment.title")}
      footer={
        <>
          <ErrorNotice error={updateOrder.error} />
          <Button
            label={t("orders.shipment.submit")}
            isLoading={updateOrder.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {order && <ItemSummary item={order} price={order.amount} />}
      {order?.address && <AddressCard address={order.address} />}
      <Card gap={14}>
        <SelectField
          control={control}
          name="carrier"
          label={t("orders.shipment.carrier")}
          options={CARRIERS.map((value) => ({ value, label: t(`orders.carriers.${value}`) }))}
        />
        <TextField
          control={control}
          name="trackingNumber"
          label={t("orders.shipment.trackingNumber")}
          hint={t("orders.shipment.trackingHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Notice icon="cube-outline" message={t("orders.shipment.advice")} />
    </Screen>
  );
}
