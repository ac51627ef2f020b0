// Reads the mail that the dev server has sent.
import { expect } from "@playwright/test";

import { API_URL } from "./environment";

/** Waits for a mail to `email` that links to `path`, and returns that link on the test API. */
export async function waitForMailLink(email: string, path: string) {
  async function findLink() {
    const response = await fetch(`${API_URL}/dev/mail/messages?recipient=${email}`);
    const { items }: { items: { text: string }[] } = await response.json();
    const mailText = items.map(({ text }) => text).join("\n");
    return mailText.match(new RegExp(`${path}\\?\\S+`))?.[0];
  }
  await expect.poll(findLink, { timeout: 30_000 }).toBeDefined();
  return new URL(API_URL + (await findLink()));
}
