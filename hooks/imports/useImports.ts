// An import from its preview to its undo. A large one outlasts the usual timeout.
import { useMutation, useQuery } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { api, apiClient, transferClient } from "@/stores/api";
import { invalidateRoutes, queryClient } from "@/stores/queryClient";

export type CollectionImport = Schemas["ImportResponse"];
export type ImportRow = Schemas["ImportRowResponse"];
export type ImportOptions = CollectionImport["options"];
export type RowDecision = Schemas["RowDecisionRequest"];

function buildRequest(importId: string) {
  return { params: { path: { import_id: importId } } };
}

function getQueryKey(importId: string) {
  return ["get", "/imports/{import_id}", importId];
}

function refreshImportList(): void {
  void queryClient.invalidateQueries({ queryKey: ["get", "/imports"] });
}

export function storeImport(collectionImport: CollectionImport): void {
  queryClient.setQueryData(getQueryKey(collectionImport.id), collectionImport);
  refreshImportList();
}

export function refreshImport(importId: string): void {
  void queryClient.invalidateQueries({ queryKey: getQueryKey(importId) });
}

function storeAppliedImport(collectionImport: CollectionImport): void {
  storeImport(collectionImport);
  void invalidateRoutes("/copies", "/wishlist", "/games");
}

export function useRecentImports() {
  return api.useQuery("get", "/imports");
}

export function useImport(importId: string) {
  return useQuery({
    queryKey: getQueryKey(importId),
    queryFn: () => readData(transferClient.GET("/imports/{import_id}", buildRequest(importId))),
    // Comparing thousands of rows with the previous ones would stall the screen.
    structuralSharing: false,
  });
}

export function useSetImportOptions(importId: string) {
  return useMutation({
    mutationFn: (body: ImportOptions) =>
      readData(
        transferClient.PUT("/imports/{import_id}/options", { ...buildRequest(importId), body }),
      ),
    // Changes are sent one after the other, so the last one is the one that stays.
    scope: { id: `import-${importId}` },
    onSuccess: storeImport,
  });
}

/** Leaves the cached preview as it is: call `refreshImport` after a series of decisions. */
export function useDecideRow(importId: string) {
  return useMutation({
    mutationFn: ({ rowIndex, body }: { rowIndex: number; body: RowDecision }) =>
      apiClient.PUT("/imports/{import_id}/rows/{row_index}", {
        params: { path: { import_id: importId, row_index: rowIndex } },
        body,
      }),
  });
}

export function useConfirmImport(importId: string) {
  return useMutation({
    mutationFn: () =>
      readData(transferClient.POST("/imports/{import_id}/confirm", buildRequest(importId))),
    onSuccess: storeAppliedImport,
  });
}

export function useUndoImport(importId: string) {
  return useMutation({
    mutationFn: () =>
      readData(transferClient.POST("/imports/{import_id}/undo", buildRequest(importId))),
    onSuccess: storeAppliedImport,
  });
}

export function useDeleteImport() {
  return useMutation({
    mutationFn: (importId: string) =>
      transferClient.DELETE("/imports/{import_id}", buildRequest(importId)),
    onSuccess: refreshImportList,
  });
}
