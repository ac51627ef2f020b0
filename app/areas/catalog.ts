// The catalog screens and their deep links.
import type { Area } from "./types";

import { CatalogSearchScreen } from "@/views/catalog/CatalogSearchScreen";
import { GameCreateScreen } from "@/views/catalog/GameCreateScreen";
import { GameDetailScreen } from "@/views/catalog/GameDetailScreen";

export const catalogArea: Area = {
  screens: {
    CatalogSearch: { component: CatalogSearchScreen, path: "search" },
    GameCreate: { component: GameCreateScreen, path: "new-game" },
    GameDetail: { component: GameDetailScreen, path: "games/:gameId" },
  },
};
