// Cancels the reservation and leaves checkout.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useUpdateOrder } from "@/hooks/orders/useOrders";
import { showErrorToast } from "@/stores/toast";

export function ReleaseButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateOrder = useUpdateOrder(orderId);
  // The button unmounts as the order changes, which would drop the callbacks of `mutate`.
  const releaseListing = () =>
    updateOrder.mutateAsync({ status: "cancelled" }).then(navigation.goBack, showErrorToast);
  return (
    <Button
      variant="plain"
      label={t("orders.checkout.release")}
      isLoading={updateOrder.isPending}
      onPress={releaseListing}
    />
  );
}
