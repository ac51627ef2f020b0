// The scans screens and their deep links.
import type { Area } from "./types";

import { BoxPhotoOfferScreen } from "@/views/scans/BoxPhotoOfferScreen";
import { ScanBatchScreen } from "@/views/scans/ScanBatchScreen";
import { ScanScreen } from "@/views/scans/ScanScreen";

export const scansArea: Area = {
  tabs: { ScanTab: { component: ScanScreen, path: "scan" } },
  screens: {
    ScanBatch: { component: ScanBatchScreen, path: "scan/batch" },
    BoxPhotoOffer: { component: BoxPhotoOfferScreen },
  },
};
