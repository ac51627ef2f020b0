// English text of the progress screens.
import type { progress as french } from "../fr/progress";
import type { Translation } from "../types";

export const progress: Translation<typeof french> = {
  errors: {},
};
