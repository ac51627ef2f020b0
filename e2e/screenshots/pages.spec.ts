// The server's own pages and mail. Each scene leaves the app for one of them.
import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { API_URL, createUser, getDemoUser, readData } from "../support";
import { waitForMail, waitForMailLink } from "../support/mail";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

/** Returns the address of a new user, who was sent a reset link in the browser's language. */
async function requestReset(page: Page) {
  const { api, email } = await createUser();
  const isFrench = await page.evaluate(() => navigator.language.startsWith("fr"));
  await api.PATCH("/me", { body: { language: isFrench ? "fr" : "en" } });
  await api.POST("/auth/password-reset", { body: { email } });
  return email;
}

async function openMailLink(page: Page, path: string) {
  await page.goto((await waitForMailLink(await requestReset(page), path)).href);
}

const OPENERS_BY_NAME: Record<string, (page: Page) => Promise<unknown>> = {
  async mail(page) {
    const { html } = await waitForMail(await requestReset(page), /reset-password/);
    await page.goto("about:blank");
    await page.setContent(html);
  },
  verification: (page) => openMailLink(page, "/verify-email"),
  async "verification-done"(page) {
    await openMailLink(page, "/verify-email");
    await page.getByRole("button").click();
  },
  reset: (page) => openMailLink(page, "/reset-password"),
  "expired-link": (page) => page.goto(`${API_URL}/reset-password?token=expired`),
  async listing(page) {
    const { items } = await readData((await getDemoUser("camille")).api.GET("/listings"));
    await page.goto(`${API_URL}/shared/listings/${items[0]!.id}`);
  },
  "listing-unavailable": (page) => page.goto(`${API_URL}/shared/listings/${randomUUID()}`),
  "open-app": (page) => page.goto(`${API_URL}/open/order/${randomUUID()}`),
  "not-found": (page) => page.goto(`${API_URL}/unknown`),
};

defineScreenshots(
  "pages",
  Object.entries(OPENERS_BY_NAME).map(([name, openPage]): ScreenshotSpec => ({
    name,
    user: null,
    path: "sign-in",
    states: ["data"],
    async act({ page }) {
      await openPage(page);
    },
  })),
);
