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
import { OwnedTag } from "@/components/OwnedTag";
import {
  Button,
  DetailLine,
  ErrorNotice,
  RowGroup,
  Screen,
  TextLink,
  YStack,
} from "@/components/ui";
import type { EditCopyParams } from "@/constants/routes/collection";
import { useDevice } from "@/device/context";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import { useRelease } from "@/hooks/collection/useRelease";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useGamePicker } from "@/hooks/useGamePicker";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useFormat } from "@/locales/useFormat";
import { showToast } from "@/stores/toast";
import type { CopyEdit } from "@/sync/collectionSync";
import { previewValue } from "@/sync/ownedCopies";
import type { Game, OwnedCopy } from "@/sync/types";

interface CopyFormProps {
  initialValues: CopyFormValues;
  /** The copy being edited; absent for an add. */
  copy?: OwnedCopy;
  focusedField?: EditCopyParams["focusedField"];
  notice?: ReactNode;
  /** Resolves to false when the user backed out of saving. */
  onSave: (edit: CopyEdit) => Promise<boolean>;
}

export function CopyForm({ initialValues, copy, focusedField, notice, onSave }: CopyFormProps) {
  const { t } = useTranslation();
  const { playHaptic } = useDevice();
  const openTab = useOpenTab();
  const { deleteCopy, isDeleting } = useCopyActions();
  const form = useForm({ resolver: zodResolver(copyFormSchema), defaultValues: initialValues });
  const [chosenGame, region] = useWatch({ control: form.control, name: ["game", "region"] });
  const game = useRelease(chosenGame, region);
  const { ownedCount } = useOwnership(game);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { openPicker, sheetProps } = useGamePicker();

  function showCollection() {
    allowLeaving();
    openTab({ screen: "CollectionTab" });
  }

  const saving = useMutation({
    mutationFn: (values: CopyFormValues) => onSave(toCopyEdit({ ...values, game })),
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
          <ValuePreview control={form.control} game={game} />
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
          tags={!copy && ownedCount > 0 && <OwnedTag count={ownedCount} />}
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
      <ConditionSection form={form} game={game} />
      <VersionSection form={form} game={game} />
      <PurchaseSection form={form} isEstimateFocused={focusedField === "ownEstimate"} />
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

function ValuePreview({ control, game }: { control: Control<CopyFormValues>; game: Game }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [condition, hasBox, hasManual, hasMedia, edition, ownEstimate] = useWatch({
    control,
    name: ["condition", "hasBox", "hasManual", "hasMedia", "edition", "ownEstimate"],
  });
  const parts = { condition, hasBox, hasManual, hasMedia };
  const { value } = previewValue(game, { ...parts, edition, ownEstimate });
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
