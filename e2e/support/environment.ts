// Where the browser tests find their servers and Chromium.
import { existsSync } from "node:fs";
import path from "node:path";

export const API_PORT = process.env.E2E_API_PORT ?? "8090";
export const WEB_PORT = process.env.E2E_WEB_PORT ?? "8091";

// A URL names a server that is already running; Playwright then starts none.
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const WEB_URL = process.env.E2E_WEB_URL ?? `http://localhost:${WEB_PORT}`;

/** Returns CHROMIUM_PATH, a Chromium on PATH, or undefined for the one that Playwright installs. */
export function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
