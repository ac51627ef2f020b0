import { readData, type AppDriver } from "../support";
import { getSampleBarcode, showSamplePhoto } from "../support/scans";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";
import { createUser } from "../support/users";

type Act = NonNullable<ScreenshotSpec["act"]>;
type Context = Parameters<Act>[0];

/** Owns Super Metroid, and has seen the celebrations that a first scan would float over the screen. */
async function createCollector() {
  const user = await createUser();
  const body = new FormData();
  body.append("barcode", await getSampleBarcode("Super Metroid"));
  const scan = await readData(user.api.POST("/scans", { body: {}, bodySerializer: () => body }));
  const parts = { hasBox: true, hasManual: true, hasMedia: true };
  await user.api.POST("/copies", {
    body: { gameId: scan.candidates[0]!.gameId, condition: "cib", region: "PAL", ...parts },
  });
  const { items } = await readData(user.api.GET("/progress/celebrations"));
  await user.api.POST("/progress/celebrations/seen", { body: { ids: items.map(({ id }) => id) } });
  return user;
}

async function scanSample(app: AppDriver, label: string) {
  await app.scanBarcode(await getSampleBarcode(label));
}

async function selectBoxMode({ page, text }: Context) {
  await page.getByRole("radio", { name: text.scans.camera.modes.photo, exact: true }).click();
}

async function frameSample(context: Context, label: string) {
  await selectBoxMode(context);
  await showSamplePhoto(context.page, label);
}

async function photographSample(context: Context, label: string) {
  await frameSample(context, label);
  await context.page.getByRole("button", { name: context.text.scans.camera.shutter }).click();
  await context.page.getByRole("region").waitFor();
}

async function fillBatch({ app, page, text }: Context) {
  await page.getByRole("switch", { name: text.scans.camera.batch }).click();
  for (const label of ["Code inconnu", "Shenmue", "Ico", "Metroid Prime", "Super Metroid"]) {
    await Promise.all([page.waitForResponse("**/scans"), scanSample(app, label)]);
  }
}

const ACTS: Record<string, Act> = {
  barcode: async () => {},
  "barcode-result": ({ app }) => scanSample(app, "Crash Bandicoot"),
  "barcode-shared": ({ app }) => scanSample(app, "Code partagé"),
  "barcode-entry": ({ page, text }) =>
    page.getByRole("button", { name: text.scans.camera.type }).click(),
  async "barcode-unknown"({ app, page, text }) {
    await scanSample(app, "Code inconnu");
    await page.getByRole("button", { name: text.common.back }).click();
    await scanSample(app, "Code inconnu");
  },
  async "barcode-offline"({ app }) {
    await app.goOffline();
    await scanSample(app, "Code inconnu");
  },
  box: (context) => frameSample(context, "Streets of Rage 2"),
  async "box-offline"(context) {
    await selectBoxMode(context);
    await context.app.goOffline();
  },
  async "box-pending"(context) {
    // A request that the page never sends does not keep the capture waiting.
    await context.page.evaluate(() => {
      const { fetch } = window;
      window.fetch = (input, options) =>
        input instanceof Request && input.url.endsWith("/scans")
          ? new Promise(() => {})
          : fetch(input, options);
    });
    await photographSample(context, "Super Metroid");
  },
  "box-result": (context) => photographSample(context, "Super Metroid"),
  async "box-releases"(context) {
    await photographSample(context, "Super Metroid");
    await context.page.getByRole("link", { name: context.text.scans.change }).click();
  },
  async "box-unsure"(context) {
    await context.page.route("**/scans", async (route) => {
      const response = await route.fetch();
      const scan = await response.json();
      scan.candidates[0].confidence = 0.38;
      await route.fulfill({ response, json: { ...scan, isConfident: false } });
    });
    await photographSample(context, "Shenmue");
  },
  "box-unknown": (context) => photographSample(context, "Boîte inconnue"),
  async "box-busy"(context) {
    const json = { code: "recognition_busy" };
    await context.page.route("**/scans", (route) => route.fulfill({ status: 503, json }));
    await photographSample(context, "Ico");
  },
  async "photo-offer"(context) {
    await photographSample(context, "Boîte inconnue");
    await context.page.getByRole("button", { name: context.text.scans.offer.open }).click();
  },
  async "photo-offer-game"(context) {
    const { page, text } = context;
    await photographSample(context, "Boîte inconnue");
    await page.getByRole("button", { name: text.scans.offer.open }).click();
    await page.getByRole("button", { name: text.scans.offer.chooseGame }).click();
    await page.getByRole("searchbox").fill("castlevania nes");
    await page.getByRole("button", { name: /Castlevania III/ }).click();
  },
  "batch-start": ({ page, text }) =>
    page.getByRole("switch", { name: text.scans.camera.batch }).click(),
  "batch-camera": fillBatch,
  async "batch-review"(context) {
    await fillBatch(context);
    await context.page.getByRole("button", { name: /· 5/ }).click();
  },
  async "camera-failed"({ page }) {
    await page.getByTestId("camera-decoding").waitFor({ state: "attached" });
    await page.evaluate(() => dispatchEvent(new Event("dev-camera-error")));
  },
};

defineScreenshots("scans", [
  ...Object.entries(ACTS).map(([name, act]): ScreenshotSpec => ({
    name,
    act,
    path: "scan",
    user: createCollector,
    states: ["data"],
  })),
  {
    name: "permission",
    path: "scan",
    states: ["data"],
    arrange: (app) => app.setCameraPermission("blocked"),
  },
  {
    name: "permission-denied",
    path: "scan",
    states: ["data"],
    arrange: (app) => app.setCameraPermission("denied"),
  },
  { name: "batch", path: "scan/batch", states: ["empty"] },
]);
