// The moderation screens and their deep links.
import type { Area } from "./types";

export const moderationArea: Area = {
  screens: {},
};
