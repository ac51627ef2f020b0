import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { AboutScreen } from "./AboutScreen";
import { BlockedUsersScreen } from "./BlockedUsersScreen";
import { EmailFormScreen } from "./EmailFormScreen";
import { MailPreferencesScreen } from "./MailPreferencesScreen";
import { PasswordFormScreen } from "./PasswordFormScreen";
import { ProfileFormScreen } from "./ProfileFormScreen";

import { useSessionStore } from "@/stores/session";
import { buildPage } from "@/test/builders/page";
import {
  failWithNetworkError,
  fakeApi,
  replyWithError,
  type RecordedRequest,
} from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const ABOUT = {
  termsUrl: "https://example.com/terms",
  privacyUrl: null,
  contactEmail: "aide@example.com",
  catalogCredits: [{ name: "MAME", licence: "CC0", url: "https://example.com/mame" }],
};

function applyProfileUpdate({ body }: RecordedRequest) {
  return { ...useSessionStore.getState().profile, ...(body as object) };
}

function pressSave() {
  fireEvent.press(screen.getByRole("button", { name: "Enregistrer" }));
}

describe("the profile form", () => {
  test("saves the trimmed name into the session", async () => {
    await renderScreen(ProfileFormScreen, { api: { "PATCH /me": applyProfileUpdate } });

    fireEvent.changeText(screen.getByLabelText("Pseudo"), " Samus ");
    pressSave();

    await waitFor(() => expect(useSessionStore.getState().profile?.displayName).toBe("Samus"));
  });

  test("keeps the name when saving fails", async () => {
    await renderScreen(ProfileFormScreen, { api: { "PATCH /me": failWithNetworkError } });

    fireEvent.changeText(screen.getByLabelText("Pseudo"), "Samus");
    pressSave();

    expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Pseudo")).toHaveDisplayValue("Samus");
  });
});

describe("the address form", () => {
  function submitAddress(email: string) {
    fireEvent.changeText(screen.getByLabelText("Nouvelle adresse"), email);
    fireEvent.press(screen.getByRole("button", { name: "Changer d’adresse" }));
  }

  test("says where the verification link went", async () => {
    await renderScreen(EmailFormScreen, { api: { "PUT /auth/email": null } });

    submitAddress(" samus@example.com ");

    expect(await screen.findByText("Lien envoyé à samus@example.com")).toBeOnTheScreen();
  });

  test("shows that another account uses the address", async () => {
    const api = { "PUT /auth/email": replyWithError(409, "email_taken") };
    await renderScreen(EmailFormScreen, { api });

    submitAddress("samus@example.com");

    expect(await screen.findByText("Un compte existe déjà avec cette adresse.")).toBeOnTheScreen();
  });

  test("refuses the current address", async () => {
    await renderScreen(EmailFormScreen, { profile: { email: "samus@example.com" } });

    submitAddress("Samus@example.com");

    expect(await screen.findByText("C’est déjà l’adresse de votre compte.")).toBeOnTheScreen();
  });
});

describe("the password form", () => {
  test("shows a wrong current password beside its field", async () => {
    const api = { "PUT /auth/password": replyWithError(403, "wrong_password") };
    await renderScreen(PasswordFormScreen, { api });

    fireEvent.changeText(screen.getByLabelText("Mot de passe actuel"), "wind waker");
    fireEvent.changeText(screen.getByLabelText("Nouveau mot de passe"), "majora's mask");
    pressSave();

    expect(await screen.findByText("Mot de passe incorrect.")).toBeOnTheScreen();
  });

  test("asks an account without a password only for the new one", async () => {
    const api = { "PUT /auth/password": null };
    await renderScreen(PasswordFormScreen, { api, profile: { hasPassword: false } });

    fireEvent.changeText(screen.getByLabelText("Nouveau mot de passe"), "majora's mask");
    pressSave();

    await screen.findByText("Mot de passe enregistré");
    expect(fakeApi.getRequests("PUT /auth/password")[0]?.body).toEqual({
      newPassword: "majora's mask",
    });
  });
});

describe("mail preferences", () => {
  test("turning a switch off mutes its category and keeps the others", async () => {
    await renderScreen(MailPreferencesScreen, {
      profile: { mutedMailCategories: ["wishlist"] },
      api: { "PATCH /me": applyProfileUpdate },
    });

    fireEvent.press(screen.getByRole("switch", { name: "Messages" }));

    await waitFor(() =>
      expect(useSessionStore.getState().profile?.mutedMailCategories).toEqual([
        "wishlist",
        "messages",
      ]),
    );
  });

  test("a switch goes back when saving fails", async () => {
    await renderScreen(MailPreferencesScreen, { api: { "PATCH /me": failWithNetworkError } });

    fireEvent.press(screen.getByRole("switch", { name: "Messages" }));

    await screen.findByText(/Connexion requise/);
    await waitFor(() => expect(screen.getByRole("switch", { name: "Messages" })).toBeChecked());
  });
});

test("an unblocked user leaves the list", async () => {
  const kevin = { id: "user-2", displayName: "Kévin", blockedAt: "2027-01-04T10:00:00Z" };
  await renderScreen(BlockedUsersScreen, { api: { "GET /me/blocks": buildPage([kevin]) } });
  const unblockButton = await screen.findByRole("button", { name: "Débloquer Kévin" });
  fakeApi.reply({ "DELETE /me/blocks/user-2": null, "GET /me/blocks": buildPage([]) });

  fireEvent.press(unblockButton);

  expect(await screen.findByText("Personne n’est bloqué")).toBeOnTheScreen();
});

describe("the About screen", () => {
  test("links only to the documents that the operator has", async () => {
    const { device } = await renderScreen(AboutScreen, { api: { "GET /about": ABOUT } });

    fireEvent.press(await screen.findByText("Conditions d’utilisation"));

    expect(device.browser.openUrl).toHaveBeenCalledWith(ABOUT.termsUrl);
    expect(screen.queryByText("Politique de confidentialité")).toBeNull();
  });

  test("copies the contact address on a phone that has no mail app", async () => {
    const { device } = await renderScreen(AboutScreen, { api: { "GET /about": ABOUT } });
    device.browser.openUrl.mockRejectedValue(new Error("No app handles mailto:"));

    fireEvent.press(await screen.findByText("Nous écrire"));

    await screen.findByText(/Adresse copiée/);
    expect(device.sharing.copyText).toHaveBeenCalledWith("aide@example.com");
  });
});
