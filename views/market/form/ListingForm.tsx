// The photos, price, shipping cost and description of a new or existing listing.
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { UseMutationResult } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_DESCRIPTION_LENGTH, MAX_PHOTO_COUNT } from "../limits";
import { BlockerNotice } from "./BlockerNotice";
import { listingSchema, type ListingFields } from "./listingSchema";
import { PriceCard } from "./PriceCard";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { PhotoGridPicker } from "@/components/PhotoGridPicker";
import { Button, Card, ErrorNotice, Field, RowGroup, Screen, TextField } from "@/components/ui";
import { useDevice } from "@/device/context";
import type { ListingValues } from "@/hooks/market/useSelling";
import { usePhotoUploads } from "@/hooks/media/usePhotoUploads";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { showToast } from "@/stores/toast";

type SavedListing = Schemas["ListingDetailResponse"];

interface ListingFormProps {
  title: string;
  submitLabel: string;
  item: Schemas["ListingDraftResponse"] | SavedListing;
  initialValues: Partial<ListingFields>;
  suggestedPrice: number | null;
  blockers: Schemas["PublishBlocker"][];
  hiddenListing?: Schemas["HiddenListingResponse"] | null;
  mutation: UseMutationResult<SavedListing, Error, ListingValues>;
  onSaved: (listing: SavedListing) => void;
}

export function ListingForm({
  title,
  submitLabel,
  item,
  initialValues,
  suggestedPrice,
  blockers,
  hiddenListing = null,
  mutation,
  onSaved,
}: ListingFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const form = useForm<ListingFields>({
    resolver: zodResolver(listingSchema),
    defaultValues: initialValues,
  });
  const photos = usePhotoUploads(item.photoUrls);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photos.isDirty);

  function findPhotoError(): string | undefined {
    const hasFailedUpload = photos.pickerProps.photos.some(({ status }) => status === "failed");
    if (hasFailedUpload) return t("market.form.photoFailed");
    if (!photos.isComplete) return t("market.form.photosUploading");
    return photos.urls.length === 0 ? t("market.form.photoRequired") : undefined;
  }

  function saveListing(fields: ListingFields) {
    const photoError = findPhotoError();
    if (photoError) {
      device.playHaptic("error");
      // The photos may have scrolled out of view.
      showToast(photoError, { tone: "error" });
      return;
    }
    mutation.mutate(
      { ...fields, photoUrls: photos.urls },
      {
        onSuccess(listing) {
          device.playHaptic("success");
          allowLeaving();
          onSaved(listing);
        },
      },
    );
  }

  const mainButton = blockers.includes("payout_setup_required") ? (
    <Button
      icon="wallet-outline"
      label={t("market.form.setUpPayouts")}
      onPress={() => navigation.navigate("PayoutSetup")}
    />
  ) : (
    <Button
      label={submitLabel}
      disabled={blockers.length > 0}
      isLoading={mutation.isPending}
      onPress={form.handleSubmit(saveListing)}
    />
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          {mainButton}
        </>
      }
    >
      {blockers.map((blocker) => (
        <BlockerNotice key={blocker} blocker={blocker} hiddenListing={hiddenListing} />
      ))}
      <RowGroup>
        <GameRow game={{ ...item.game, region: item.region }} tags={<ConditionTag {...item} />} />
      </RowGroup>
      <Card>
        <Field
          label={t("market.form.photos")}
          hint={t("market.form.photosHint")}
          error={form.formState.isSubmitted ? findPhotoError() : undefined}
        >
          <PhotoGridPicker {...photos.pickerProps} maxCount={MAX_PHOTO_COUNT} />
        </Field>
      </Card>
      <PriceCard form={form} suggestedPrice={suggestedPrice} />
      <Card>
        <TextField
          control={form.control}
          name="description"
          label={t("market.form.description")}
          placeholder={t("market.form.descriptionPlaceholder")}
          isOptional
          multiline
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </Card>
    </Screen>
  );
}
