// The accounts screens and their deep links.
import type { Area } from "./types";

import { AccountScreen } from "@/views/accounts/AccountScreen";
import { SignInScreen } from "@/views/accounts/SignInScreen";
import { SignUpScreen } from "@/views/accounts/SignUpScreen";

export const accountsArea: Area = {
  tabs: { ProfileTab: { component: AccountScreen, path: "profile" } },
  screens: {
    SignIn: { component: SignInScreen, path: "sign-in", access: "signedOut" },
    SignUp: { component: SignUpScreen, path: "sign-up", access: "signedOut" },
  },
};
