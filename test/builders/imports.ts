// The preview of an import and its rows, as the API returns them.
import type { CollectionImport, ImportRow } from "@/hooks/imports/useImports";

export const SOURCE_FILE = { uri: "file:///cache/jeux.csv", name: "jeux.csv" };

function buildImportGame(id: string, title: string): NonNullable<ImportRow["game"]> {
  return {
    id,
    title,
    consoleId: "snes",
    console: "Super Nintendo",
    region: "PAL",
    releaseYear: 1994,
    workId: `work-${id}`,
    thumbnailUrl: `/generated-covers/${id}.thumbnail.jpg`,
  };
}

export function buildImportRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    index: 0,
    rowNumber: 2,
    sheetName: null,
    title: "Super Metroid",
    gameTitle: "Super Metroid",
    consoleName: "SNES",
    consoleId: "snes",
    status: "matched",
    reason: null,
    decision: null,
    game: buildImportGame("game-1", "Super Metroid"),
    candidates: [],
    isPrivate: false,
    isWish: false,
    quantity: 1,
    region: "PAL",
    condition: "cib",
    hasBox: true,
    hasManual: true,
    hasMedia: true,
    wearGrade: null,
    edition: null,
    purchasePrice: null,
    purchaseDate: null,
    ownEstimate: null,
    note: "",
    unreadCells: [],
    ...overrides,
  };
}

export function buildAmbiguousRow(index: number, title: string): ImportRow {
  const candidates = [buildImportGame("game-2", "Donkey Kong Country")];
  return buildImportRow({ index, title, status: "ambiguous", game: null, candidates });
}

export function buildImport(overrides: Partial<CollectionImport> = {}): CollectionImport {
  return {
    id: "import-1",
    fileName: SOURCE_FILE.name,
    status: "preview",
    format: "spreadsheet",
    currency: "EUR",
    ignoredColumns: [],
    copyCount: 1,
    wishCount: 0,
    keptCopyCount: 0,
    createdAt: "2027-01-04T10:00:00Z",
    expiresAt: "2027-01-11T10:00:00Z",
    options: {
      defaultRegion: "PAL",
      replacesDoubtfulRegions: false,
      defaultCondition: "loose",
      exchangeRate: null,
      keepsUnmatched: true,
      skipsOwned: true,
    },
    hasAmounts: false,
    needsExchangeRate: false,
    missingRegionCount: 0,
    doubtfulRegionCount: 0,
    missingConditionCount: 0,
    rows: [buildImportRow()],
    ...overrides,
  };
}
