import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { AccountDeletionScreen } from "./AccountDeletionScreen";
import { AccountSecurityScreen } from "./AccountSecurityScreen";
import { ReauthenticationSheet } from "./ReauthenticationSheet";

import type { Profile } from "@/api/types";
import type { ScreenProps } from "@/constants/routes";
import { useSessionStore } from "@/stores/session";
import { getAccountStorage } from "@/stores/storage";
import { fakeApi, replyWithError } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const PROVIDER = { id: "sso", name: "SSO", clientId: "app", authorizationEndpoint: "/authorize" };

function SecurityWithSheet(props: ScreenProps<"AccountSecurity">) {
  return (
    <>
      <AccountSecurityScreen {...props} />
      <ReauthenticationSheet />
    </>
  );
}

/** Starts an export that the server allows only after a re-authentication. */
async function startExport(profile: Partial<Profile> = {}) {
  const api = {
    "GET /me/export": replyWithError(403, "reauthentication_required"),
    "GET /auth/federated/providers": { items: [PROVIDER] },
  };
  const result = await renderScreen(SecurityWithSheet, { api, profile });
  fireEvent.press(screen.getByText("Télécharger mes données"));
  await screen.findByText(/C’est bien vous/);
  fakeApi.reply({ "GET /me/export": { copies: [] } });
  return result;
}

function submitPassword() {
  fireEvent.changeText(screen.getByLabelText("Mot de passe"), "ocarina of time");
  fireEvent.press(screen.getByRole("button", { name: "Continuer" }));
}

describe("a sensitive action", () => {
  test("resumes once the password is confirmed", async () => {
    const { device } = await startExport();
    fakeApi.reply({ "POST /auth/reauthenticate": null });

    submitPassword();

    await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledTimes(1));
  });

  test("keeps waiting after a wrong password", async () => {
    const { device } = await startExport();
    fakeApi.reply({ "POST /auth/reauthenticate": replyWithError(403, "wrong_password") });

    submitPassword();

    expect(await screen.findByText("Mot de passe incorrect.")).toBeOnTheScreen();
    expect(device.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("resumes through the provider for an account without a password", async () => {
    const { device } = await startExport({ hasPassword: false });
    device.browser.authorize.mockResolvedValue({ code: "c", codeVerifier: "v", redirectUri: "r" });
    fakeApi.reply({ "POST /auth/federated/reauthenticate": null });

    fireEvent.press(await screen.findByRole("button", { name: "Continuer avec SSO" }));

    await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledTimes(1));
  });

  test("is not sent again when the user closes the sheet", async () => {
    await startExport();

    fireEvent.press(screen.getByRole("button", { name: "Fermer" }));

    await screen.findByText("Confirmez votre identité pour continuer.");
    expect(fakeApi.getRequests("GET /me/export")).toHaveLength(1);
  });
});

describe("account deletion", () => {
  test("names the order that blocks it", async () => {
    const order = { id: "order-1", status: "paid", isSale: true, gameTitle: "Ico" };
    await renderScreen(AccountDeletionScreen, {
      api: { "GET /me/deletion-blockers": { items: [order] } },
    });

    expect(await screen.findByText("Vente · envoi en attente")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Supprimer définitivement" })).toBeDisabled();
  });

  test("signs out and erases the account's data from the phone", async () => {
    await renderScreen(AccountDeletionScreen, {
      api: { "GET /me/deletion-blockers": { items: [] }, "DELETE /me": null },
    });
    const storage = getAccountStorage(useSessionStore.getState().profile!.id);
    storage.set("note", "private");
    await screen.findByText("Vos données sont effacées");

    fireEvent.press(screen.getByRole("button", { name: "Supprimer définitivement" }));
    fireEvent.press(await screen.findByRole("button", { name: "Supprimer" }));

    await waitFor(() => expect(storage.getAllKeys()).toEqual([]));
    expect(useSessionStore.getState().status).toBe("signedOut");
  });
});
