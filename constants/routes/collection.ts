// Parameters of the collection screens.
export type CollectionRoutes = {
  CopyDetail: { copyId: string };
  CopyForm: { copyId?: string; gameId?: string; barcode?: string };
  OfflineCatalog: undefined;
};

export type CollectionTabParams = undefined;
