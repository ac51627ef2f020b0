// A pill that opens a sheet with a minimum and a maximum price.
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { PriceRange } from "./filters";

import { Button, MoneyField, Pill, Sheet, XStack, YStack } from "@/components/ui";
import { MAX_PRICE_CENTS } from "@/constants/limits";
import { i18n } from "@/locales/i18n";
import { useFormat } from "@/locales/useFormat";
import { buildMoneySchema } from "@/locales/validation";

const boundSchema = buildMoneySchema(0, MAX_PRICE_CENTS).nullable();
const rangeSchema = z
  .object({ minPrice: boundSchema, maxPrice: boundSchema })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? MAX_PRICE_CENTS), {
    path: ["maxPrice"],
    error: () => i18n.t("market.feed.invertedRange"),
  });

function useRangeLabel({ minPrice, maxPrice }: PriceRange): string | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const min = minPrice !== null && formatPrice(minPrice);
  const max = maxPrice !== null && formatPrice(maxPrice);
  if (min && max) return t("market.feed.priceBetween", { min, max });
  if (min) return t("market.feed.priceFrom", { min });
  return max ? t("market.feed.priceUpTo", { max }) : null;
}

export function PriceFilterPill({
  range,
  onChange,
}: {
  range: PriceRange;
  onChange: (range: PriceRange) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const rangeLabel = useRangeLabel(range);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(rangeSchema) });

  function openSheet() {
    reset({ minPrice: range.minPrice, maxPrice: range.maxPrice });
    setIsOpen(true);
  }

  function applyRange(newRange: PriceRange) {
    onChange(newRange);
    setIsOpen(false);
  }

  return (
    <>
      <Pill
        label={rangeLabel ?? t("market.feed.price")}
        isActive={rangeLabel !== null}
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("market.feed.price")}
        footer={
          <>
            <Button label={t("market.feed.apply")} onPress={handleSubmit(applyRange)} />
            {rangeLabel && (
              <Button
                variant="plain"
                label={t("common.clear")}
                onPress={() => applyRange({ minPrice: null, maxPrice: null })}
              />
            )}
          </>
        }
      >
        <XStack gap="$card">
          <YStack flex={1}>
            <MoneyField control={control} name="minPrice" label={t("market.feed.minPrice")} />
          </YStack>
          <YStack flex={1}>
            <MoneyField control={control} name="maxPrice" label={t("market.feed.maxPrice")} />
          </YStack>
        </XStack>
      </Sheet>
    </>
  );
}
