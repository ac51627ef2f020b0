// Sign-in, sign-up and sign-out. The navigator follows the session, so none of them navigates.
import { useMutation } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { api, apiClient, signInWithTokens } from "@/stores/api";
import { endSession, sessionTokens } from "@/stores/session";

export function useSignIn() {
  return useMutation({
    mutationFn: async (body: Schemas["SignInRequest"]) =>
      signInWithTokens(await readData(apiClient.POST("/auth/sign-in", { body }))),
  });
}

export function useSignUp() {
  return useMutation({
    mutationFn: async (body: Schemas["SignUpRequest"]) =>
      signInWithTokens(await readData(apiClient.POST("/auth/sign-up", { body }))),
  });
}

/** Signs out at once, even offline. The server is told when it can be reached. */
export async function signOut(): Promise<void> {
  const refreshToken = sessionTokens.getTokens()?.refreshToken;
  await endSession();
  if (!refreshToken) return;
  // The token is no longer on the device, and expires by itself if this request fails.
  await apiClient.POST("/auth/sign-out", { body: { refreshToken } }).catch(() => {});
}

export function useRequestPasswordReset() {
  return api.useMutation("post", "/auth/password-reset");
}

export function usePasswordReauthentication() {
  return api.useMutation("post", "/auth/reauthenticate");
}
