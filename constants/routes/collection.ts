// Parameters of the collection screens.
import type { Condition } from "../conditions";

export interface AddCopyParams {
  gameId: string;
  /** A scanned barcode to attach to the game. */
  barcode?: string;
  condition?: Condition;
  /** The saved barcode or title that this add identifies. */
  lookupId?: string;
}

export interface EditCopyParams {
  copyId: string;
  focusedField?: "ownEstimate";
}

export type CollectionRoutes = {
  CopyDetail: { copyId: string };
  CopyForm: AddCopyParams | EditCopyParams;
  OfflineCatalog: undefined;
};

export type CollectionTabParams = { showsDuplicates?: true } | undefined;
