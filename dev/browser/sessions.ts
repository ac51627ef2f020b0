// The stand-in for the in-app browser: a popup, watched until it reaches the return URL.
import { OIDC_RETURN_PATH } from "@/constants/links";
import { buildAuthRequest, readAuthorization } from "@/device/native/browser";
import type { Browser } from "@/device/types";

const POPUP_NAME = "vitrine-session";
const POLL_INTERVAL_MS = 100;

/** True in the popup, where the return URL must not start a second copy of the app. */
export function isSessionPopup(): boolean {
  return window.name === POPUP_NAME;
}

function readLocation(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    // The popup is on another origin until it returns.
    return null;
  }
}

function openSession(url: string, returnUrl: string): Promise<string | null> {
  const popup = window.open(url, POPUP_NAME, "width=390,height=700");
  if (!popup) return Promise.reject(new Error("The browser blocked the popup"));
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      const currentUrl = readLocation(popup);
      const hasReturned = currentUrl?.startsWith(returnUrl) ?? false;
      if (!hasReturned && !popup.closed) return;
      clearInterval(timer);
      popup.close();
      resolve(hasReturned ? currentUrl : null);
    }, POLL_INTERVAL_MS);
  });
}

function createReturnUrl(path: string): string {
  return new URL(path, location.origin).href;
}

export const browser: Browser = {
  openUrl: async (url) => void window.open(url, "_blank", "noopener"),
  createReturnUrl,
  openSession,
  async authorize(oidcRequest) {
    const redirectUri = createReturnUrl(OIDC_RETURN_PATH);
    const request = buildAuthRequest(oidcRequest, redirectUri);
    const returnedUrl = await openSession(await request.makeAuthUrlAsync(oidcRequest), redirectUri);
    return returnedUrl === null
      ? null
      : readAuthorization(request, request.parseReturnUrl(returnedUrl));
  },
};
