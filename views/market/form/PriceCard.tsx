// The price and shipping fields, the suggested price, and what the seller will receive.
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { amountsSchema, type ListingFields } from "./listingSchema";

import {
  Card,
  DetailLine,
  MoneyField,
  Separator,
  Text,
  TextLink,
  XStack,
  YStack,
} from "@/components/ui";
import { useSellerProceeds } from "@/hooks/orders/useMarketplaceTerms";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useFormat } from "@/locales/useFormat";

interface PriceCardProps {
  form: UseFormReturn<ListingFields>;
  suggestedPrice: number | null;
}

function ProceedsLines({ price, shippingCost }: { price: number; shippingCost: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange } = useFormat();
  const proceeds = useSellerProceeds(
    useDebouncedValue(price),
    useDebouncedValue(shippingCost),
  ).data;
  if (!proceeds) return null;
  return (
    <YStack>
      <Separator marginBottom={9} />
      <DetailLine label={t("market.form.buyerPays")} value={formatMoney(proceeds.total)} />
      <DetailLine
        label={t("market.form.processingCost")}
        value={formatMoneyChange(-proceeds.processingCost)}
      />
      <DetailLine
        label={t("market.form.commission")}
        value={t("market.form.noCommission")}
        valueColor="gain"
      />
      <DetailLine
        label={t("market.form.proceeds")}
        value={formatMoney(proceeds.sellerProceeds)}
        isTotal
      />
    </YStack>
  );
}

export function PriceCard({ form: { control, setValue }, suggestedPrice }: PriceCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const [price, shippingCost] = useWatch({ control, name: ["price", "shippingCost"] });
  const validAmounts = amountsSchema.safeParse({ price, shippingCost }).data;
  return (
    <Card gap="$card">
      <XStack gap="$card">
        <YStack flex={1}>
          <MoneyField control={control} name="price" label={t("market.form.price")} />
        </YStack>
        <YStack flex={1}>
          <MoneyField control={control} name="shippingCost" label={t("market.form.shippingCost")} />
        </YStack>
      </XStack>
      <XStack justifyContent="space-between" gap="$card">
        <Text variant="secondary" flexShrink={1}>
          {suggestedPrice === null
            ? t("market.form.noSuggestedPrice")
            : t("market.form.suggestedPrice", { price: formatPrice(suggestedPrice) })}
        </Text>
        {suggestedPrice !== null && price !== suggestedPrice && (
          <TextLink
            label={t("market.form.useSuggestedPrice")}
            onPress={() =>
              setValue("price", suggestedPrice, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </XStack>
      {validAmounts && <ProceedsLines {...validAmounts} />}
    </Card>
  );
}
