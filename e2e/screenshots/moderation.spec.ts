import { API_URL, getDemoUser, readData } from "../support";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";
import type { TestUser } from "../support/users";

async function findListingReportPath({ api }: TestUser) {
  const { items } = await readData(api.GET("/listings"));
  return `report/listing/${items[0]!.id}`;
}

async function findUserReportPath() {
  return `report/user/${(await getDemoUser("malik")).profile.id}`;
}

function buildEmptyScene(name: string): ScreenshotSpec["empty"] {
  const json = { items: [], nextCursor: null };
  return {
    async arrange({ page }) {
      await page.route(`${API_URL}/moderation/${name}*`, (route) => route.fulfill({ json }));
    },
  };
}

const moderatorSpecs: ScreenshotSpec[] = [
  { name: "queues", path: "moderation" },
  { name: "reports", path: "moderation/reports", empty: buildEmptyScene("reports") },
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
  {
    name: "games-merge",
    path: "moderation/games",
    states: ["data"],
    async act({ page, text }) {
      await page.getByText("Super Metroid").first().click();
      await page.getByText(text.moderation.games.mergeTitle).waitFor();
    },
  },
  { name: "barcodes", path: "moderation/barcodes", states: ["data"] },
  { name: "photos", path: "moderation/photos", states: ["data"] },
  { name: "sales", path: "moderation/sales", empty: buildEmptyScene("sales") },
  {
    name: "sales-by-game",
    path: "moderation/sales",
    states: ["data"],
    act: ({ page, text }) => page.getByText(text.moderation.sales.byGame).click(),
  },
  {
    name: "sales-exclusion",
    path: "moderation/sales",
    states: ["data"],
    act: ({ page }) => page.getByText("→").first().click(),
  },
  { name: "log", path: "moderation/log", empty: buildEmptyScene("decisions") },
];

defineScreenshots("moderation", [
  {
    name: "report-form",
    path: findListingReportPath,
    states: ["data"],
    act: ({ page }) => page.getByRole("radio").first().click(),
  },
  { name: "report-form-user", path: findUserReportPath, states: ["data", "loading"] },
  {
    name: "report-sent",
    path: findUserReportPath,
    states: ["data"],
    async act({ page, text }) {
      // A real report would join the queue that the other screenshots show.
      await page.route(`${API_URL}/reports`, (route) => route.fulfill({ status: 201, json: {} }));
      await page.getByRole("radio").first().click();
      await page.getByRole("button", { name: text.moderation.report.submit }).click();
    },
  },
  ...moderatorSpecs.map((spec): ScreenshotSpec => ({ ...spec, user: "ines" })),
]);
