// Parameters of the scans screens.
export type ScansRoutes = {
  ScanBatch: undefined;
};

export type ScanTabParams = undefined;
