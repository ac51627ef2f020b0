// Parameters of the moderation screens.
export type ModerationRoutes = {
  /** `threadId` is the conversation that the report is about, which moderators can then read. */
  ReportForm: { targetType: "listing" | "user"; targetId: string; threadId?: string };
  ModerationQueue: undefined;
  ReportReview: undefined;
  DisputeReview: undefined;
  PayoutReview: undefined;
  GameReview: undefined;
  BarcodeReview: undefined;
  PhotoReview: undefined;
  SaleReview: undefined;
  DecisionLog: undefined;
};
