// What browser tests import. `app` drives the test's `page`; `openSecondApp` gives another phone.
import { test as baseTest, expect, type BrowserContext } from "@playwright/test";

import { AppDriver } from "./AppDriver";

interface Fixtures {
  hidesDevControls: boolean;
  app: AppDriver;
  openSecondApp: () => Promise<AppDriver>;
}

export const test = baseTest.extend<Fixtures>({
  hidesDevControls: [false, { option: true }],

  app: async ({ page, hidesDevControls }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(await AppDriver.attach(page, { hidesDevControls }));
    expect(uncaughtErrors).toEqual([]);
  },

  openSecondApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return AppDriver.attach(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export { readData } from "@/api/client";
export type { AppDriver } from "./AppDriver";
export { API_URL } from "./environment";
export { buildEmail, createUser, getDemoUser, type TestUser } from "./users";
