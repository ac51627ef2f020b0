// The exchange rate of a file that is not in euros, typed in a sheet.
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, Row, Sheet, Text, TextField } from "@/components/ui";
import type { ImportOptions } from "@/hooks/imports/useImports";
import { useFormat } from "@/locales/useFormat";

const MAX_RATE = 1000;
const RATE_PATTERN = /^\d*[.,]?\d+$/;

/** An empty field clears the rate. */
function buildRateSchema(errorMessage: string) {
  const rate = z
    .string()
    .trim()
    .refine((text) => text === "" || RATE_PATTERN.test(text), errorMessage)
    .transform((text) => (text === "" ? null : Number(text.replace(",", "."))))
    .refine((value) => value === null || (value > 0 && value <= MAX_RATE), errorMessage);
  return z.object({ rate });
}

interface ExchangeRateRowProps {
  /** Null when the file does not say. */
  currency: string | null;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ExchangeRateRow({ currency, options, onChange }: ExchangeRateRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const rate = options.exchangeRate ?? null;
  const rateText = rate === null ? "" : formatNumber(rate, String(rate).split(".")[1]?.length);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildRateSchema(t("imports.rate.invalid"))),
    defaultValues: { rate: rateText },
  });
  const submit = handleSubmit((values) => {
    onChange({ exchangeRate: values.rate });
    setIsOpen(false);
  });
  const hint = currency ? t("imports.rate.known", { currency }) : t("imports.rate.unknown");
  const emptyValue = t(currency ? "imports.rate.required" : "imports.rate.none");

  return (
    <>
      <Row
        title={t("imports.rate.title")}
        subtitle={hint}
        value={rateText || emptyValue}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("imports.rate.title")}
        footer={<Button label={t("common.confirm")} onPress={submit} />}
      >
        <TextField
          control={control}
          name="rate"
          label={currency ? t("imports.rate.label", { currency }) : t("imports.rate.unknownLabel")}
          placeholder={t("imports.rate.placeholder")}
          keyboardType="decimal-pad"
          onSubmitEditing={submit}
        />
        <Text variant="secondary">{t("imports.rate.message")}</Text>
      </Sheet>
    </>
  );
}
