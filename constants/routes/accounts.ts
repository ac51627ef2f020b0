// Parameters of the accounts screens.
export type AccountsRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ProfileForm: undefined;
  AccountSecurity: undefined;
  EmailForm: undefined;
  PasswordForm: undefined;
  MailPreferences: undefined;
  BlockedUsers: undefined;
  AccountDeletion: undefined;
  About: undefined;
};
