import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SignInScreen } from "./SignInScreen";

import { useSessionStore } from "@/stores/session";
import { buildProfile, TOKENS } from "@/test/builders/profile";
import { failWithNetworkError, fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

async function submitCredentials(api: Replies, email = "camille@example.com") {
  const result = await renderScreen(SignInScreen, { profile: null, api });
  fireEvent.changeText(screen.getByLabelText("Adresse e-mail"), email);
  fireEvent.changeText(screen.getByLabelText("Mot de passe"), "correct horse");
  fireEvent.press(screen.getByRole("button", { name: "Se connecter" }));
  return result;
}

test("valid credentials open a session and store its tokens", async () => {
  const { device } = await submitCredentials({
    "POST /auth/sign-in": TOKENS,
    "GET /me": buildProfile(),
  });

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
  expect(await device.tokenStorage.loadTokens()).toEqual(TOKENS);
});

test("refused credentials are explained and stay in the form", async () => {
  await submitCredentials({ "POST /auth/sign-in": replyWithError(401, "invalid_credentials") });

  expect(await screen.findByText("Adresse e-mail ou mot de passe incorrect.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Adresse e-mail")).toHaveDisplayValue("camille@example.com");
});

test("an unreachable server gives a connection notice", async () => {
  await submitCredentials({ "POST /auth/sign-in": failWithNetworkError });

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
});

test("a malformed address is refused before any request", async () => {
  await submitCredentials({}, "camille");

  expect(await screen.findByText("Saisissez une adresse e-mail valide.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /auth/sign-in")).toEqual([]);
});

test("the return key of the password submits the form", async () => {
  await renderScreen(SignInScreen, { profile: null });

  fireEvent(screen.getByLabelText("Mot de passe"), "submitEditing");

  expect(await screen.findAllByText("Ce champ est requis.")).toHaveLength(2);
});

test("the second button leads to sign-up", async () => {
  const { navigations } = await renderScreen(SignInScreen, { profile: null });

  fireEvent.press(screen.getByRole("button", { name: "Créer un compte" }));

  expect(navigations).toEqual([{ name: "SignUp" }]);
});
