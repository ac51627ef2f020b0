// Parameters of the catalog screens.
export type CatalogRoutes = {
  CatalogSearch: { query?: string; barcode?: string } | undefined;
  GameDetail: { gameId: string };
  GameCreate: { title?: string; barcode?: string } | undefined;
};
