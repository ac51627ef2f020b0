// Opens pages in the system's in-app browser: plain links, payment pages and OpenID Connect.
import { AuthRequest, type AuthSessionResult } from "expo-auth-session";
import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";

import type { Browser, OidcAuthorization, OidcRequest } from "../types";

import { OIDC_RETURN_PATH } from "@/constants/links";

export function buildAuthRequest(
  { clientId, scopes, nonce, maxAgeSeconds }: OidcRequest,
  redirectUri: string,
): AuthRequest {
  const extraParams = {
    nonce,
    ...(maxAgeSeconds !== undefined && { max_age: `${maxAgeSeconds}` }),
  };
  return new AuthRequest({ clientId, scopes, redirectUri, usePKCE: true, extraParams });
}

export function readAuthorization(
  { codeVerifier, redirectUri }: AuthRequest,
  result: AuthSessionResult,
): OidcAuthorization | null {
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success" || !result.params.code || !codeVerifier) return null;
  return { code: result.params.code, codeVerifier, redirectUri };
}

export const browser: Browser = {
  async openUrl(url) {
    // The in-app browser accepts HTTP only; the system routes mailto: and tel: itself.
    await (url.startsWith("http") ? WebBrowser.openBrowserAsync(url) : Linking.openURL(url));
  },
  createReturnUrl: (path) => Linking.createURL(path),
  async openSession(url, returnUrl) {
    // An ephemeral session shares no cookies, so iOS skips its "wants to sign in" prompt.
    const options = { preferEphemeralSession: true };
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, options);
    return result.type === "success" ? result.url : null;
  },
  async authorize(oidcRequest) {
    const redirectUri = oidcRequest.redirectUri ?? Linking.createURL(OIDC_RETURN_PATH);
    const request = buildAuthRequest(oidcRequest, redirectUri);
    return readAuthorization(request, await request.promptAsync(oidcRequest));
  },
};
