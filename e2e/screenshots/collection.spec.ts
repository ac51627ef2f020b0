import type { Page } from "@playwright/test";

import { API_URL, readData, type TestUser } from "../support";
import { addCopy, createCollector, findAcceptanceGame } from "../support/copies";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

async function findCopyId({ api }: TestUser, title: string) {
  const { items } = await readData(api.GET("/copies"));
  return items.find((copy) => copy.game.title.includes(title))!.id;
}

const getDetailPath = async (user: TestUser) => `copies/${await findCopyId(user, "Ocarina")}`;
const getAddPath = async (user: TestUser) =>
  `copy-form?gameId=${(await findAcceptanceGame(user)).id}`;
const getEditPath = async (user: TestUser) =>
  `copy-form?copyId=${await findCopyId(user, "Ocarina")}`;
const pressButton = (page: Page, name: string) => page.getByRole("button", { name }).last().click();

function defineListScene(name: string, act: ScreenshotSpec["act"]): ScreenshotSpec {
  return { name, path: "collection", states: ["data"], act };
}

defineScreenshots("collection", [
  { name: "list", path: "collection", empty: { user: "alex" } },
  defineListScene("shelf", ({ page, text }) =>
    pressButton(page, text.collection.filters.showShelf),
  ),
  defineListScene("duplicates", ({ page, text }) =>
    page.getByRole("checkbox", { name: text.collection.filters.duplicates }).click(),
  ),
  defineListScene("no-match", ({ page }) => page.getByRole("searchbox").fill("xyz")),
  defineListScene("menu", ({ page }) => page.getByText("Super Metroid").click({ delay: 800 })),
  defineListScene("swipe", ({ app, page }) =>
    app.swipeLeft(page.getByRole("button", { name: /Super Metroid/ })),
  ),
  {
    name: "pending",
    user: createCollector,
    path: getAddPath,
    states: ["data"],
    async act({ app, page, text }) {
      await page.getByRole("radio", { name: text.common.conditions.loose }).click();
      await app.goOffline();
      await pressButton(page, text.collection.form.add);
    },
  },
  {
    name: "failed",
    user: createCollector,
    path: getAddPath,
    states: ["data"],
    async act({ page, text }) {
      const refusal = { status: 422, json: { code: "collection_full" } };
      await page.route(`${API_URL}/copies`, (route) => route.fulfill(refusal));
      await pressButton(page, text.collection.form.add);
    },
  },
  { name: "detail", path: getDetailPath },
  {
    name: "detail-end",
    path: getDetailPath,
    states: ["data"],
    act: ({ page, text }) =>
      page.getByText(text.collection.actions.showGame).scrollIntoViewIfNeeded(),
  },
  {
    name: "detail-unpriced",
    user: createCollector,
    path: async (user) => `copies/${(await addCopy(user, { hasMedia: false })).id}`,
    states: ["data"],
  },
  { name: "add", path: getAddPath },
  {
    name: "edit-end",
    path: getEditPath,
    states: ["data"],
    act: ({ page, text }) =>
      page.getByText(text.collection.actions.delete).scrollIntoViewIfNeeded(),
  },
  {
    name: "game-picker",
    path: getEditPath,
    states: ["data"],
    act: ({ page, text }) => page.getByText(text.collection.form.changeGame).click(),
  },
  { name: "offline-catalog", path: "offline-catalog", states: ["loading", "error", "offline"] },
  {
    name: "offline-catalog",
    path: "offline-catalog",
    states: ["data"],
    act: ({ page }) => pressButton(page, "Super Nintendo"),
  },
]);
