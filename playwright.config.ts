// Browser tests and screenshots, on the dev entry and the real server. See docs/app.md.
import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, findChromium, WEB_PORT, WEB_URL } from "./e2e/support/environment";

const apiServer = {
  command: `npm run dev:server -- --temporary-database --port ${API_PORT}`,
  url: `${API_URL}/health`,
  timeout: 180_000,
  // The server drops its temporary database on SIGTERM.
  gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 } as const,
};

const webServer = {
  command: `npm run build:preview && npx serve --single --no-request-logging --listen tcp://localhost:${WEB_PORT} dev/dist`,
  url: WEB_URL,
  timeout: 600_000,
};

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: "fr-FR",
    timezoneId: "Europe/Paris",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "e2e", testIgnore: "**/screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_WEB_URL ? [] : [webServer]),
  ],
});
