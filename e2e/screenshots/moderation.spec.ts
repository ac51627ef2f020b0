import { API_URL } from "../support";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

const REPORT_PATH = "report/listing/00000000-0000-0000-0000-000000000000";

const moderatorSpecs: ScreenshotSpec[] = [
  { name: "queues", path: "moderation" },
  {
    name: "reports",
    path: "moderation/reports",
    empty: {
      async arrange({ page }) {
        const json = { items: [], nextCursor: null };
        await page.route(`${API_URL}/moderation/reports*`, (route) => route.fulfill({ json }));
      },
    },
  },
  {
    name: "reports-conversation",
    path: "moderation/reports",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.moderation.review.next }).click(),
  },
  {
    name: "reports-suspend",
    path: "moderation/reports",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.moderation.prompts.suspend_user.button }).click(),
  },
  { name: "disputes", path: "moderation/disputes", states: ["data"] },
  {
    name: "disputes-refund",
    path: "moderation/disputes",
    states: ["data"],
    act: ({ page, text }) =>
      page.getByRole("button", { name: text.moderation.prompts.refund_order.button }).click(),
  },
  { name: "payouts", path: "moderation/payouts", states: ["data"] },
  { name: "games", path: "moderation/games", states: ["data"] },
  { name: "barcodes", path: "moderation/barcodes", states: ["data"] },
  { name: "photos", path: "moderation/photos", states: ["data"] },
  { name: "sales", path: "moderation/sales" },
  { name: "log", path: "moderation/log" },
];

defineScreenshots("moderation", [
  {
    name: "report-form",
    path: REPORT_PATH,
    states: ["data"],
    act: ({ page }) => page.getByRole("radio").first().click(),
  },
  ...moderatorSpecs.map((spec): ScreenshotSpec => ({ ...spec, user: "ines" })),
]);
