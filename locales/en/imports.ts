// English text of the imports screens.
import type { imports as french } from "../fr/imports";
import type { Translation } from "../types";

export const imports: Translation<typeof french> = {
  errors: {},
};
