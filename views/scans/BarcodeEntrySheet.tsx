// Takes the digits of a barcode that the camera cannot read.
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Sheet, TextField } from "@/components/ui";
import { normalizeBarcode } from "@/utils/barcodes";

interface BarcodeEntrySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Receives the barcode as GTIN-14. */
  onSubmit: (barcode: string) => void;
}

export function BarcodeEntrySheet({ isOpen, onClose, onSubmit }: BarcodeEntrySheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { digits: "" } });

  const submitDigits = handleSubmit(({ digits }) => {
    const barcode = normalizeBarcode(digits);
    if (!barcode) return setError("digits", { message: t("scans.entry.invalid") });
    reset();
    onClose();
    onSubmit(barcode);
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("scans.entry.title")}
      footer={<Button label={t("common.search")} onPress={submitDigits} />}
    >
      <TextField
        control={control}
        name="digits"
        label={t("scans.entry.label")}
        hint={t("scans.entry.hint")}
        inputMode="numeric"
        maxLength={20}
        autoFocus
        onSubmitEditing={submitDigits}
      />
    </Sheet>
  );
}
