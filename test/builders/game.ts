// A catalog game, as every response embeds it.
import type { Schemas } from "@/api/types";

export function buildGame(
  overrides: Partial<Schemas["GameResponse"]> = {},
): Schemas["GameResponse"] {
  return {
    id: "game-1",
    title: "Super Metroid",
    consoleId: "snes",
    console: "Super Nintendo",
    consoleShortName: "SNES",
    region: "PAL",
    releaseYear: 1994,
    workId: "work-1",
    status: "approved",
    isDownloadOnly: false,
    coverUrl: "/generated-covers/game-1.jpg",
    thumbnailUrl: "/generated-covers/game-1.thumbnail.jpg",
    barcodes: ["01234567890123"],
    searchKeys: ["super", "metroid"],
    prices: {
      loose: 2000,
      cib: 4500,
      new: 9000,
      cibWithoutManual: 3500,
      cibWithoutBox: 2000,
      looseDetails: null,
      cibDetails: null,
      newDetails: null,
      updatedAt: null,
    },
    ...overrides,
  };
}
