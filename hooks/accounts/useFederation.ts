// Sign-in and re-authentication through an OpenID Connect provider.
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { resolveApiUrl } from "@/api/address";
import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import type { Browser } from "@/device/types";
import { getDeviceCountry } from "@/locales/countries";
import { getLanguage } from "@/locales/i18n";
import { api, apiClient, signInWithTokens } from "@/stores/api";

export type IdentityProvider = Schemas["IdentityProviderResponse"];

const SCOPES = ["openid", "email", "profile"];
// Makes the provider ask for credentials even though it has a session.
const REAUTHENTICATION_MAX_AGE_SECONDS = 0;

export function useIdentityProviders() {
  return api.useQuery("get", "/auth/federated/providers");
}

/** Resolves to null when the user closes the provider's page. */
async function requestGrant(
  browser: Browser,
  provider: IdentityProvider,
  maxAgeSeconds?: number,
): Promise<Schemas["AuthorizationGrant"] | null> {
  const nonce = randomUUID();
  const authorization = await browser.authorize({
    authorizationEndpoint: resolveApiUrl(provider.authorizationEndpoint),
    clientId: provider.clientId,
    redirectUri: provider.redirectUri,
    scopes: SCOPES,
    nonce,
    maxAgeSeconds,
  });
  return authorization && { ...authorization, providerId: provider.id, nonce };
}

export function useFederatedSignIn() {
  const { browser } = useDevice();
  return useMutation({
    async mutationFn(provider: IdentityProvider) {
      const grant = await requestGrant(browser, provider);
      if (!grant) return;
      const body = { ...grant, country: getDeviceCountry(), language: getLanguage() };
      await signInWithTokens(await readData(apiClient.POST("/auth/federated/sign-in", { body })));
    },
  });
}

/** Resolves to whether the user went through with it. */
export function useFederatedReauthentication() {
  const { browser } = useDevice();
  return useMutation({
    async mutationFn(provider: IdentityProvider) {
      const grant = await requestGrant(browser, provider, REAUTHENTICATION_MAX_AGE_SECONDS);
      if (grant) await apiClient.POST("/auth/federated/reauthenticate", { body: grant });
      return grant !== null;
    },
  });
}
