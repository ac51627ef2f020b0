// English text of the market screens.
import type { market as french } from "../fr/market";
import type { Translation } from "../types";

export const market: Translation<typeof french> = {
  errors: {},
};
