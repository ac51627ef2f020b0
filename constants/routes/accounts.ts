// Parameters of the accounts screens.
export type AccountsRoutes = {
  SignIn: undefined;
  SignUp: undefined;
};
