// Reads orders, and applies what their buyer or seller decides.
import { useMutation } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { paths } from "@/api/schema";
import type { Schemas } from "@/api/types";
import type { PartyRole } from "@/constants/routes/orders";
import { api, apiClient } from "@/stores/api";
import { cursorPagingOptions, invalidateRoutes, queryClient } from "@/stores/queryClient";

export type Order = Schemas["OrderResponse"];

type OrderUpdate =
  paths["/orders/{order_id}"]["patch"]["requestBody"]["content"]["application/json"];

const PENDING_PAYMENT_POLL_MS = 3000;

export function buildOrderInit(orderId: string) {
  return { params: { path: { order_id: orderId } } };
}

export function cacheOrder(order: Order): void {
  const { queryKey } = api.queryOptions("get", "/orders/{order_id}", buildOrderInit(order.id));
  queryClient.setQueryData(queryKey, order);
}

/** Also call it after a failure: a deadline or the other party may have changed the order. */
export function refetchOrders(): void {
  void invalidateRoutes("/orders", "/listings", "/me", "/copies");
}

export function useOrders(role: PartyRole) {
  const options = { ...cursorPagingOptions, staleTime: 0 };
  return api.useInfiniteQuery("get", "/orders", { params: { query: { role } } }, options);
}

/** Polls an unpaid order, because the live connection closes while the payment page is in front. */
export function useOrder(orderId: string | null) {
  return api.useQuery("get", "/orders/{order_id}", buildOrderInit(orderId ?? ""), {
    enabled: orderId !== null,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === "pending_payment" && PENDING_PAYMENT_POLL_MS,
  });
}

export function useUpdateOrder(orderId: string) {
  return useMutation({
    mutationFn: (body: OrderUpdate) =>
      readData(apiClient.PATCH("/orders/{order_id}", { ...buildOrderInit(orderId), body })),
    onSuccess: cacheOrder,
    onSettled: refetchOrders,
  });
}

export function useRateOrder(orderId: string) {
  return useMutation({
    mutationFn: (body: Schemas["RateOrderRequest"]) =>
      readData(apiClient.POST("/orders/{order_id}/rating", { ...buildOrderInit(orderId), body })),
    onSuccess: cacheOrder,
    onSettled: () => void invalidateRoutes("/orders", "/users"),
  });
}

export function useClaimCopy(orderId: string) {
  return useMutation({
    mutationFn: () => readData(apiClient.POST("/orders/{order_id}/copy", buildOrderInit(orderId))),
    // Awaited, so that the new copy is on the device before the screen links to it.
    onSettled: () => invalidateRoutes("/orders", "/copies", "/collection"),
  });
}
