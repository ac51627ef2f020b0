// Reads the mail that the dev server has sent.
import { expect } from "@playwright/test";

import { API_URL } from "./environment";

interface SentMail {
  text: string;
  html: string;
}

/** Waits for a mail to `email` whose text matches `pattern`. */
export async function waitForMail(email: string, pattern: RegExp) {
  async function findMail() {
    const response = await fetch(`${API_URL}/dev/mail/messages?recipient=${email}`);
    const { items }: { items: SentMail[] } = await response.json();
    return items.find(({ text }) => pattern.test(text));
  }
  await expect.poll(findMail, { timeout: 30_000 }).toBeDefined();
  return (await findMail())!;
}

/** Waits for a mail to `email` that links to `path`, and returns that link on the test API. */
export async function waitForMailLink(email: string, path: string) {
  const linkPattern = new RegExp(`${path}\\?\\S+`);
  const { text } = await waitForMail(email, linkPattern);
  return new URL(API_URL + text.match(linkPattern)![0]);
}
