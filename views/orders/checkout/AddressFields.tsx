// The fields of a shipping address.
import { useMemo } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Address } from "../AddressCard";
import type { AddressValues } from "./addressSchema";

import { Card, SelectField, TextField, useIsTextLarge, XStack, YStack } from "@/components/ui";
import { listCountryOptions } from "@/locales/countries";
import { useLanguage } from "@/locales/useFormat";

const COUNTRIES_WITH_NUMERIC_POSTCODES = ["FR", "BE", "CH", "LU", "DE", "ES", "IT"];

type FieldName = keyof AddressValues;

export function AddressFields({ form }: { form: UseFormReturn<AddressValues, unknown, Address> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const isTextLarge = useIsTextLarge();
  const { control } = form;
  const country = useWatch({ control, name: "country" });

  const bindField = (name: FieldName) => ({ control, name, label: t(`orders.address.${name}`) });
  const chainTo = (nextName: FieldName) =>
    ({
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(nextName),
    }) as const;

  return (
    <Card gap={14}>
      <TextField
        {...bindField("name")}
        {...chainTo("line1")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField {...bindField("line1")} {...chainTo("line2")} autoComplete="address-line1" />
      <TextField
        {...bindField("line2")}
        {...chainTo("postcode")}
        autoComplete="address-line2"
        isOptional
      />
      <XStack flexWrap="wrap" columnGap={10} rowGap={14}>
        <YStack flexGrow={2} flexBasis={isTextLarge ? "100%" : 0}>
          <TextField
            {...bindField("postcode")}
            {...chainTo("city")}
            autoComplete="postal-code"
            autoCapitalize="characters"
            inputMode={COUNTRIES_WITH_NUMERIC_POSTCODES.includes(country) ? "numeric" : "text"}
          />
        </YStack>
        <YStack flexGrow={3} flexBasis={isTextLarge ? "100%" : 0}>
          <TextField
            {...bindField("city")}
            {...chainTo("phone")}
            textContentType="addressCity"
            autoCapitalize="words"
          />
        </YStack>
      </XStack>
      <SelectField {...bindField("country")} options={countryOptions} />
      <TextField
        {...bindField("phone")}
        hint={t("orders.address.phoneHint")}
        autoComplete="tel"
        inputMode="tel"
        isOptional
      />
      <TextField
        {...bindField("relayPoint")}
        hint={t("orders.address.relayPointHint")}
        isOptional
      />
    </Card>
  );
}
