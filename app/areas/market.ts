// The market screens and their deep links.
import type { Area } from "./types";

import { MarketRuntime } from "@/views/market/MarketRuntime";
import { MarketScreen } from "@/views/market/MarketScreen";

export const marketArea: Area = {
  tabs: { MarketTab: { component: MarketScreen, path: "market" } },
  screens: {},
  Runtime: MarketRuntime,
};
