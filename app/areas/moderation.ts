// The moderation screens and their deep links.
import type { Area } from "./types";

import { BarcodeReviewScreen } from "@/views/moderation/BarcodeReviewScreen";
import { DecisionLogScreen } from "@/views/moderation/DecisionLogScreen";
import { DisputeReviewScreen } from "@/views/moderation/DisputeReviewScreen";
import { GameReviewScreen } from "@/views/moderation/GameReviewScreen";
import { ModerationQueueScreen } from "@/views/moderation/ModerationQueueScreen";
import { PayoutReviewScreen } from "@/views/moderation/PayoutReviewScreen";
import { PhotoReviewScreen } from "@/views/moderation/PhotoReviewScreen";
import { ReportFormScreen } from "@/views/moderation/ReportFormScreen";
import { ReportReviewScreen } from "@/views/moderation/ReportReviewScreen";
import { SaleReviewScreen } from "@/views/moderation/SaleReviewScreen";

export const moderationArea: Area = {
  screens: {
    ReportForm: { component: ReportFormScreen, path: "report/:targetType/:targetId" },
    ModerationQueue: { component: ModerationQueueScreen, path: "moderation" },
    ReportReview: { component: ReportReviewScreen, path: "moderation/reports" },
    DisputeReview: { component: DisputeReviewScreen, path: "moderation/disputes" },
    PayoutReview: { component: PayoutReviewScreen, path: "moderation/payouts" },
    GameReview: { component: GameReviewScreen, path: "moderation/games" },
    BarcodeReview: { component: BarcodeReviewScreen, path: "moderation/barcodes" },
    PhotoReview: { component: PhotoReviewScreen, path: "moderation/photos" },
    SaleReview: { component: SaleReviewScreen, path: "moderation/sales" },
    DecisionLog: { component: DecisionLogScreen, path: "moderation/log" },
  },
};
