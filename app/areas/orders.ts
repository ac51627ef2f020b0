// The orders screens and their deep links.
import type { Area } from "./types";

export const ordersArea: Area = {
  screens: {},
};
