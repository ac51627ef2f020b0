// Who is signed in. Tokens are in the secure store; the profile is cached for offline starts.
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { queryClient } from "./queryClient";
import { deviceStorage, toStringStorage } from "./storage";

import type { TokenSource } from "@/api/authentication";
import type { Profile } from "@/api/types";
import type { Tokens, TokenStorage } from "@/device/types";

interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  profile: Profile | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ status: "restoring", profile: null }), {
    name: "session",
    storage: createJSONStorage(() => toStringStorage(deviceStorage)),
    partialize: ({ profile }) => ({ profile }),
  }),
);

let tokenStorage: TokenStorage | null = null;
let currentTokens: Tokens | null = null;
let sessionId = 0;

export const sessionTokens: TokenSource = {
  getSessionId: () => sessionId,
  getTokens: () => currentTokens,
  async saveTokens(tokens) {
    currentTokens = tokens;
    await tokenStorage?.saveTokens(tokens);
  },
};

/** Reopens the stored session without any network call. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  // An unreadable keystore, as after a restore onto another phone, means signed out.
  const storedTokens = await storage.loadTokens().catch(() => null);
  // The iOS keychain outlives an uninstall and the profile does not, so both are required.
  const isSignedIn = storedTokens !== null && useSessionStore.getState().profile !== null;
  currentTokens = isSignedIn ? storedTokens : null;
  useSessionStore.setState(
    isSignedIn ? { status: "signedIn" } : { status: "signedOut", profile: null },
  );
}

export async function startSession(tokens: Tokens, profile: Profile): Promise<void> {
  sessionId += 1;
  await sessionTokens.saveTokens(tokens);
  queryClient.clear();
  useSessionStore.setState({ status: "signedIn", profile });
}

/** Signs out on this device. The account's own storage is kept. */
export async function endSession(): Promise<void> {
  sessionId += 1;
  currentTokens = null;
  useSessionStore.setState({ status: "signedOut", profile: null });
  queryClient.clear();
  await tokenStorage?.clearTokens();
}

/** Replaces the cached profile. A late response for a previous account is ignored. */
export function updateSessionProfile(profile: Profile): void {
  if (useSessionStore.getState().profile?.id === profile.id) useSessionStore.setState({ profile });
}
