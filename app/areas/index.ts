// Every area, and their screens as flat lists.
import { accountsArea } from "./accounts";
import { catalogArea } from "./catalog";
import { collectionArea } from "./collection";
import { importsArea } from "./imports";
import { marketArea } from "./market";
import { moderationArea } from "./moderation";
import { ordersArea } from "./orders";
import { progressArea } from "./progress";
import { scansArea } from "./scans";
import type { Area, ScreenDefinition } from "./types";

import type { AllRoutes } from "@/constants/routes";

export const AREAS: Record<string, Area> = {
  accounts: accountsArea,
  catalog: catalogArea,
  collection: collectionArea,
  imports: importsArea,
  market: marketArea,
  moderation: moderationArea,
  orders: ordersArea,
  progress: progressArea,
  scans: scansArea,
};

export type NamedScreen = ScreenDefinition<keyof AllRoutes> & { name: keyof AllRoutes };

function listScreens(kind: "tabs" | "screens"): NamedScreen[] {
  const entries = Object.values(AREAS).flatMap((area) => Object.entries(area[kind] ?? {}));
  // `Area` has matched each component to its route; Object.entries loses that pairing.
  return entries.map(([name, definition]) => ({ name, ...definition }) as NamedScreen);
}

export const TAB_SCREENS = listScreens("tabs");
export const STACK_SCREENS = listScreens("screens");
