// What the user can do with a copy, from the list's menu, the detail screen or the form.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeleteCopy } from "@/hooks/collection/useCopyMutations";
import { requestConfirmation } from "@/stores/confirmation";
import { showErrorToast, showToast } from "@/stores/toast";
import type { OwnedCopy } from "@/sync/types";

/** Returns why `copy` cannot be listed yet, as a key of `collection.detail`. */
export function findSaleBlocker(copy: OwnedCopy): "sellPending" | "sellPrivate" | null {
  if (copy.queuedAdd) return "sellPending";
  return copy.game.status === "approved" ? null : "sellPrivate";
}

export function useCopyActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteCopy();

  function buildSaleAction({ id: copyId, listingId }: OwnedCopy) {
    return {
      icon: "pricetag-outline" as const,
      label: t(listingId ? "collection.actions.showListing" : "collection.actions.sell"),
      onPress: () =>
        listingId
          ? navigation.navigate("ListingDetail", { listingId })
          : navigation.navigate("ListingForm", { copyId }),
    };
  }

  /** Asks first, and resolves to whether the copy was deleted. */
  async function deleteCopy(copy: OwnedCopy): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t("collection.actions.deleteTitle", { title: copy.game.title }),
      message: t(`collection.actions.${copy.listed ? "deleteListedMessage" : "deleteMessage"}`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deletion.mutateAsync({ copyId: copy.id, withdrawListing: copy.listed });
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast(t("collection.actions.deleted"));
    return true;
  }

  return {
    buildSaleAction,
    deleteCopy,
    isDeleting: deletion.isPending,
    editCopy: (copy: OwnedCopy) => navigation.navigate("CopyForm", { copyId: copy.id }),
  };
}
