// English text of the moderation screens.
import type { moderation as french } from "../fr/moderation";
import type { Translation } from "../types";

export const moderation: Translation<typeof french> = {
  title: "Moderation",
  errors: {},
};
