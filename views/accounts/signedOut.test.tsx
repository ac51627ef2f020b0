import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FederatedSignIn } from "./FederatedSignIn";
import { ForgotPasswordScreen } from "./ForgotPasswordScreen";

import { useSessionStore } from "@/stores/session";
import { buildProfile, TOKENS } from "@/test/builders/profile";
import { fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const PROVIDER = { id: "sso", name: "SSO", clientId: "app", authorizationEndpoint: "/authorize" };
const AUTHORIZATION = { code: "code", codeVerifier: "verifier", redirectUri: "vitrine://return" };

async function signInWithProvider(authorization: object | null, replies: Replies = {}) {
  const api = { "GET /auth/federated/providers": { items: [PROVIDER] }, ...replies };
  const { device } = await renderScreen(FederatedSignIn, { profile: null, api });
  device.browser.authorize.mockResolvedValue(authorization);
  fireEvent.press(await screen.findByRole("button", { name: "Continuer avec SSO" }));
  return device;
}

test("a provider's code is sent with the nonce of its request", async () => {
  const device = await signInWithProvider(AUTHORIZATION, {
    "POST /auth/federated/sign-in": TOKENS,
    "GET /me": buildProfile(),
  });

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
  const [{ nonce }] = device.browser.authorize.mock.calls[0];
  expect(nonce).toBeTruthy();
  expect(fakeApi.getRequests("POST /auth/federated/sign-in")[0]?.body).toMatchObject({
    ...AUTHORIZATION,
    nonce,
  });
});

test("a refused link to an existing account says how to sign in instead", async () => {
  await signInWithProvider(AUTHORIZATION, {
    "POST /auth/federated/sign-in": replyWithError(409, "identity_link_refused"),
  });

  expect(await screen.findByText(/Connectez-vous avec son mot de passe/)).toBeOnTheScreen();
});

test("a reset request confirms without saying whether the account exists", async () => {
  await renderScreen(ForgotPasswordScreen, {
    profile: null,
    params: { email: "lea@example.com" },
    api: { "POST /auth/password-reset": null },
  });

  fireEvent.press(screen.getByRole("button", { name: "Envoyer le lien" }));

  expect(await screen.findByText(/Si un compte existe pour lea@example\.com/)).toBeOnTheScreen();
});
