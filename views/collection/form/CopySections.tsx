// The groups of fields of the copy form.
import { useController, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  type CopyFormValues,
  MAX_EDITION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  WEAR_GRADES,
} from "./copyFormSchema";

import { PhotoGridPicker } from "@/components/PhotoGridPicker";
import { PriceTiles } from "@/components/PriceTiles";
import {
  Card,
  DateField,
  MoneyField,
  RowGroup,
  SectionHeader,
  SegmentedField,
  SelectField,
  TextField,
  ToggleField,
} from "@/components/ui";
import type { Condition } from "@/constants/conditions";
import { REGIONS } from "@/constants/regions";
import { buildDefaultParts, getPhotoUri } from "@/sync/ownedCopies";
import type { Game } from "@/sync/types";

const PART_FIELDS = [
  { name: "hasMedia", part: "media" },
  { name: "hasBox", part: "box" },
  { name: "hasManual", part: "manual" },
] as const;

interface SectionProps {
  form: UseFormReturn<CopyFormValues>;
}

interface GameSectionProps extends SectionProps {
  game: Game;
}

export function ConditionSection({ form: { control, setValue }, game }: GameSectionProps) {
  const { t } = useTranslation();
  const condition = useWatch({ control, name: "condition" });

  function selectCondition(selectedCondition: Condition) {
    if (selectedCondition === condition) return;
    const parts = buildDefaultParts(selectedCondition);
    setValue("condition", selectedCondition, { shouldDirty: true });
    for (const { name } of PART_FIELDS) setValue(name, parts[name], { shouldDirty: true });
  }

  return (
    <>
      <SectionHeader title={t("collection.form.condition")} />
      <RowGroup>
        <Card padding={10}>
          <PriceTiles prices={game.prices} selected={condition} onSelect={selectCondition} />
        </Card>
        {PART_FIELDS.map(({ name, part }) => (
          <ToggleField
            key={name}
            control={control}
            name={name}
            kind="checkbox"
            label={t(`collection.parts.${part}`)}
            disabled={condition === "new"}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function VersionSection({ form: { control }, game }: GameSectionProps) {
  const { t } = useTranslation();
  const region = useWatch({ control, name: "region" });
  const pricedRegion = game.region ?? region;
  return (
    <Card gap={14}>
      <SegmentedField
        control={control}
        name="region"
        label={t("collection.form.region")}
        hint={
          pricedRegion === region
            ? undefined
            : t("collection.form.otherRegion", { region: pricedRegion })
        }
        options={REGIONS.map((value) => ({ value, label: value }))}
      />
      <SelectField
        control={control}
        name="wearGrade"
        label={t("collection.form.wearGrade")}
        isOptional
        options={[
          { value: null, label: t("collection.form.noWearGrade") },
          ...WEAR_GRADES.map((value) => ({ value, label: t(`collection.wearGrades.${value}`) })),
        ]}
      />
      <TextField
        control={control}
        name="edition"
        label={t("collection.form.edition")}
        placeholder={t("collection.form.editionPlaceholder")}
        maxLength={MAX_EDITION_LENGTH}
        isOptional
      />
    </Card>
  );
}

interface PurchaseSectionProps extends SectionProps {
  isEstimateFocused: boolean;
}

export function PurchaseSection({ form: { control }, isEstimateFocused }: PurchaseSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("collection.form.purchase")} />
      <Card gap={14}>
        <MoneyField
          control={control}
          name="purchasePrice"
          label={t("collection.form.purchasePrice")}
          isOptional
        />
        <DateField
          control={control}
          name="purchaseDate"
          label={t("collection.form.purchaseDate")}
          maximumDate={new Date()}
          isOptional
        />
        <MoneyField
          control={control}
          name="ownEstimate"
          label={t("collection.form.ownEstimate")}
          hint={t("collection.form.ownEstimateHint")}
          autoFocus={isEstimateFocused}
          isOptional
        />
      </Card>
    </>
  );
}

/** New photos stay on the device until the copy is saved, so that the form works offline. */
export function PhotosAndNoteSection({ form: { control } }: SectionProps) {
  const { t } = useTranslation();
  const { value: photos, onChange } = useController({ control, name: "photos" }).field;
  return (
    <>
      <SectionHeader title={t("collection.form.photosAndNote")} />
      <Card gap={14}>
        <PhotoGridPicker
          photos={photos.map((photo) => ({ uri: getPhotoUri(photo), status: "ready" }))}
          maxCount={MAX_PHOTO_COUNT}
          onAdd={(files) =>
            onChange([...photos, ...files.map((file) => ({ file }))].slice(0, MAX_PHOTO_COUNT))
          }
          onRemove={(uri) => onChange(photos.filter((photo) => getPhotoUri(photo) !== uri))}
        />
        <TextField
          control={control}
          name="note"
          label={t("collection.form.note")}
          placeholder={t("collection.form.notePlaceholder")}
          maxLength={MAX_NOTE_LENGTH}
          multiline
          isOptional
        />
      </Card>
    </>
  );
}
