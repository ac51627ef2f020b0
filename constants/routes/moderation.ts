// Parameters of the moderation screens.
export type ModerationRoutes = {
  ReportForm: { targetType: "listing" | "user"; targetId: string; threadId?: string };
  ModerationQueue: undefined;
};
