// Binds offline sync to the real API, storage and clock, for one account.
import { randomUUID } from "expo-crypto";

import { createCatalogCache } from "./catalogCache";
import { createCollectionSync } from "./collectionSync";
import { createSavedLookups } from "./savedLookups";
import type { SyncClient } from "./types";

import { type ApiClient, readData } from "@/api/client";
import { ApiError } from "@/api/errors";
import { uploadPhoto } from "@/api/media";
import type { Files } from "@/device/types";
import { apiClient, transferClient } from "@/stores/api";
import { useSessionStore } from "@/stores/session";
import { getAccountStorage } from "@/stores/storage";

export type OfflineData = ReturnType<typeof createOfflineData>;

/** A sync can outlive its session, and must not continue with the next account's token. */
function getClientOf(userId: string, client: ApiClient = apiClient): ApiClient {
  if (useSessionStore.getState().profile?.id !== userId) {
    throw new ApiError("unauthorized", 401, `User ${userId} is no longer signed in`);
  }
  return client;
}

function createSyncClient(userId: string, files: Files): SyncClient {
  const getClient = (client?: ApiClient) => getClientOf(userId, client);
  const buildParams = (id: string, withdrawListing: boolean) => ({
    path: { copy_id: id },
    query: { withdrawListing },
  });
  return {
    getChanges: async (cursor) =>
      readData(getClient().GET("/copies/changes", { params: { query: { cursor } } })),
    getSummary: async () => readData(getClient().GET("/collection/summary")),
    getSnapshots: async () => (await readData(getClient().GET("/collection/snapshots"))).items,
    async uploadPhoto(localFile) {
      const file = await files.openFile(localFile).catch((error: unknown) => {
        throw new ApiError("photo_unreadable", 400, `Cannot open ${localFile.name}: ${error}`);
      });
      return uploadPhoto(getClient(transferClient), file);
    },
    createCopy: async (body) => readData(getClient().POST("/copies", { body })),
    async updateCopy(id, body, withdrawListing) {
      const params = buildParams(id, withdrawListing);
      return readData(getClient().PATCH("/copies/{copy_id}", { params, body }));
    },
    async deleteCopy(id, withdrawListing) {
      await getClient().DELETE("/copies/{copy_id}", { params: buildParams(id, withdrawListing) });
    },
  };
}

function createOfflineData(userId: string, files: Files) {
  const storage = getAccountStorage(userId);
  const client = createSyncClient(userId, files);
  const getNow = () => new Date();

  function getConsoleGames(consoleId: string, cursor: string | undefined) {
    const params = { path: { console_id: consoleId }, query: { cursor } };
    return readData(getClientOf(userId).GET("/consoles/{console_id}/games", { params }));
  }

  return {
    collection: createCollectionSync({ client, storage, files, getNow, createId: randomUUID }),
    catalog: createCatalogCache({ storage, getConsoleGames, getNow }),
    savedLookups: createSavedLookups(storage, getNow),
  };
}

const offlineDataByUser = new Map<string, OfflineData>();

/** One instance per account, so that two never write to the same storage. */
export function getOfflineData(userId: string, files: Files): OfflineData {
  const offlineData = offlineDataByUser.get(userId) ?? createOfflineData(userId, files);
  offlineDataByUser.set(userId, offlineData);
  return offlineData;
}
