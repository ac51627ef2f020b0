// The pinned buttons of a listing, which depend on its status and on who is looking.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button, XStack } from "@/components/ui";
import { useOwnedCopy } from "@/hooks/collection/useOwnedCopies";
import { useWithdrawListing } from "@/hooks/market/useSelling";
import { requestConfirmation } from "@/stores/confirmation";
import { showErrorToast, showToast } from "@/stores/toast";

interface ActionsProps {
  listing: Schemas["ListingDetailResponse"];
}

function BuyerActions({ listing: { id: listingId, gameId, status, orderId } }: ActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getMainAction() {
    const openCheckout = () => navigation.navigate("Checkout", { listingId });
    if (orderId && status === "reserved")
      return { label: t("market.listing.resume"), onPress: openCheckout };
    if (orderId)
      return {
        label: t("market.listing.seeOrder"),
        onPress: () => navigation.navigate("OrderDetail", { orderId }),
      };
    if (status === "active")
      return {
        label: t("market.listing.buy"),
        onPress: openCheckout,
      };
    return {
      label: t("market.listing.otherListings"),
      onPress: () => navigation.navigate("GameListings", { gameId }),
    };
  }

  return (
    <XStack gap={8}>
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t("market.listing.message")}
        onPress={() => navigation.navigate("Thread", { listingId })}
      />
      <Button flex={1} {...getMainAction()} />
    </XStack>
  );
}

/** A copy that was deleted or sold since cannot be listed again. */
function RelistButton({ copyId }: { copyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useOwnedCopy(copyId) ? (
    <Button
      label={t("market.listing.relist")}
      onPress={() => navigation.navigate("ListingForm", { copyId })}
    />
  ) : (
    <Button label={t("market.picker.title")} onPress={() => navigation.navigate("SellPicker")} />
  );
}

function SellerActions({ listing: { id: listingId, copyId, status, orderId } }: ActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawListing = useWithdrawListing(listingId);

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: t("market.listing.withdrawTitle"),
      message: t("market.listing.withdrawMessage"),
      confirmLabel: t("market.listing.withdrawConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    withdrawListing.mutate(undefined, {
      onSuccess: () => showToast(t("market.listing.withdrawn")),
      onError: showErrorToast,
    });
  }

  if (orderId)
    return (
      <Button
        label={t("market.listing.seeOrder")}
        onPress={() => navigation.navigate("OrderDetail", { orderId })}
      />
    );
  if (status === "withdrawn") return <RelistButton copyId={copyId} />;
  const isOpen = status === "active" || status === "hidden";
  return (
    <XStack gap={8}>
      <Button
        flex={1}
        variant="secondary"
        label={t("market.listing.withdraw")}
        disabled={!isOpen}
        isLoading={withdrawListing.isPending}
        onPress={confirmWithdrawal}
      />
      <Button
        flex={1}
        label={t("common.edit")}
        disabled={status !== "active"}
        onPress={() => navigation.navigate("ListingForm", { listingId })}
      />
    </XStack>
  );
}

export function ListingActions({ listing, isOwn }: ActionsProps & { isOwn: boolean }) {
  return isOwn ? <SellerActions listing={listing} /> : <BuyerActions listing={listing} />;
}
