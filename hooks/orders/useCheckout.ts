// Reserves a listing, opens the provider's page, and learns how the payment ended.
import { useMutation } from "@tanstack/react-query";

import { buildOrderInit, cacheOrder, refetchOrders, type Order } from "./useOrders";

import { resolveApiUrl } from "@/api/address";
import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import { api, apiClient } from "@/stores/api";

// The server's return page redirects here. No screen has this path, so the app stays where it is.
const PAYMENT_RETURN_PATH = "payment-return";

export function useCheckout(listingId: string) {
  const params = { path: { listing_id: listingId } };
  return api.useQuery("get", "/listings/{listing_id}/checkout", { params }, { gcTime: 0 });
}

/** If the query fails, the provider's webhook or the server's own check reports the payment. */
async function syncPayment(orderId: string): Promise<void> {
  const request = apiClient.POST("/orders/{order_id}/payment/sync", buildOrderInit(orderId));
  await readData(request).then(cacheOrder, refetchOrders);
}

/** Stays pending until the buyer is back. Repeating it resumes the same order. */
export function usePayListing(onReserved: (order: Order) => void) {
  const { browser } = useDevice();
  return useMutation({
    async mutationFn(body: Schemas["CreateOrderRequest"]) {
      const order = await readData(apiClient.POST("/orders", { body }));
      cacheOrder(order);
      onReserved(order);
      if (!order.paymentUrl) return;
      const returnUrl = browser.createReturnUrl(PAYMENT_RETURN_PATH);
      await browser.openSession(resolveApiUrl(order.paymentUrl), returnUrl);
      await syncPayment(order.id);
    },
    onSettled: refetchOrders,
  });
}
