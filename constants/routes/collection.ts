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

export type CollectionRoutes = {
  CopyDetail: { copyId: string };
  CopyForm: AddCopyParams | { copyId: string };
  OfflineCatalog: undefined;
};

export type CollectionTabParams = undefined;
