// Asks before the user leaves a form that has unsaved changes.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/stores/confirmation";

/** Returns `allowLeaving`: call it after a successful save, just before navigating away. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t("common.form.discardTitle"),
        message: t("common.form.discardMessage"),
        confirmLabel: t("common.form.discard"),
        cancelLabel: t("common.form.keepEditing"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
