import { createAuthenticator } from "./authentication";
import { createApiClient } from "./client";

import type { Tokens } from "@/device/types";
import { TOKENS } from "@/test/builders/profile";
import {
  failWithNetworkError,
  fakeApi,
  neverReply,
  replyWithError,
  type RecordedRequest,
} from "@/test/fakeApi";

const ROTATED_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

function createClient(timeoutMs?: number) {
  const session: { id: number; tokens: Tokens | null } = { id: 1, tokens: TOKENS };
  const onUnauthorized = jest.fn();
  const tokenSource = {
    getSessionId: () => session.id,
    getTokens: () => session.tokens,
    saveTokens: async (tokens: Tokens) => void (session.tokens = tokens),
  };
  const client = createApiClient(createAuthenticator(tokenSource, onUnauthorized), timeoutMs);
  return { client, session, onUnauthorized };
}

const refuseToken = replyWithError(401, "invalid_token");

function requireRotatedToken({ authorization }: RecordedRequest) {
  return authorization === `Bearer ${ROTATED_TOKENS.accessToken}` ? {} : refuseToken();
}

describe("errors", () => {
  test("a refusal carries the server's code and status", async () => {
    fakeApi.reply({ "GET /me": replyWithError(403, "account_suspended") });

    await expect(createClient().client.GET("/me")).rejects.toMatchObject({
      code: "account_suspended",
      status: 403,
    });
  });

  test("a proxy's HTML error page becomes a server error", async () => {
    fakeApi.reply({ "GET /me": () => new Response("<h1>Bad gateway</h1>", { status: 502 }) });

    await expect(createClient().client.GET("/me")).rejects.toMatchObject({ code: "server_error" });
  });

  test("an unreachable server gives a network error", async () => {
    fakeApi.reply({ "GET /me": failWithNetworkError });

    await expect(createClient().client.GET("/me")).rejects.toMatchObject({ code: "network_error" });
  });

  test("a server that never answers gives a timeout", async () => {
    fakeApi.reply({ "GET /me": neverReply });

    await expect(createClient(1).client.GET("/me")).rejects.toMatchObject({ code: "timeout" });
  });

  test("a body that is cut off gives a network error", async () => {
    const body = new ReadableStream({ pull: (controller) => controller.error(new Error("reset")) });
    fakeApi.reply({
      "GET /me": () => new Response(body, { headers: { "Content-Type": "application/json" } }),
    });

    await expect(createClient().client.GET("/me")).rejects.toMatchObject({ code: "network_error" });
  });
});

describe("an expired access token", () => {
  test("is refreshed once for concurrent requests", async () => {
    fakeApi.reply({ "GET /me": requireRotatedToken, "POST /auth/refresh": ROTATED_TOKENS });
    const { client } = createClient();

    await Promise.all([client.GET("/me"), client.GET("/me"), client.GET("/me")]);

    expect(fakeApi.getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test("does not lose the body of the retried request", async () => {
    fakeApi.reply({ "PATCH /me": requireRotatedToken, "POST /auth/refresh": ROTATED_TOKENS });

    await createClient().client.PATCH("/me", { body: { country: "BE" } });

    expect(fakeApi.getRequests("PATCH /me").at(-1)?.body).toEqual({ country: "BE" });
  });

  test("signs out when the refresh is refused", async () => {
    fakeApi.reply({ "GET /me": refuseToken, "POST /auth/refresh": refuseToken });
    const { client, onUnauthorized } = createClient();

    await expect(client.GET("/me")).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["the network", failWithNetworkError],
    ["the server", replyWithError(503, "service_unavailable")],
  ])("keeps the session when %s fails during the refresh", async (_, reply) => {
    fakeApi.reply({ "GET /me": refuseToken, "POST /auth/refresh": reply });
    const { client, onUnauthorized } = createClient();

    await expect(client.GET("/me")).rejects.toThrow();

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test("is not retried as the account that signed in meanwhile", async () => {
    const { client, session } = createClient();
    const switchAccount = () => {
      Object.assign(session, { id: 2, tokens: ROTATED_TOKENS });
      return refuseToken();
    };
    fakeApi.reply({ "GET /me": switchAccount });

    await expect(client.GET("/me")).rejects.toMatchObject({ status: 401 });

    expect(fakeApi.getRequests("GET /me")).toHaveLength(1);
  });

  test("does not bring back a session that ended during the refresh", async () => {
    const { client, session } = createClient();
    const signOutThenReply = () => {
      Object.assign(session, { id: 2, tokens: null });
      return ROTATED_TOKENS;
    };
    fakeApi.reply({ "GET /me": refuseToken, "POST /auth/refresh": signOutThenReply });

    await expect(client.GET("/me")).rejects.toMatchObject({ status: 401 });

    expect(session.tokens).toBeNull();
  });
});
