// English text of the accounts screens.
import type { accounts as french } from "../fr/accounts";
import type { Translation } from "../types";

export const accounts: Translation<typeof french> = {
  errors: {},
};
