// Parameters of the catalog screens. `barcode` is an unknown code, kept until a game is chosen.
export type CatalogRoutes = {
  CatalogSearch: { query?: string; barcode?: string } | undefined;
  GameDetail: { gameId: string; barcode?: string };
  GameCreate: { title?: string; consoleId?: string; barcode?: string } | undefined;
};
