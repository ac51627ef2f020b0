// English text of the collection screens.
import type { collection as french } from "../fr/collection";
import type { Translation } from "../types";

export const collection: Translation<typeof french> = {
  errors: {},
};
