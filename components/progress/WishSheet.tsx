// Edits the maximum price and the condition of a wish, or removes it.
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, ErrorNotice, MoneyField, SegmentedField, Sheet, Text, YStack } from "../ui";

import type { Schemas } from "@/api/types";
import { CONDITIONS } from "@/constants/conditions";
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from "@/constants/limits";
import { useFormat } from "@/locales/useFormat";
import { buildMoneySchema } from "@/locales/validation";
import { joinDetails } from "@/utils/text";

const criteriaSchema = z.object({
  maxPrice: buildMoneySchema(MIN_PRICE_CENTS, MAX_PRICE_CENTS).nullable(),
  condition: z.enum(CONDITIONS).nullable(),
});

export interface WishActions {
  onSave: (criteria: Schemas["WishCriteria"]) => Promise<void>;
  onRemove: (wish: Schemas["WishlistItemResponse"]) => Promise<void>;
}

interface WishFormProps extends WishActions {
  wish: Schemas["WishlistItemResponse"];
  onClose: () => void;
}

function WishForm({ wish, onSave, onRemove, onClose }: WishFormProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const [error, setError] = useState<unknown>(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(criteriaSchema),
    defaultValues: { maxPrice: wish.maxPrice, condition: wish.condition },
  });
  const condition = useWatch({ control, name: "condition" });
  const price = condition && wish.game.prices[condition];
  const priceHint = joinDetails(
    t("progress.wishlist.maxPriceHint"),
    price && t("progress.wishlist.estimate", { price: formatPrice(price) }),
  );
  const conditionOptions = [
    { value: null, label: t("progress.wishlist.anyCondition") },
    ...CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) })),
  ];

  async function removeWish() {
    setIsRemoving(true);
    await onRemove(wish).then(onClose, setError);
    setIsRemoving(false);
  }

  return (
    <>
      <Text color="$textSecondary">{t("progress.wishlist.explanation")}</Text>
      <SegmentedField
        control={control}
        name="condition"
        label={t("progress.wishlist.condition")}
        options={conditionOptions}
      />
      <MoneyField
        control={control}
        name="maxPrice"
        label={t("progress.wishlist.maxPrice")}
        hint={priceHint}
        isOptional
      />
      <ErrorNotice error={error} />
      <YStack gap={4} marginTop={4}>
        <Button
          label={t("common.save")}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit((criteria) => onSave(criteria).then(onClose, setError))}
        />
        <Button
          variant="plainDanger"
          label={t("progress.wishlist.remove")}
          isLoading={isRemoving}
          onPress={removeWish}
        />
      </YStack>
    </>
  );
}

/** Keep `wish` while the sheet closes, so that its content stays during the animation. */
export function WishSheet({ isOpen, ...formProps }: WishFormProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={formProps.wish.game.title}>
      <WishForm key={formProps.wish.game.id} {...formProps} />
    </Sheet>
  );
}
