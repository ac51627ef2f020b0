// Asks for stars and an optional comment about the other party.
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_PARAGRAPH_LENGTH } from "../limits";
import { useOtherPartyName } from "../otherParty";

import { Button, ErrorNotice, Sheet, StarPicker, Text, TextField } from "@/components/ui";
import { useRateOrder, type Order } from "@/hooks/orders/useOrders";
import { showToast } from "@/stores/toast";

const STAR_LABEL_KEYS = ["none", "awful", "poor", "fair", "good", "perfect"] as const;

const ratingSchema = z.object({
  stars: z.number().min(1),
  comment: z.string().trim().max(MAX_PARAGRAPH_LENGTH),
});

interface RatingSheetProps {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
}

export function RatingSheet({ order, isOpen, onClose }: RatingSheetProps) {
  const { t } = useTranslation();
  const name = useOtherPartyName(order);
  const rateOrder = useRateOrder(order.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: 0, comment: "" },
  });
  const { field: stars } = useController({ control, name: "stars" });

  function closeSheet() {
    showToast(t("orders.rating.sent"));
    onClose();
  }

  const submitForm = handleSubmit((rating) =>
    rateOrder.mutate({ ...rating, comment: rating.comment || null }, { onSuccess: closeSheet }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("orders.actions.rate", { name })}
      footer={
        <Button
          label={t("orders.rating.submit")}
          disabled={stars.value === 0}
          isLoading={rateOrder.isPending}
          onPress={submitForm}
        />
      }
    >
      <StarPicker value={stars.value} onChange={stars.onChange} />
      <Text color="$textSecondary" textAlign="center" marginTop={-8}>
        {t(`orders.rating.stars.${STAR_LABEL_KEYS[stars.value] ?? "none"}`)}
      </Text>
      <TextField
        control={control}
        name="comment"
        label={t("orders.rating.comment")}
        hint={t("orders.rating.commentHint")}
        isOptional
        multiline
      />
      <ErrorNotice error={rateOrder.error} />
    </Sheet>
  );
}
