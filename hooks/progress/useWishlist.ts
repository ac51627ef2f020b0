// The wishlist, which stays readable offline, and the writes to it.
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { api } from "@/stores/api";
import { invalidateRoutes, persistedQueryOptions } from "@/stores/queryClient";
import { showErrorToast, showToast } from "@/stores/toast";

type Wish = Schemas["WishlistItemResponse"];
type WishCriteria = Schemas["WishCriteria"];

export function useWishlist() {
  return api.useQuery("get", "/wishlist", {}, persistedQueryOptions);
}

function refreshWishlist(): Promise<void> {
  // Listings carry the "on your wishlist" hint.
  void invalidateRoutes("/listings");
  return invalidateRoutes("/wishlist");
}

/** `saveWish` and `removeWish` resolve once the list is refreshed, and reject on failure. */
export function useWishActions() {
  const { t } = useTranslation();
  const { mutateAsync: putWish } = api.useMutation("put", "/wishlist/{game_id}", {
    onSuccess: refreshWishlist,
  });
  const { mutateAsync: deleteWish } = api.useMutation("delete", "/wishlist/{game_id}", {
    onSuccess: refreshWishlist,
  });

  async function saveWish(gameId: string, criteria: WishCriteria): Promise<void> {
    await putWish({ params: { path: { game_id: gameId } }, body: criteria });
  }

  async function removeWish({ game, maxPrice, condition }: Wish): Promise<void> {
    await deleteWish({ params: { path: { game_id: game.id } } });
    const restoreWish = () => saveWish(game.id, { maxPrice, condition }).catch(showErrorToast);
    showToast(t("progress.wishlist.removed"), {
      action: { label: t("progress.wishlist.undo"), onPress: restoreWish },
    });
  }

  return { saveWish, removeWish };
}

/** The props of a game's `WishButton`. */
export function useWish(gameId: string) {
  const wish = useWishlist().data?.items.find(({ game }) => game.id === gameId);
  const { saveWish, removeWish } = useWishActions();
  return {
    wish,
    onSave: (criteria: WishCriteria) => saveWish(gameId, criteria),
    onRemove: removeWish,
  };
}
