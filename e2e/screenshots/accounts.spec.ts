import { createUser, getDemoUser } from "../support";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

async function createBlockingUser() {
  const user = await createUser();
  for (const name of ["Kévin", "Jean-Baptiste, roi de la Super Nintendo"]) {
    const { profile } = await createUser(name);
    await user.api.PUT("/me/blocks/{user_id}", { params: { path: { user_id: profile.id } } });
  }
  return user;
}

async function createSuspendedUser() {
  const [user, reporter, moderator] = await Promise.all([
    createUser("Dylan"),
    createUser(),
    getDemoUser("ines"),
  ]);
  const { data: report } = await reporter.api.POST("/reports", {
    body: { targetType: "user", targetId: user.profile.id, category: "scam" },
  });
  await moderator.api.POST("/moderation/reports/{report_id}/decision", {
    params: { path: { report_id: report!.id } },
    body: { action: "suspend_user", explanation: "Vous avez demandé un paiement hors Vitrine." },
  });
  return user;
}

const formSpecs: ScreenshotSpec[] = [
  { name: "profile-new", path: "profile", user: createUser },
  { name: "profile-moderator", path: "profile", user: "ines" },
  { name: "profile-suspended", path: "profile", user: createSuspendedUser },
  {
    name: "profile-settings",
    path: "profile",
    act: ({ page }) =>
      page.getByText("camille@example.com").evaluate((text) => text.scrollIntoView()),
  },
  {
    name: "profile-language",
    path: "profile",
    act: ({ page, text }) => page.getByText(text.accounts.settings.language).click(),
  },
  {
    name: "profile-sign-out",
    path: "profile",
    act: ({ page, text }) => page.getByText(text.accounts.signOut.label).click(),
  },
  { name: "profile-form", path: "settings/profile" },
  {
    name: "deletion-confirmation",
    path: "settings/deletion",
    user: "alex",
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.accounts.deletion.submit }).click(),
  },
  { name: "security", path: "settings/account" },
  { name: "security-unverified", path: "settings/account", user: createUser },
  { name: "email", path: "settings/email" },
  { name: "password", path: "settings/password" },
  { name: "mail", path: "settings/mail" },
  { name: "forgot-password", path: "forgot-password", user: null },
  {
    name: "forgot-password-sent",
    path: "forgot-password?email=nobody@example.com",
    user: null,
    act: ({ page, text }) => page.getByRole("button", { name: text.accounts.reset.submit }).click(),
  },
  {
    name: "reauthentication",
    path: "settings/account",
    async act({ page, text }) {
      const json = { code: "reauthentication_required", detail: "" };
      await page.route("**/me/export", (route) => route.fulfill({ status: 403, json }));
      await page.getByText(text.accounts.security.export).click();
    },
  },
];

defineScreenshots("accounts", [
  { name: "profile", path: "profile", states: ["data", "offline"] },
  { name: "blocked", path: "settings/blocked", user: createBlockingUser, empty: { user: "alex" } },
  { name: "deletion", path: "settings/deletion", user: "malik", empty: { user: "alex" } },
  { name: "about", path: "about" },
  ...formSpecs.map((spec): ScreenshotSpec => ({ ...spec, states: ["data"] })),
]);
