import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { AccountScreen } from "./AccountScreen";
import { ProfileCard } from "./ProfileCard";

import type { Schemas } from "@/api/types";
import { setLanguage } from "@/stores/language";
import { QUEUE_COUNTS } from "@/test/builders/moderation";
import { buildProfile } from "@/test/builders/profile";
import { fakeApi } from "@/test/fakeApi";
import { renderComponent, renderScreen } from "@/test/render";

afterEach(() => act(() => setLanguage("fr")));

test.each([
  ["Commandes", "OrderList"],
  ["Messages", "ThreadList"],
  ["Mes annonces", "MyListings"],
  ["Mes envies", "Wishlist"],
  ["Versements", "PayoutSetup"],
  ["Catalogue hors ligne", "OfflineCatalog"],
  ["Importer un fichier", "CollectionImport"],
  ["Exporter en CSV", "CollectionExport"],
])("the row %s opens %s", async (title, name) => {
  const { navigations } = await renderScreen(AccountScreen);

  fireEvent.press(screen.getByText(title));

  expect(navigations).toEqual([{ name }]);
});

test.each([
  [0, 0, /attend son premier jeu/],
  [1, 0, /réuni 1 jeu\./],
  [148, 648_250, /réuni 148 jeux, estimés à 6 482,50 €/],
])("the sentence describes %d copies worth %d cents", async (copyCount, totalValue, sentence) => {
  const summary = { copyCount, totalValue } as Schemas["CollectionSummaryResponse"];

  await renderComponent(
    <ProfileCard profile={buildProfile()} summary={summary} onOpenPublicProfile={jest.fn()} />,
  );

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test("an ordinary user has no moderation row", async () => {
  await renderScreen(AccountScreen);

  expect(screen.queryByText("Modération")).toBeNull();
});

test("a moderator sees how many items wait", async () => {
  await renderScreen(AccountScreen, {
    profile: { role: "moderator" },
    api: { "GET /moderation/counts": QUEUE_COUNTS },
  });

  const row = screen.getByRole("button", { name: "Modération" });
  expect(await within(row).findByText("3")).toBeOnTheScreen();
});

test("a suspended user reads the reason and can write to contest it", async () => {
  const { device } = await renderScreen(AccountScreen, {
    profile: { suspendedAt: "2027-01-04T10:00:00Z", suspensionReason: "Reproductions vendues." },
    api: { "GET /about": { contactEmail: "aide@example.com" } },
  });

  fireEvent.press(await screen.findByText("Contester cette décision"));

  expect(screen.getByText(/Reproductions vendues\./)).toBeOnTheScreen();
  expect(device.browser.openUrl).toHaveBeenCalledWith("mailto:aide@example.com");
});

test("an unverified user can have the link sent again", async () => {
  await renderScreen(AccountScreen, {
    profile: { emailVerified: false },
    api: { "POST /auth/verification-mail": null },
  });

  fireEvent.press(screen.getByText("Renvoyer le lien"));

  await waitFor(() => expect(fakeApi.getRequests("POST /auth/verification-mail")).toHaveLength(1));
});

test("choosing English translates the screen, even offline", async () => {
  await renderScreen(AccountScreen, { isOnline: false });

  fireEvent.press(screen.getByText("Langue"));
  fireEvent.press(await screen.findByText("English"));

  expect(await screen.findByText("Settings")).toBeOnTheScreen();
});
