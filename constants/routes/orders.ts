// Parameters of the orders screens.
export type PartyRole = "buyer" | "seller";

export type OrdersRoutes = {
  Checkout: { listingId: string };
  OrderList: { role?: PartyRole } | undefined;
  OrderDetail: { orderId: string };
  OrderShipment: { orderId: string };
  OrderDispute: { orderId: string };
  PayoutSetup: undefined;
};
