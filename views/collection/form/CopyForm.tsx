// The form that adds or edits a copy. Saving returns to the Collection tab.
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCopyActions } from "../useCopyActions";
import { copyFormSchema, type CopyFormValues, toCopyEdit } from "./copyFormSchema";
import {
  ConditionSection,
  PhotosAndNoteSection,
  PurchaseSection,
  VersionSection,
} from "./CopySections";

import { GamePickerSheet } from "@/components/GamePickerSheet";
import { GameRow } from "@/components/GameRow";
import {
  Button,
  DetailLine,
  ErrorNotice,
  RowGroup,
  Screen,
  TextLink,
  YStack,
} from "@/components/ui";
import { useDevice } from "@/device/context";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useGamePicker } from "@/hooks/useGamePicker";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useFormat } from "@/locales/useFormat";
import { showToast } from "@/stores/toast";
import type { CopyEdit } from "@/sync/collectionSync";
import { previewValue } from "@/sync/ownedCopies";
import type { OwnedCopy } from "@/sync/types";

interface CopyFormProps {
  initialValues: CopyFormValues;
  /** The copy being edited; absent for an add. */
  copy?: OwnedCopy;
  gameTags?: ReactNode;
  notice?: ReactNode;
  /** Resolves to false when the user backed out of saving. */
  onSave: (edit: CopyEdit) => Promise<boolean>;
}

export function CopyForm({ initialValues, copy, gameTags, notice, onSave }: CopyFormProps) {
  const { t } = useTranslation();
  const { playHaptic } = useDevice();
  const openTab = useOpenTab();
  const { deleteCopy, isDeleting } = useCopyActions();
  const form = useForm({ resolver: zodResolver(copyFormSchema), defaultValues: initialValues });
  const game = useWatch({ control: form.control, name: "game" });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { openPicker, sheetProps } = useGamePicker();

  function showCollection() {
    allowLeaving();
    openTab({ screen: "CollectionTab" });
  }

  const saving = useMutation({
    mutationFn: (values: CopyFormValues) => onSave(toCopyEdit(values)),
    onSuccess(isSaved) {
      if (!isSaved) return;
      playHaptic("success");
      showToast(t(copy ? "collection.form.saved" : "collection.form.added"));
      showCollection();
    },
  });

  return (
    <Screen
      title={t(copy ? "collection.form.editTitle" : "collection.form.addTitle")}
      footer={
        <YStack gap={8}>
          <ErrorNotice error={saving.error} />
          <ValuePreview control={form.control} />
          <Button
            label={t(copy ? "common.save" : "collection.form.add")}
            // The screen stays visible while it closes, and a second press would add twice.
            isLoading={saving.isPending || saving.data === true}
            onPress={form.handleSubmit((values) => saving.mutate(values))}
          />
        </YStack>
      }
    >
      <RowGroup>
        <GameRow
          game={game}
          tags={gameTags}
          trailing={
            copy && (
              <TextLink
                label={t("collection.form.changeGame")}
                onPress={() => openPicker({ text: game.title })}
              />
            )
          }
        />
      </RowGroup>
      {notice}
      <ConditionSection form={form} />
      <VersionSection form={form} />
      <PurchaseSection form={form} />
      <PhotosAndNoteSection form={form} />
      {copy && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t("collection.actions.delete")}
          isLoading={isDeleting}
          onPress={async () => (await deleteCopy(copy)) && showCollection()}
        />
      )}
      <GamePickerSheet
        {...sheetProps}
        title={t("collection.form.chooseGame")}
        onPick={(pickedGame) => {
          form.setValue("game", pickedGame, { shouldDirty: true });
          if (pickedGame.region) form.setValue("region", pickedGame.region);
        }}
      />
    </Screen>
  );
}

function ValuePreview({ control }: { control: Control<CopyFormValues> }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const value = useWatch({
    control,
    compute: (values) => previewValue(values.game, values).value,
  });
  // An estimate is NaN while its text is not an amount.
  const isKnown = value !== null && !Number.isNaN(value);
  return (
    <DetailLine
      isTotal
      label={t("collection.value.title")}
      value={isKnown ? formatMoney(value) : t("common.noPrice")}
    />
  );
}
