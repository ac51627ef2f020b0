// Adds the access token to requests, and refreshes it once when the server answers 401.
import { resolveApiUrl } from "./address";
import { ApiError } from "./errors";
import { REQUEST_TIMEOUT_MS, sendWithTimeout } from "./transport";

import type { Tokens } from "@/device/types";

export interface TokenSource {
  /** Changes at each sign-in and sign-out, so that no request is retried as another account. */
  getSessionId(): number;
  getTokens(): Tokens | null;
  saveTokens(tokens: Tokens): Promise<void>;
}

export interface Authenticator {
  sendRequest(request: Request, timeoutMs: number): Promise<Response>;
  /** Rotates the tokens. Concurrent callers share one request. */
  refreshTokens(): Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

function requestTokens(refreshToken: string): Promise<Response> {
  const request = new Request(resolveApiUrl("/auth/refresh"), {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ refreshToken }),
  });
  return sendWithTimeout(request, REQUEST_TIMEOUT_MS);
}

export function createAuthenticator(
  tokenSource: TokenSource,
  onUnauthorized: () => void,
): Authenticator {
  let pendingRefresh: Promise<void> | null = null;

  async function rotateTokens(): Promise<void> {
    const tokens = tokenSource.getTokens();
    if (!tokens) throw new ApiError("unauthorized", 401, "No refresh token is stored");
    // The user can sign out, or into another account, while the request is in flight.
    const sessionId = tokenSource.getSessionId();
    const isSameSession = () => tokenSource.getSessionId() === sessionId;
    try {
      const rotatedTokens: Tokens = await (await requestTokens(tokens.refreshToken)).json();
      if (!isSameSession()) throw new ApiError("unauthorized", 401, "The session has ended");
      await tokenSource.saveTokens(rotatedTokens);
    } catch (error) {
      if (isUnauthorized(error) && isSameSession()) onUnauthorized();
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function sendWithCurrentToken(request: Request, timeoutMs: number): Promise<Response> {
    const attempt = request.clone();
    const tokens = tokenSource.getTokens();
    if (tokens) attempt.headers.set("Authorization", `Bearer ${tokens.accessToken}`);
    return sendWithTimeout(attempt, timeoutMs);
  }

  async function sendRequest(request: Request, timeoutMs: number): Promise<Response> {
    if (request.headers.has("Authorization")) return sendWithTimeout(request, timeoutMs);
    const sentTokens = tokenSource.getTokens();
    const sessionId = tokenSource.getSessionId();
    try {
      return await sendWithCurrentToken(request, timeoutMs);
    } catch (error) {
      const isSameSession = tokenSource.getSessionId() === sessionId;
      if (!isUnauthorized(error) || !sentTokens || !isSameSession) throw error;
      // Different tokens mean that a concurrent request has already refreshed them.
      if (tokenSource.getTokens() === sentTokens) await refreshTokens();
      return sendWithCurrentToken(request, timeoutMs);
    }
  }

  return { sendRequest, refreshTokens };
}
