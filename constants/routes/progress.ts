// Parameters of the progress screens.
import type { Condition } from "../conditions";

export type ProgressRoutes = {
  BadgeList: undefined;
  GameSales: { gameId: string; condition?: Condition };
  Portfolio: undefined;
  SetList: { status?: "in_progress" | "completed" | "not_started" } | undefined;
  SetDetail: { setId: string };
  Wishlist: undefined;
  XpHistory: undefined;
};
