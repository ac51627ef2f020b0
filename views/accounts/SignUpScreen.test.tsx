import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SignUpScreen } from "./SignUpScreen";

import { useSessionStore } from "@/stores/session";
import { buildProfile, TOKENS } from "@/test/builders/profile";
import { fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

async function submitAccount(api: Replies) {
  await renderScreen(SignUpScreen, { profile: null, api });
  fireEvent.changeText(screen.getByLabelText("Pseudo"), " Camille ");
  fireEvent.changeText(screen.getByLabelText("Adresse e-mail"), "camille@example.com ");
  fireEvent.changeText(screen.getByLabelText("Mot de passe"), "correct horse");
  fireEvent.press(screen.getByRole("button", { name: "Créer mon compte" }));
}

test("the account is created with the phone's country and language", async () => {
  await submitAccount({ "POST /auth/sign-up": TOKENS, "GET /me": buildProfile() });

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
  expect(fakeApi.getRequests("POST /auth/sign-up")[0].body).toEqual({
    displayName: "Camille",
    email: "camille@example.com",
    password: "correct horse",
    country: "FR",
    language: "fr",
  });
});

test("an address that is already taken is reported", async () => {
  await submitAccount({ "POST /auth/sign-up": replyWithError(409, "email_taken") });

  expect(await screen.findByText("Un compte existe déjà avec cette adresse.")).toBeOnTheScreen();
});

test("an empty form marks each required field", async () => {
  await renderScreen(SignUpScreen, { profile: null });

  fireEvent.press(screen.getByRole("button", { name: "Créer mon compte" }));

  expect(await screen.findAllByText("Ce champ est requis.")).toHaveLength(3);
});

test("a display name of punctuation alone is refused beside its field", async () => {
  await renderScreen(SignUpScreen, { profile: null });

  fireEvent.changeText(screen.getByLabelText("Pseudo"), "...");
  fireEvent.press(screen.getByRole("button", { name: "Créer mon compte" }));

  expect(await screen.findByText("Ajoutez au moins une lettre ou un chiffre.")).toBeOnTheScreen();
});
