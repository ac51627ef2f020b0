// English text of the accounts screens.
import type { accounts as french } from "../fr/accounts";
import type { Translation } from "../types";

export const accounts: Translation<typeof french> = {
  tagline: "Your game collection, what it’s worth, and collectors to sell your duplicates to.",
  fields: {
    email: "E-mail address",
    password: "Password",
    displayName: "Display name",
    country: "Country",
  },
  signIn: { submit: "Sign in", createAccount: "Create an account" },
  signUp: {
    title: "Create an account",
    heading: "Open your display case",
    pitch: "It’s free, and your collection stays private.",
    displayNameHint: "Shown to other collectors.",
    submit: "Create my account",
  },
  errors: {
    invalid_credentials: "Wrong e-mail address or password.",
    email_taken: "An account already uses this address.",
  },
};
