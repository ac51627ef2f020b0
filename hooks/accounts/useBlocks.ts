// The users whom the signed-in user blocks.
import { useTranslation } from "react-i18next";

import { api } from "@/stores/api";
import { requestConfirmation } from "@/stores/confirmation";
import { cursorPagingOptions, invalidateRoutes } from "@/stores/queryClient";
import { showErrorToast, showToast } from "@/stores/toast";

interface Member {
  id: string;
  displayName: string;
}

const AFFECTED_ROUTES = ["/me/blocks", "/users", "/threads", "/listings", "/games", "/wishlist"];

export function useBlockedUsers() {
  return api.useInfiniteQuery("get", "/me/blocks", {}, cursorPagingOptions);
}

/** Both actions report their own outcome in a toast. `blockUser` asks for confirmation first. */
export function useBlockActions() {
  const { t } = useTranslation();
  const options = {
    onSuccess: () => void invalidateRoutes(...AFFECTED_ROUTES),
    onError: showErrorToast,
  };
  const block = api.useMutation("put", "/me/blocks/{user_id}", options);
  const unblock = api.useMutation("delete", "/me/blocks/{user_id}", options);

  async function blockUser({ id, displayName: name }: Member): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("accounts.blocks.confirmTitle", { name }),
      message: t("accounts.blocks.confirmMessage"),
      confirmLabel: t("accounts.blocks.block"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    block.mutate(
      { params: { path: { user_id: id } } },
      { onSuccess: () => showToast(t("accounts.blocks.blocked", { name })) },
    );
  }

  function unblockUser({ id, displayName: name }: Member): void {
    unblock.mutate(
      { params: { path: { user_id: id } } },
      { onSuccess: () => showToast(t("accounts.blocks.unblocked", { name })) },
    );
  }

  return { blockUser, unblockUser };
}
