// Parameters of the orders screens.
export type OrdersRoutes = {
  Checkout: { listingId: string };
  OrderList: undefined;
  OrderDetail: { orderId: string };
  PayoutSetup: undefined;
};
