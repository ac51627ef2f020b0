// The scans screens and their deep links.
import type { Area } from "./types";

import { ScanScreen } from "@/views/scans/ScanScreen";

export const scansArea: Area = {
  tabs: { ScanTab: { component: ScanScreen, path: "scan" } },
  screens: {},
};
