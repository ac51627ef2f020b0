// The collection screens and their deep links.
import type { Area } from "./types";

import { CollectionRuntime } from "@/views/collection/CollectionRuntime";
import { CopyDetailScreen } from "@/views/collection/CopyDetailScreen";
import { CopyFormScreen } from "@/views/collection/CopyFormScreen";
import { OfflineCatalogScreen } from "@/views/collection/OfflineCatalogScreen";
import { OwnedCopiesScreen } from "@/views/collection/OwnedCopiesScreen";

export const collectionArea: Area = {
  tabs: { CollectionTab: { component: OwnedCopiesScreen, path: "collection" } },
  screens: {
    CopyDetail: { component: CopyDetailScreen, path: "copies/:copyId" },
    CopyForm: { component: CopyFormScreen, path: "copy-form", requiresQuery: true },
    OfflineCatalog: { component: OfflineCatalogScreen, path: "offline-catalog" },
  },
  Runtime: CollectionRuntime,
};
