// Identifies a barcode or a photo. Without an answer from the server, the device looks a barcode up.
import { onlineManager, useMutation, type UseMutationResult } from "@tanstack/react-query";

import { readData } from "@/api/client";
import { ApiError } from "@/api/errors";
import { buildMultipartOptions } from "@/api/multipart";
import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import type { LocalFile } from "@/device/types";
import { useCachedCatalog } from "@/hooks/collection/useCachedCatalog";
import { apiClient } from "@/stores/api";

export type ScanInput = { kind: "barcode"; barcode: string } | { kind: "photo"; photo: LocalFile };
export type ScanMode = ScanInput["kind"];
export type ScannedRelease = Schemas["ScannedRelease"];
export type ScanCandidate = Schemas["ScanCandidate"];

export interface ScanResult extends Pick<
  Schemas["ScanResponse"],
  "candidates" | "isConfident" | "gainedXp"
> {
  /** Null for a result from the device's cache. */
  id: string | null;
}

function postScan(fields: { barcode: string } | { photo: Blob }): Promise<ScanResult> {
  return readData(apiClient.POST("/scans", buildMultipartOptions(fields)));
}

function isServerUnavailable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

export function useCachedBarcodeLookup(): (barcode: string) => ScanResult {
  const { findByBarcode } = useCachedCatalog();
  return (barcode) => {
    const games = findByBarcode(barcode);
    const candidates = games.map((game) => ({
      game,
      gameId: game.id,
      confidence: 1 / games.length,
      ownedCount: 0,
      hints: { isWishlisted: false, isMissingFromSet: false },
      otherReleases: [],
    }));
    return { id: null, candidates, isConfident: games.length === 1, gainedXp: 0 };
  };
}

export function useScan(): UseMutationResult<ScanResult, Error, ScanInput> {
  const { files } = useDevice();
  const lookUpCachedBarcode = useCachedBarcodeLookup();

  async function scanBarcode(barcode: string): Promise<ScanResult> {
    if (!onlineManager.isOnline()) return lookUpCachedBarcode(barcode);
    try {
      return await postScan({ barcode });
    } catch (error) {
      if (isServerUnavailable(error)) return lookUpCachedBarcode(barcode);
      throw error;
    }
  }

  return useMutation({
    mutationFn: async (input) =>
      input.kind === "barcode"
        ? scanBarcode(input.barcode)
        : postScan({ photo: await files.openFile(input.photo) }),
  });
}
