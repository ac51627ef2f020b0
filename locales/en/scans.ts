// English text of the scans screens.
import type { scans as french } from "../fr/scans";
import type { Translation } from "../types";

export const scans: Translation<typeof french> = {
  errors: {},
};
