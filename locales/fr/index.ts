// All French text, by area.
import { accounts } from "./accounts";
import { catalog } from "./catalog";
import { collection } from "./collection";
import { common } from "./common";
import { imports } from "./imports";
import { market } from "./market";
import { moderation } from "./moderation";
import { orders } from "./orders";
import { progress } from "./progress";
import { scans } from "./scans";

export const fr = {
  accounts,
  catalog,
  collection,
  common,
  imports,
  market,
  moderation,
  orders,
  progress,
  scans,
};
