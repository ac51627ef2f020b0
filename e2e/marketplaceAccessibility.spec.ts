// The WCAG rules on the market, order, account and moderation screens, in the dark theme.
import { getDemoUser, readData, test, type AppDriver } from "./support";
import { addCopyWithPhoto, createSeller } from "./support/listings";
import type { DemoUserName, TestUser } from "./support/users";

test.use({ colorScheme: "dark" });

const SCREENS: { path: string; userName: DemoUserName; loadedText: string }[] = [
  { path: "my-listings", userName: "lea", loadedText: "Final Fantasy VII" },
  { path: "threads", userName: "camille", loadedText: "Final Fantasy VII" },
  { path: "notifications", userName: "camille", loadedText: "Paiement confirmé" },
  { path: "orders", userName: "camille", loadedText: "Expédiée" },
  { path: "settings/account", userName: "camille", loadedText: "Membres bloqués" },
  { path: "settings/profile", userName: "camille", loadedText: "Pseudo" },
  { path: "settings/password", userName: "camille", loadedText: "Mot de passe actuel" },
  { path: "about", userName: "camille", loadedText: "Sources du catalogue" },
  { path: "settings/email", userName: "camille", loadedText: "Adresse actuelle" },
  { path: "settings/mail", userName: "camille", loadedText: "Envies" },
  { path: "settings/deletion", userName: "camille", loadedText: "Vos données sont effacées" },
  { path: "moderation", userName: "ines", loadedText: "Journal des décisions" },
  { path: "moderation/disputes", userName: "ines", loadedText: "La commande" },
  { path: "moderation/payouts", userName: "ines", loadedText: "Total payé" },
  { path: "moderation/games", userName: "ines", loadedText: "Déjà au catalogue" },
  { path: "moderation/barcodes", userName: "ines", loadedText: "Code-barres proposé" },
  { path: "moderation/photos", userName: "ines", loadedText: "Secret of Mana" },
  { path: "moderation/sales", userName: "ines", loadedText: "→" },
  { path: "moderation/log", userName: "ines", loadedText: "Inès" },
];

async function openScreen(app: AppDriver, user: TestUser, path: string, loadedText: string) {
  await app.signIn(user);
  await app.open(path);
  await app.page.getByText(loadedText).filter({ visible: true }).first().waitFor();
}

for (const { path, userName, loadedText } of SCREENS) {
  test(`the ${path} screen is accessible`, async ({ app }) => {
    await openScreen(app, await getDemoUser(userName), path, loadedText);

    await app.expectAccessible();
  });
}

test("the listing form is accessible", async ({ app }) => {
  const seller = await createSeller();
  const copy = await addCopyWithPhoto(seller);

  await openScreen(app, seller, `copies/${copy.id}/sell`, "Vous recevez");

  await app.expectAccessible();
});

test("a public profile is accessible", async ({ app }) => {
  const [user, seller] = await Promise.all([getDemoUser("camille"), getDemoUser("lea")]);

  await openScreen(app, user, `users/${seller.profile.id}`, "Final Fantasy VII");

  await app.expectAccessible();
});

test("a conversation is accessible", async ({ app }) => {
  const user = await getDemoUser("camille");
  const { items } = await readData(user.api.GET("/threads"));
  // Opening an unread thread would change the demo user's data.
  const thread = items.find(({ unreadCount }) => unreadCount === 0)!;

  await openScreen(app, user, `threads/${thread.id}`, thread.lastMessage!.text);

  await app.expectAccessible();
});
