// Drives the app in one browser page: session, deep links, connection and the stand-in camera.
import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

import { API_URL } from "./environment";
import type { TestUser } from "./users";

import type { CameraPermission } from "@/device/types";

const BLANK_PATH = "/blank";
const OFFLINE_KEY = "test.offline";
const API_PATTERN = `${API_URL}/**`;

const abortRequest: Parameters<Page["route"]>[1] = (route) => route.abort("internetdisconnected");

export class AppDriver {
  private constructor(readonly page: Page) {}

  /** Leaves `page` on a blank document of the app's origin, whose storage can then be filled. */
  static async attach(page: Page, { hidesDevControls = false } = {}) {
    await page.addInitScript(
      ({ overrides, offlineKey }) => {
        globalThis.vitrineDevOverrides = overrides;
        Object.defineProperty(navigator, "onLine", {
          get: () => !localStorage.getItem(offlineKey),
        });
      },
      { overrides: { apiUrl: API_URL, hidesDevControls }, offlineKey: OFFLINE_KEY },
    );
    await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: "text/html", body: "" }));
    await page.goto(BLANK_PATH);
    const driver = new AppDriver(page);
    await driver.setCameraPermission("granted");
    return driver;
  }

  private async setStorageItem(key: string, value: string) {
    await this.page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), {
      key,
      value,
    });
  }

  /** Stores the user's session, as a previous sign-in would have. It applies at the next `open`. */
  async signIn({ tokens, profile }: TestUser) {
    await this.setStorageItem("dev.tokens", JSON.stringify(tokens));
    await this.setStorageItem(
      "device\\session",
      JSON.stringify({ state: { profile }, version: 0 }),
    );
  }

  /** Starts the app afresh on a deep link, such as "games/<id>". */
  async open(path = "") {
    await this.page.goto(`/${path}`);
    await this.page.locator("#root [role]").first().waitFor({ state: "attached", timeout: 60_000 });
  }

  /** Cuts the API but not the bundle, so that `open` still works, as a cold start does on a phone. */
  async goOffline() {
    await this.page.route(API_PATTERN, abortRequest);
    await this.setStorageItem(OFFLINE_KEY, "true");
    await this.page.evaluate(() => dispatchEvent(new Event("offline")));
  }

  async goOnline() {
    await this.page.unroute(API_PATTERN, abortRequest);
    await this.setStorageItem(OFFLINE_KEY, "");
    await this.page.evaluate(() => dispatchEvent(new Event("online")));
  }

  async setCameraPermission(permission: CameraPermission) {
    await this.setStorageItem("dev.cameraPermission", permission);
  }

  /** Waits until the camera is decoding barcodes, then shows it one. */
  async scanBarcode(barcode: string) {
    await this.page.getByTestId("camera-decoding").waitFor({ state: "attached" });
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent("dev-barcode", { detail })),
      barcode,
    );
  }

  /** Runs `openPicker`, then answers the photo or document picker with the file at `filePath`. */
  async chooseFile(filePath: string, openPicker: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), openPicker()]);
    await chooser.setFiles(filePath);
  }

  /** Uses touch events, since a browser reports the end of a mouse drag as a click. */
  async swipeLeft(row: Locator) {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send("Input.synthesizeScrollGesture", {
      x: x + width * 0.9,
      y: y + height / 2,
      xDistance: -width * 0.8,
      gestureSourceType: "touch",
    });
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(["wcag2a", "wcag2aa"])
      // These rules concern a browser's keyboard, which the phone does not have.
      .disableRules(["scrollable-region-focusable", "aria-hidden-focus"])
      .analyze();
    expect
      .soft(violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html)}`))
      .toEqual([]);
  }
}
