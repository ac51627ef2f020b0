// Responses of the progress, set, portfolio and wishlist routes.
import { buildGame } from "./game";

import type { Schemas } from "@/api/types";

type Overrides<Name extends keyof Schemas> = Partial<Schemas[Name]>;

export function buildSet(
  overrides: Overrides<"SetCardResponse"> & Overrides<"SetDetailResponse"> = {},
): Schemas["SetCardResponse"] & Schemas["SetDetailResponse"] {
  return {
    id: "set-1",
    kind: "series",
    name: "Metroid",
    region: "PAL",
    gameCount: 3,
    ownedCount: 2,
    percentage: 66,
    forSaleCount: 0,
    previewGames: [],
    looseCost: { amount: 2000, unpricedCount: 0 },
    cibCost: { amount: 4500, unpricedCount: 0 },
    ...overrides,
  };
}

export function buildProgress(
  overrides: Overrides<"ProgressResponse"> = {},
): Schemas["ProgressResponse"] {
  return {
    level: 2,
    xp: 130,
    levelXp: 100,
    nextLevelXp: 400,
    badges: [
      { code: "first_game", current: 1, target: 1, earnedAt: "2020-01-04T12:00:00Z" },
      { code: "games_10", current: 3, target: 10, earnedAt: null },
    ],
    sets: [buildSet()],
    startedSetCount: 1,
    completedSetCount: 0,
    ...overrides,
  };
}

export function buildWish(
  overrides: Overrides<"WishlistItemResponse"> = {},
): Schemas["WishlistItemResponse"] {
  return {
    game: buildGame(),
    maxPrice: null,
    condition: null,
    ownedCount: 0,
    offer: null,
    createdAt: "2027-01-04T12:00:00Z",
    ...overrides,
  };
}

export function buildPortfolioCopy(
  overrides: Overrides<"PortfolioCopy"> = {},
): Schemas["PortfolioCopy"] {
  return {
    copyId: "copy-1",
    game: buildGame({ status: "approved" }),
    condition: "cib",
    hasBox: true,
    hasManual: true,
    hasMedia: true,
    value: 4500,
    marketChange: 0,
    marketChangeRatio: 0,
    listed: false,
    ...overrides,
  };
}

export function buildPortfolio(
  overrides: Overrides<"PortfolioResponse"> = {},
): Schemas["PortfolioResponse"] {
  return {
    copyCount: 1,
    totalValue: 4500,
    purchases: { copyCount: 1, cost: 3000, value: 4500, gain: 1500, gainRatio: 0.5 },
    consoles: [{ consoleId: "snes", name: "Super Nintendo", copyCount: 1, value: 4500 }],
    topGainers: [],
    topLosers: [],
    mostValuable: [],
    spares: { copyCount: 0, value: null, items: [] },
    ...overrides,
  };
}
