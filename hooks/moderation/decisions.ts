// The requests by which moderators decide, and the mutation that sends one.
import { useMutation } from "@tanstack/react-query";

import type { Schemas } from "@/api/types";
import { apiClient } from "@/stores/api";
import { invalidateRoutes } from "@/stores/queryClient";

type ContributionDecision = Schemas["ContributionDecisionRequest"];

/** Stays pending until the queues are refetched, so the decided item is never offered again. */
export function useSendDecision() {
  return useMutation({
    mutationFn: (request: () => Promise<unknown>) => request(),
    onSuccess: () => void invalidateRoutes("/listings", "/games"),
    onSettled: () => invalidateRoutes("/moderation"),
  });
}

export function decideReport(reportId: string, body: Schemas["ReportDecisionRequest"]) {
  const params = { path: { report_id: reportId } };
  return apiClient.POST("/moderation/reports/{report_id}/decision", { params, body });
}

export function decideDispute(orderId: string, body: Schemas["ResolveDisputeRequest"]) {
  const params = { path: { order_id: orderId } };
  return apiClient.POST("/orders/{order_id}/dispute/resolution", { params, body });
}

export function decidePayout(orderId: string, body: Schemas["PayoutDecisionRequest"]) {
  const params = { path: { order_id: orderId } };
  return apiClient.POST("/moderation/payouts/{order_id}/decision", { params, body });
}

export function decideGame(gameId: string, body: ContributionDecision) {
  const params = { path: { game_id: gameId } };
  return apiClient.POST("/moderation/games/{game_id}/decision", { params, body });
}

export function mergeGame(gameId: string, targetGameId: string) {
  const params = { path: { game_id: gameId } };
  return apiClient.POST("/moderation/games/{game_id}/merge", { params, body: { targetGameId } });
}

export function decideBarcode(gameId: string, gtin: string, body: ContributionDecision) {
  const params = { path: { game_id: gameId, gtin } };
  return apiClient.POST("/moderation/games/{game_id}/barcodes/{gtin}/decision", { params, body });
}

export function decidePhoto(offerId: string, body: ContributionDecision) {
  const params = { path: { offer_id: offerId } };
  return apiClient.POST("/moderation/photos/{offer_id}/decision", { params, body });
}

export function excludeSale(orderId: string, explanation: string) {
  const params = { path: { order_id: orderId } };
  const body = { explanation };
  return apiClient.POST("/moderation/sales/{order_id}/exclusion", { params, body });
}

export function reverseDecision(decisionId: string, explanation: string) {
  const params = { path: { decision_id: decisionId } };
  const body = { explanation };
  return apiClient.POST("/moderation/decisions/{decision_id}/reversal", { params, body });
}
