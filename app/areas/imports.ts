// The imports screens and their deep links.
import type { Area } from "./types";

import { CollectionExportScreen } from "@/views/imports/CollectionExportScreen";
import { CollectionImportScreen } from "@/views/imports/CollectionImportScreen";
import { ImportColumnsScreen } from "@/views/imports/columns/ImportColumnsScreen";
import { ImportDetailScreen } from "@/views/imports/detail/ImportDetailScreen";
import { ImportRowsScreen } from "@/views/imports/ImportRowsScreen";
import { ImportReviewScreen } from "@/views/imports/review/ImportReviewScreen";

export const importsArea: Area = {
  screens: {
    CollectionImport: { component: CollectionImportScreen, path: "import" },
    ImportColumns: { component: ImportColumnsScreen },
    ImportDetail: { component: ImportDetailScreen, path: "imports/:importId" },
    ImportRows: { component: ImportRowsScreen, path: "imports/:importId/rows/:group" },
    ImportReview: { component: ImportReviewScreen, path: "imports/:importId/review" },
    CollectionExport: { component: CollectionExportScreen, path: "export" },
  },
};
