// The progress screens and their deep links.
import type { Area } from "./types";

import { BadgeListScreen } from "@/views/progress/BadgeListScreen";
import { GameSalesScreen } from "@/views/progress/GameSalesScreen";
import { PortfolioScreen } from "@/views/progress/portfolio/PortfolioScreen";
import { ProgressRuntime } from "@/views/progress/ProgressRuntime";
import { ProgressScreen } from "@/views/progress/ProgressScreen";
import { SetDetailScreen } from "@/views/progress/SetDetailScreen";
import { SetListScreen } from "@/views/progress/SetListScreen";
import { WishlistScreen } from "@/views/progress/WishlistScreen";
import { XpHistoryScreen } from "@/views/progress/XpHistoryScreen";

export const progressArea: Area = {
  tabs: { ProgressTab: { component: ProgressScreen, path: "progress" } },
  screens: {
    BadgeList: { component: BadgeListScreen, path: "badges" },
    GameSales: { component: GameSalesScreen, path: "games/:gameId/sales" },
    Portfolio: { component: PortfolioScreen, path: "portfolio" },
    SetDetail: { component: SetDetailScreen, path: "sets/:setId" },
    SetList: { component: SetListScreen, path: "sets" },
    Wishlist: { component: WishlistScreen, path: "wishlist" },
    XpHistory: { component: XpHistoryScreen, path: "xp" },
  },
  Runtime: ProgressRuntime,
};
