// Items of the moderation queues, as the API returns them.
import { buildListing } from "./listing";

import type { Schemas } from "@/api/types";

export const CREATED_AT = "2027-01-04T10:00:00Z";

export const QUEUE_COUNTS: Schemas["QueueCounts"] = {
  reports: 2,
  disputes: 1,
  payouts: 0,
  games: 0,
  barcodes: 0,
  photos: 0,
};

export function buildReport(overrides: Partial<Schemas["CaseReport"]> = {}): Schemas["CaseReport"] {
  return {
    id: "report-1",
    reporterId: "reporter-1",
    reporterName: "Yanis",
    targetType: "listing",
    targetId: "listing-1",
    threadId: null,
    category: "reproduction",
    reason: "L’étiquette est trop brillante.",
    status: "open",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReportCase(
  overrides: Partial<Schemas["ReportCase"]> = {},
): Schemas["ReportCase"] {
  return {
    id: "report-1",
    user: {
      id: "seller-1",
      displayName: "Léa",
      createdAt: CREATED_AT,
      suspendedAt: null,
      sanctionCount: 0,
    },
    listing: buildListing(),
    reports: [buildReport()],
    allowedActions: ["hide_listing", "dismiss_reports", "suspend_user"],
    ...overrides,
  };
}
