import type { Page } from "@playwright/test";

import { API_URL, readData, type TestUser } from "../support";
import {
  addCopy,
  createCollector,
  dismissCelebrations,
  findAcceptanceGame,
} from "../support/copies";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

async function findCopyId({ api }: TestUser, title: string) {
  const { items } = await readData(api.GET("/copies"));
  return items.find((copy) => copy.game.title.includes(title))!.id;
}

async function createScreenshotCollector() {
  const user = await createCollector();
  await dismissCelebrations(user);
  return user;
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
  defineListScene("cached", async ({ app, page }) => {
    await page.getByText("Super Metroid").waitFor();
    await app.goOffline();
  }),
  defineListScene("sort", ({ page, text }) => pressButton(page, text.collection.filters.sort)),
  defineListScene("consoles", ({ page }) => pressButton(page, "Console")),
  defineListScene("no-match", ({ page }) => page.getByRole("searchbox").fill("xyz")),
  defineListScene("menu", ({ page }) => page.getByText("Super Metroid").click({ delay: 800 })),
  defineListScene("swipe", ({ app, page }) =>
    app.swipeLeft(page.getByRole("button", { name: /Super Metroid/ })),
  ),
  {
    name: "pending",
    user: createScreenshotCollector,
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
    user: createScreenshotCollector,
    path: getAddPath,
    states: ["data"],
    async act({ page, text }) {
      const refusal = { status: 422, json: { code: "collection_full" } };
      await page.route(`${API_URL}/copies`, (route) => route.fulfill(refusal));
      await pressButton(page, text.collection.form.add);
    },
  },
  defineListScene("lookups", async ({ app, page, text }) => {
    await page.getByText("Super Metroid").waitFor();
    await app.goOffline();
    await pressButton(page, text.collection.searchCatalog);
    await page.getByRole("searchbox").last().fill("Mr. Gimmick");
    await pressButton(page, text.catalog.search.saveForLater);
    await app.open("collection");
  }),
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
    user: createScreenshotCollector,
    path: async (user) => `copies/${(await addCopy(user, { hasMedia: false })).id}`,
    states: ["data"],
  },
  {
    name: "detail-listed",
    async path({ api }) {
      const { items } = await readData(api.GET("/copies/changes"));
      return `copies/${items.find((copy) => copy.listed)!.id}`;
    },
    states: ["data"],
  },
  {
    name: "detail-estimate",
    user: createScreenshotCollector,
    async path(user) {
      const fields = { edition: "Platinum", ownEstimate: 3200, purchasePrice: 500 };
      return `copies/${(await addCopy(user, { ...fields, note: "Brocante de Lille" })).id}`;
    },
    states: ["data"],
  },
  { name: "detail-missing", path: "copies/sold", states: ["data"] },
  { name: "add", path: getAddPath },
  {
    name: "add-region",
    path: getAddPath,
    states: ["data"],
    act: ({ page }) => page.getByRole("radio", { name: "JAP" }).click(),
  },
  {
    name: "add-invalid",
    path: getAddPath,
    states: ["data"],
    async act({ page, text }) {
      await page.getByLabel(text.collection.form.purchasePrice).fill("12,5,0");
      await pressButton(page, text.collection.form.add);
      await page
        .getByText(text.collection.form.purchase)
        .evaluate((title) => title.scrollIntoView());
    },
  },
  {
    name: "edit-offline",
    path: getEditPath,
    states: ["data"],
    async act({ app, page, text }) {
      await page.getByText(text.collection.form.changeGame).waitFor();
      await app.goOffline();
    },
  },
  {
    name: "delete",
    path: getEditPath,
    states: ["data"],
    act: ({ page, text }) => pressButton(page, text.collection.actions.delete),
  },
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
