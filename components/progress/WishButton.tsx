// The heart of a game. A first press adds the wish; the next ones open its criteria.
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui";
import { WishSheet, type WishActions } from "./WishSheet";

import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import { hideToast, showErrorToast, showToast, useToastStore } from "@/stores/toast";

interface WishButtonProps extends WishActions {
  wish: Schemas["WishlistItemResponse"] | undefined;
}

export function WishButton({ wish, ...actions }: WishButtonProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  // A removed wish stays in the sheet while it closes.
  const [lastWish, setLastWish] = useState(wish);
  if (wish && wish !== lastWish) setLastWish(wish);

  const openSheet = useCallback(() => setIsSheetOpen(true), []);

  // The toast's action opens this button's sheet, so it must not outlive the button.
  useEffect(
    () => () => {
      if (useToastStore.getState().toast?.action?.onPress === openSheet) hideToast();
    },
    [openSheet],
  );

  async function addWish() {
    setIsAdding(true);
    try {
      await actions.onSave({});
      device.playHaptic("light");
      showToast(t("progress.wishlist.added"), {
        action: { label: t("progress.wishlist.setCriteria"), onPress: openSheet },
      });
    } catch (error) {
      showErrorToast(error);
    }
    setIsAdding(false);
  }

  const isFilled = wish !== undefined || isAdding;
  return (
    <>
      <IconButton
        icon={isFilled ? "heart" : "heart-outline"}
        iconColor={isFilled ? "accent" : "text"}
        label={t(wish ? "progress.wishlist.edit" : "progress.wishlist.add")}
        aria-busy={isAdding}
        onPress={wish ? openSheet : addWish}
      />
      {lastWish && (
        <WishSheet
          isOpen={isSheetOpen}
          wish={lastWish}
          onClose={() => setIsSheetOpen(false)}
          {...actions}
        />
      )}
    </>
  );
}
