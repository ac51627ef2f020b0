// What moderators read: the queues, their evidence and the decision log.
import type { Schemas } from "@/api/types";
import { api } from "@/stores/api";
import { cursorPagingOptions } from "@/stores/queryClient";

// Other moderators work on the same queues, so cached items are always checked again.
const queueOptions = { ...cursorPagingOptions, staleTime: 0 };

export function useQueueCounts() {
  return api.useQuery("get", "/moderation/counts", undefined, { staleTime: 0 });
}

export function countWaitingItems(counts: Schemas["QueueCounts"]): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function useReportQueue() {
  return api.useInfiniteQuery("get", "/moderation/reports", {}, queueOptions);
}

export function useDisputeQueue() {
  return api.useInfiniteQuery("get", "/moderation/disputes", {}, queueOptions);
}

export function usePayoutQueue() {
  return api.useInfiniteQuery("get", "/moderation/payouts", {}, queueOptions);
}

export function useGameQueue() {
  return api.useInfiniteQuery("get", "/moderation/games", {}, queueOptions);
}

export function useBarcodeQueue() {
  return api.useInfiniteQuery("get", "/moderation/barcodes", {}, queueOptions);
}

/** The games that `gtin` already resolves to. */
export function useBarcodeGames(gtin: string) {
  return api.useQuery("get", "/games/barcode/{code}", { params: { path: { code: gtin } } });
}

export function usePhotoQueue() {
  return api.useInfiniteQuery("get", "/moderation/photos", {}, queueOptions);
}

/** The recent sales of `gameId`, or without it those that look unusual. */
export function useCountedSales(gameId: string | undefined) {
  const params = { query: { gameId } };
  return api.useInfiniteQuery("get", "/moderation/sales", { params }, queueOptions);
}

export function useDecisionLog(reversibleOnly: boolean) {
  const params = { query: { reversibleOnly } };
  return api.useInfiniteQuery("get", "/moderation/decisions", { params }, queueOptions);
}

export function useReportMessages(reportId: string) {
  return api.useInfiniteQuery(
    "get",
    "/moderation/reports/{report_id}/messages",
    { params: { path: { report_id: reportId } } },
    queueOptions,
  );
}

export function useDisputeMessages(orderId: string) {
  return api.useInfiniteQuery(
    "get",
    "/moderation/disputes/{order_id}/messages",
    { params: { path: { order_id: orderId } } },
    queueOptions,
  );
}
