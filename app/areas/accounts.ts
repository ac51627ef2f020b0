// The accounts screens and their deep links.
import type { Area } from "./types";

import { AboutScreen } from "@/views/accounts/AboutScreen";
import { AccountDeletionScreen } from "@/views/accounts/AccountDeletionScreen";
import { AccountScreen } from "@/views/accounts/AccountScreen";
import { AccountSecurityScreen } from "@/views/accounts/AccountSecurityScreen";
import { AccountsRuntime } from "@/views/accounts/AccountsRuntime";
import { BlockedUsersScreen } from "@/views/accounts/BlockedUsersScreen";
import { EmailFormScreen } from "@/views/accounts/EmailFormScreen";
import { ForgotPasswordScreen } from "@/views/accounts/ForgotPasswordScreen";
import { MailPreferencesScreen } from "@/views/accounts/MailPreferencesScreen";
import { PasswordFormScreen } from "@/views/accounts/PasswordFormScreen";
import { ProfileFormScreen } from "@/views/accounts/ProfileFormScreen";
import { SignInScreen } from "@/views/accounts/SignInScreen";
import { SignUpScreen } from "@/views/accounts/SignUpScreen";

export const accountsArea: Area = {
  tabs: { ProfileTab: { component: AccountScreen, path: "profile" } },
  screens: {
    SignIn: { component: SignInScreen, path: "sign-in", access: "signedOut" },
    SignUp: { component: SignUpScreen, path: "sign-up", access: "signedOut" },
    ForgotPassword: {
      component: ForgotPasswordScreen,
      path: "forgot-password",
      access: "everyone",
    },
    ProfileForm: { component: ProfileFormScreen, path: "settings/profile" },
    AccountSecurity: { component: AccountSecurityScreen, path: "settings/account" },
    EmailForm: { component: EmailFormScreen, path: "settings/email" },
    PasswordForm: { component: PasswordFormScreen, path: "settings/password" },
    MailPreferences: { component: MailPreferencesScreen, path: "settings/mail" },
    BlockedUsers: { component: BlockedUsersScreen, path: "settings/blocked" },
    AccountDeletion: { component: AccountDeletionScreen, path: "settings/deletion" },
    About: { component: AboutScreen, path: "about", access: "everyone" },
  },
  Runtime: AccountsRuntime,
};
