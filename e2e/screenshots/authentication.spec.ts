import { defineScreenshots } from "../support/screenshots";

defineScreenshots("authentication", [
  { name: "sign-in", user: null, path: "sign-in", states: ["data"] },
  {
    name: "sign-in-refused",
    user: null,
    path: "sign-in",
    states: ["data"],
    async act({ page, text: { accounts } }) {
      await page.getByLabel(accounts.fields.email).fill("nobody@example.com");
      await page.getByLabel(accounts.fields.password, { exact: true }).fill("not the password");
      await page.getByRole("button", { name: accounts.signIn.submit }).click();
    },
  },
  { name: "sign-up", user: null, path: "sign-up", states: ["data"] },
  {
    name: "sign-up-invalid",
    user: null,
    path: "sign-up",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.accounts.signUp.submit }).click(),
  },
  {
    name: "sign-up-country",
    user: null,
    path: "sign-up",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.accounts.fields.country }).click(),
  },
]);
