// The imports screens and their deep links.
import type { Area } from "./types";

export const importsArea: Area = {
  screens: {},
};
