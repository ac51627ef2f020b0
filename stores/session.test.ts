import { queryClient } from "./queryClient";
import {
  endSession,
  restoreSession,
  startSession,
  updateSessionProfile,
  useSessionStore,
} from "./session";

import { buildProfile, TOKENS } from "@/test/builders/profile";
import { createFakeDevice } from "@/test/fakeDevice";

async function signIn() {
  const { tokenStorage } = createFakeDevice();
  const profile = buildProfile();
  await restoreSession(tokenStorage);
  await startSession(TOKENS, profile);
  return { tokenStorage, profile };
}

afterEach(endSession);

test("stored tokens and a cached profile restore the session", async () => {
  const { tokenStorage, profile } = await signIn();
  useSessionStore.setState({ status: "restoring" });

  await restoreSession(tokenStorage);

  expect(useSessionStore.getState()).toEqual({ status: "signedIn", profile });
});

test("tokens left in the keychain by a previous install do not sign in", async () => {
  const { tokenStorage } = createFakeDevice();
  await tokenStorage.saveTokens(TOKENS);

  await restoreSession(tokenStorage);

  expect(useSessionStore.getState().status).toBe("signedOut");
});

test("an unreadable keystore starts the app signed out", async () => {
  const { tokenStorage } = await signIn();

  await restoreSession({ ...tokenStorage, loadTokens: () => Promise.reject(new Error("locked")) });

  expect(useSessionStore.getState()).toEqual({ status: "signedOut", profile: null });
});

test("signing out deletes the stored tokens", async () => {
  const { tokenStorage } = await signIn();

  await endSession();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test("signing out empties the query cache", async () => {
  await signIn();
  queryClient.setQueryData(["get", "/orders"], { items: [] });

  await endSession();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("a late profile of another account is ignored", async () => {
  const { profile } = await signIn();

  updateSessionProfile(buildProfile());

  expect(useSessionStore.getState().profile).toEqual(profile);
});
