// The progress screens and their deep links.
import type { Area } from "./types";

import { ProgressRuntime } from "@/views/progress/ProgressRuntime";
import { ProgressScreen } from "@/views/progress/ProgressScreen";

export const progressArea: Area = {
  tabs: { ProgressTab: { component: ProgressScreen, path: "progress" } },
  screens: {},
  Runtime: ProgressRuntime,
};
