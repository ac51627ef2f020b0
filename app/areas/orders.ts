// The orders screens and their deep links.
import type { Area } from "./types";

import { CheckoutScreen } from "@/views/orders/checkout/CheckoutScreen";
import { OrderDetailScreen } from "@/views/orders/detail/OrderDetailScreen";
import { DisputeScreen } from "@/views/orders/DisputeScreen";
import { OrderListScreen } from "@/views/orders/OrderListScreen";
import { OrdersRuntime } from "@/views/orders/OrdersRuntime";
import { PayoutSetupScreen } from "@/views/orders/payouts/PayoutSetupScreen";
import { ShipmentScreen } from "@/views/orders/ShipmentScreen";

export const ordersArea: Area = {
  screens: {
    Checkout: { component: CheckoutScreen, path: "checkout/:listingId" },
    OrderList: { component: OrderListScreen, path: "orders" },
    OrderDetail: { component: OrderDetailScreen, path: "orders/:orderId" },
    OrderShipment: { component: ShipmentScreen },
    OrderDispute: { component: DisputeScreen },
    PayoutSetup: { component: PayoutSetupScreen, path: "payouts" },
  },
  Runtime: OrdersRuntime,
};
