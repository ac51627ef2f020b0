// The catalog screens and their deep links.
import type { Area } from "./types";

export const catalogArea: Area = {
  screens: {},
};
