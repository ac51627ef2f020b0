// Parameters of the scans screens.
export type ScansRoutes = {
  ScanBatch: undefined;
  BoxPhotoOffer: { scanId: string; photoUri: string };
};

export type ScanTabParams = undefined;
