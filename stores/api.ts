// The API clients, bound to the current session.
import createQueryHooks from "openapi-react-query";

import { endSession, sessionTokens, startSession } from "./session";

import { createAuthenticator } from "@/api/authentication";
import { createApiClient, readData } from "@/api/client";
import type { Tokens } from "@/device/types";

const TRANSFER_TIMEOUT_MS = 120_000;

export const authenticator = createAuthenticator(sessionTokens, () => void endSession());

export const apiClient = createApiClient(authenticator);

/** For uploads, downloads and imports, which outlast the usual timeout on a slow connection. */
export const transferClient = createApiClient(authenticator, TRANSFER_TIMEOUT_MS);

/** TanStack Query hooks: `api.useQuery("get", "/games/{gameId}", { params })`. */
export const api = createQueryHooks(apiClient);

/** Opens the session that `tokens` belong to, once its profile is known. */
export async function signInWithTokens(tokens: Tokens): Promise<void> {
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  await startSession(tokens, await readData(apiClient.GET("/me", { headers })));
}
