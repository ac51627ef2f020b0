// The collection screens and their deep links.
import type { Area } from "./types";

import { CollectionRuntime } from "@/views/collection/CollectionRuntime";
import { OwnedCopiesScreen } from "@/views/collection/OwnedCopiesScreen";

export const collectionArea: Area = {
  tabs: { CollectionTab: { component: OwnedCopiesScreen, path: "collection" } },
  screens: {},
  Runtime: CollectionRuntime,
};
