// Parameters of the imports screens.
export type ImportsRoutes = {
  CollectionImport: undefined;
  CollectionExport: undefined;
};
