// Reserves a listing, opens the provider's page, and learns how the payment ended.
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { buildOrderInit, cacheOrder, refetchOrders, type Order } from "./useOrders";

import { resolveApiUrl } from "@/api/address";
import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import { api, apiClient } from "@/stores/api";
import { useProfile } from "@/stores/profile";
import { getAccountStorage } from "@/stores/storage";

// The server's return page redirects here. No screen has this path, so the app stays where it is.
const PAYMENT_RETURN_PATH = "payment-return";
// Names the order while its payment page is open. The system can kill the app meanwhile.
const PAYING_ORDER_KEY = "orders.payingOrderId";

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
  const storage = getAccountStorage(useProfile().id);
  return useMutation({
    async mutationFn(body: Schemas["CreateOrderRequest"]) {
      const order = await readData(apiClient.POST("/orders", { body }));
      cacheOrder(order);
      onReserved(order);
      if (!order.paymentUrl) return;
      const returnUrl = browser.createReturnUrl(PAYMENT_RETURN_PATH);
      storage.set(PAYING_ORDER_KEY, order.id);
      await browser
        .openSession(resolveApiUrl(order.paymentUrl), returnUrl)
        .finally(() => storage.remove(PAYING_ORDER_KEY));
      await syncPayment(order.id);
    },
    onSettled: refetchOrders,
  });
}

/** Calls `onFound` once if the app was killed while this account had a payment page open. */
export function useInterruptedPayment(onFound: (orderId: string) => void): void {
  const storage = getAccountStorage(useProfile().id);
  const reportOrder = useEffectEvent(onFound);
  useEffect(() => {
    const orderId = storage.getString(PAYING_ORDER_KEY);
    if (!orderId) return;
    storage.remove(PAYING_ORDER_KEY);
    reportOrder(orderId);
    void syncPayment(orderId);
  }, [storage]);
}
