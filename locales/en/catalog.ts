// English text of the catalog screens.
import type { catalog as french } from "../fr/catalog";
import type { Translation } from "../types";

export const catalog: Translation<typeof french> = {
  errors: {},
};
