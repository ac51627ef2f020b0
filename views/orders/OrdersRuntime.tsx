// Opens the order whose payment was in progress when the app was killed.
import { useNavigation } from "@react-navigation/native";

import { useInterruptedPayment } from "@/hooks/orders/useCheckout";

export function OrdersRuntime() {
  const navigation = useNavigation();
  useInterruptedPayment((orderId) => navigation.navigate("OrderDetail", { orderId }));
  return null;
}
