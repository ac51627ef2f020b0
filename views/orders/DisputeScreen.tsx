// The buyer reports a problem with a shipped order: a reason, a description and photos.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ItemSummary } from "./ItemSummary";
import { MAX_DISPUTE_PHOTO_COUNT, MAX_PARAGRAPH_LENGTH } from "./limits";

import { PhotoGridPicker } from "@/components/PhotoGridPicker";
import {
  Button,
  Card,
  ErrorNotice,
  Field,
  Notice,
  Screen,
  SelectField,
  TextField,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { usePhotoUploads } from "@/hooks/media/usePhotoUploads";
import { useOrder, useUpdateOrder } from "@/hooks/orders/useOrders";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { showToast } from "@/stores/toast";

const REASONS = ["not_received", "not_as_described", "damaged", "counterfeit", "other"] as const;

const disputeSchema = z.object({
  reason: z.enum(REASONS),
  description: z.string().trim().min(1).max(MAX_PARAGRAPH_LENGTH),
});

export function DisputeScreen({ route, navigation }: ScreenProps<"OrderDispute">) {
  const { t } = useTranslation();
  const order = useOrder(route.params.orderId).data;
  const updateOrder = useUpdateOrder(route.params.orderId);
  const photos = usePhotoUploads();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(disputeSchema),
    defaultValues: { reason: undefined, description: "" },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || photos.isDirty);

  function closeScreen() {
    showToast(t("orders.dispute.sent"));
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((dispute) =>
    updateOrder.mutate(
      { status: "disputed", photoUrls: photos.urls, ...dispute },
      { onSuccess: closeScreen },
    ),
  );

  const { listingId, buyerId } = order ?? {};
  const messageAction =
    listingId && buyerId
      ? {
          label: t("orders.detail.message"),
          onPress: () => navigation.navigate("Thread", { listingId, buyerId }),
        }
      : undefined;

  return (
    <Screen
      title={t("orders.actions.open_dispute")}
      footer={
        <>
          <ErrorNotice error={updateOrder.error} />
          <Button
            label={t("orders.dispute.submit")}
            disabled={!photos.isComplete}
            isLoading={updateOrder.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {order && <ItemSummary item={order} price={order.amount} />}
      <Notice
        tone="blue"
        icon="shield-checkmark-outline"
        message={t("orders.dispute.intro")}
        action={messageAction}
      />
      <Card gap={14}>
        <SelectField
          control={control}
          name="reason"
          label={t("orders.dispute.reason")}
          options={REASONS.map((value) => ({ value, label: t(`orders.disputeReasons.${value}`) }))}
        />
        <TextField
          control={control}
          name="description"
          label={t("orders.dispute.description")}
          placeholder={t("orders.dispute.descriptionPlaceholder")}
          multiline
        />
        <Field label={t("market.form.photos")} hint={t("orders.dispute.photosHint")} isOptional>
          <PhotoGridPicker maxCount={MAX_DISPUTE_PHOTO_COUNT} {...photos.pickerProps} />
        </Field>
      </Card>
    </Screen>
  );
}
