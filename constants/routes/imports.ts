// Parameters of the imports screens.

/** A picked file, which the app sends again when the user changes how it is read. */
type SourceFile = { uri: string; name: string };

export type ImportRowGroup = "matched" | "unmatched" | "skipped" | "unread";

export type ImportsRoutes = {
  CollectionImport: undefined;
  ImportColumns: { file: SourceFile; replacedImportId?: string };
  ImportDetail: { importId: string; file?: SourceFile };
  ImportRows: { importId: string; group: ImportRowGroup };
  /** Without `rowIndex`, every row that waits for a decision. */
  ImportReview: { importId: string; rowIndex?: number };
  CollectionExport: undefined;
};
