// Turns a list of screens into screenshots of each state, language, theme and size,
// and checks each state against the WCAG rules.
import type { Page } from "@playwright/test";

import type { AppDriver } from "./AppDriver";
import { API_URL } from "./environment";
import { test } from "./index";
import { enlargeText } from "./largeText";
import { getDemoUser, type DemoUserName, type TestUser } from "./users";

import { en } from "@/locales/en";
import { fr } from "@/locales/fr";

type ScreenState = "data" | "loading" | "empty" | "error" | "offline";

interface Scene {
  /** A demo user, a function that creates one, or null for a signed-out screen. Default: camille. */
  user?: DemoUserName | (() => Promise<TestUser>) | null;
  /** The deep link, or a function that finds it through the user's API client. */
  path: string | ((user: TestUser) => Promise<string>);
  /** Runs before the app starts. */
  arrange?: (app: AppDriver) => Promise<void>;
  /** Runs once the screen is open, in the `data` and `empty` states. `text` is the translation. */
  act?: (context: { app: AppDriver; page: Page; text: typeof fr }) => Promise<void>;
}

export interface ScreenshotSpec extends Scene {
  name: string;
  /** Default: data, loading, error and offline, plus empty when `empty` is given. */
  states?: ScreenState[];
  /** What differs in the empty state, such as `{ user: "alex" }`. */
  empty?: Partial<Scene>;
}

const TRANSLATIONS = { fr, en: en as typeof fr };
const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const PHONES = { "390": STANDARD_PHONE, "320": SMALL_PHONE, large: STANDARD_PHONE };
// "large" is last and has one theme, because `enlargeText` is not undone.
const SIZES = ["390", "320", "large"] as const;
const THEMES = ["light", "dark"] as const;
const THEMES_BY_SIZE = { "390": THEMES, "320": THEMES, large: ["light"] } as const;
const SETTLE_TIME_MS = 400;
const HIDE_FAST_REFRESH_BADGE = ".__expo_fast_refresh { display: none !important }";

/** Keeps the values that the comma-separated environment variable lists, or all when it is unset. */
function filterByEnvironment<Value extends string>(variable: string, values: readonly Value[]) {
  const selection = process.env[variable]?.split(",");
  return values.filter((value) => selection?.includes(value) ?? true);
}

function isDataRequest(url: URL) {
  return url.origin === API_URL && !/^\/(auth\/|me$)|\.jpg$/.test(url.pathname);
}

async function simulateState(app: AppDriver, state: ScreenState) {
  if (state === "offline") await app.goOffline();
  if (state === "loading") await app.page.route(isDataRequest, () => {});
  if (state === "error")
    await app.page.route(isDataRequest, (route) => route.fulfill({ status: 500 }));
}

/** Returns a function that resolves once no request has started or ended for SETTLE_TIME_MS. */
function watchRequests(page: Page) {
  const pendingRequests = new Set();
  let lastActivityTime = 0;
  page.on("request", (request) => pendingRequests.add(request));
  const finishRequest = (request: unknown) => {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  };
  page.on("requestfinished", finishRequest).on("requestfailed", finishRequest);
  return async () => {
    do await page.waitForTimeout(SETTLE_TIME_MS);
    while (pendingRequests.size > 0 || Date.now() - lastActivityTime < SETTLE_TIME_MS);
  };
}

async function captureScene(
  app: AppDriver,
  scene: Scene,
  state: ScreenState,
  language: "fr" | "en",
  filePrefix: string,
) {
  const { page } = app;
  const { user: userSource = "camille" } = scene;
  const user =
    typeof userSource === "string" ? await getDemoUser(userSource) : await userSource?.();
  const path = typeof scene.path === "string" ? scene.path : await scene.path(user!);
  const devTools = await page.context().newCDPSession(page);
  const waitForRequests = watchRequests(page);
  const waitUntilSettled =
    state === "loading" ? () => page.waitForTimeout(SETTLE_TIME_MS) : waitForRequests;

  if (user) await app.signIn(user);
  await scene.arrange?.(app);
  await simulateState(app, state);
  await app.open(path);
  if (state === "data" || state === "empty")
    await scene.act?.({ app, page, text: TRANSLATIONS[language] });
  await waitUntilSettled();
  if (state === "error")
    await page
      .getByRole("progressbar", { name: TRANSLATIONS[language].common.loading })
      .first()
      .waitFor({ state: "hidden" });

  for (const size of filterByEnvironment("SCREENSHOT_SIZES", SIZES)) {
    const { width, height, insets } = PHONES[size];
    await page.setViewportSize({ width, height });
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    // react-native-web misses a change of colour scheme that arrives while the app re-renders.
    await waitUntilSettled();
    for (const colorScheme of filterByEnvironment("SCREENSHOT_THEMES", THEMES_BY_SIZE[size])) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled();
      if (size === "large") {
        await enlargeText(page);
        await waitUntilSettled();
      }
      await page.screenshot({
        path: `${filePrefix}-${state}-${language}-${colorScheme}-${size}.png`,
        style: HIDE_FAST_REFRESH_BADGE,
      });
      if (size === "390" && language === "fr") await app.expectAccessible();
    }
  }
}

/** Writes screenshots/<area>/<name>-<state>-<language>-<theme>-<size>.png. */
export function defineScreenshots(area: string, specs: ScreenshotSpec[]) {
  for (const language of filterByEnvironment<"fr" | "en">("SCREENSHOT_LANGUAGES", ["fr", "en"])) {
    test.describe(`${area} ${language}`, () => {
      test.use({ locale: `${language}-FR`, hidesDevControls: true });
      for (const {
        name,
        states = ["data", "loading", "error", "offline"],
        empty,
        ...scene
      } of specs) {
        const allStates = new Set<ScreenState>(empty ? [...states, "empty"] : states);
        for (const state of filterByEnvironment("SCREENSHOT_STATES", [...allStates])) {
          test(`${name} ${state}`, ({ app }) =>
            captureScene(
              app,
              state === "empty" ? { ...scene, ...empty } : scene,
              state,
              language,
              `screenshots/${area}/${name}`,
            ));
        }
      }
    });
  }
}
