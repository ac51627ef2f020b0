// Users for browser tests, each with a typed API client that acts as them.
import { randomUUID } from "node:crypto";
import createClient, { type Client } from "openapi-fetch";

import { API_URL } from "./environment";

import { readData } from "@/api/client";
import type { paths } from "@/api/schema";
import type { Profile } from "@/api/types";
import logins from "@/dev/logins.json";
import type { Tokens } from "@/device/types";

export interface TestUser {
  email: string;
  password: string;
  tokens: Tokens;
  profile: Profile;
  /** Rejects on any error status. */
  api: Client<paths>;
}

export type DemoUserName = "camille" | "alex" | "lea" | "malik" | "ines";

function createTestClient(accessToken?: string) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const client = createClient<paths>({ baseUrl: API_URL, headers });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(
        `${request.method} ${request.url}: ${response.status} ${await response.text()}`,
      );
    },
  });
  return client;
}

async function loadUser(email: string, password: string, tokens: Tokens): Promise<TestUser> {
  const api = createTestClient(tokens.accessToken);
  return { email, password, tokens, api, profile: await readData(api.GET("/me")) };
}

export function buildEmail() {
  return `collector-${randomUUID()}@example.com`;
}

/** Signs up a new user with an empty collection. */
export async function createUser(displayName = "Dominique") {
  const body = { email: buildEmail(), password: randomUUID(), displayName, country: "FR" };
  const tokens = await readData(createTestClient().POST("/auth/sign-up", { body }));
  return loadUser(body.email, body.password, tokens);
}

/** Demo users are shared by every test: read their data, and change none of it. */
export async function getDemoUser(name: DemoUserName) {
  const { email, password } = logins.find((login) => login.email.startsWith(`${name}@`))!;
  const tokens = await readData(
    createTestClient().POST("/auth/sign-in", { body: { email, password } }),
  );
  return loadUser(email, password, tokens);
}
