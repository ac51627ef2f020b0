import { createUser, type AppDriver, type TestUser } from "../support";
import { dismissCelebrations } from "../support/copies";
import { createPreview, getSamplePath, importSample } from "../support/imports";
import { defineScreenshots, type ScreenshotSpec } from "../support/screenshots";

function buildPreviewScene(suffix = "", fileName?: string) {
  return {
    user: createUser,
    path: async (user: TestUser) => `imports/${(await createPreview(user, fileName)).id}${suffix}`,
  };
}

const RESULT_SCENE = {
  user: createUser,
  async path(user: TestUser) {
    const { id } = await importSample(user);
    await dismissCelebrations(user);
    return `imports/${id}`;
  },
};

function chooseSample(app: AppDriver, buttonName: string, fileName: string) {
  return app.chooseFile(getSamplePath(fileName), () =>
    app.page.getByRole("button", { name: buttonName }).click(),
  );
}

function buildFileSpec(name: string, fileName: string): ScreenshotSpec {
  return {
    name,
    user: createUser,
    path: "import",
    states: ["data"],
    async act({ app, page, text }) {
      await chooseSample(app, text.imports.start.choose, fileName);
      const { heading, chooseAnother } = text.imports.columns;
      await page.getByText(heading).or(page.getByText(chooseAnother)).waitFor();
    },
  };
}

defineScreenshots("imports", [
  {
    name: "start",
    user: createUser,
    path: async (user) => createPreview(user).then(() => "import"),
    states: ["data", "error", "offline"],
    empty: { path: "import" },
  },
  buildFileSpec("unclosed-quote", "unclosed-quote.csv"),
  buildFileSpec("columns", "unknown-columns.csv"),
  {
    ...buildFileSpec("columns-question", "unknown-columns.csv"),
    async act({ app, page, text }) {
      await chooseSample(app, text.imports.start.choose, "unknown-columns.csv");
      await page.getByRole("button", { name: /^Item/ }).click();
      await page.getByRole("radio", { name: text.imports.fields.title }).click();
      await page.getByRole("button", { name: text.common.continue }).click();
    },
  },
  { name: "preview", ...buildPreviewScene() },
  {
    name: "preview-options",
    ...buildPreviewScene(),
    states: ["data"],
    act: ({ page, text }) =>
      page.getByText(text.imports.options.skipsOwned).evaluate((row) => row.scrollIntoView()),
  },
  {
    name: "exchange-rate",
    ...buildPreviewScene(),
    states: ["data"],
    act: ({ page, text }) => page.getByRole("button", { name: text.imports.rate.title }).click(),
  },
  { name: "preview-dollars", ...buildPreviewScene("", "pricecharting.csv"), states: ["data"] },
  { name: "review", ...buildPreviewScene("/review") },
  { name: "rows-matched", ...buildPreviewScene("/rows/matched") },
  { name: "rows-skipped", ...buildPreviewScene("/rows/skipped"), states: ["data"] },
  { name: "rows-unmatched", ...buildPreviewScene("/rows/unmatched"), states: ["data"] },
  { name: "rows-unread", ...buildPreviewScene("/rows/unread"), states: ["data"] },
  { name: "result", ...RESULT_SCENE, states: ["data"] },
  {
    name: "undone",
    ...RESULT_SCENE,
    states: ["data"],
    async act({ page, text }) {
      await page.getByRole("button", { name: text.imports.result.undo }).click();
      await page.getByRole("button", { name: text.imports.result.undoConfirm }).click();
      await page.getByText(text.imports.result.undoneTitle).waitFor();
    },
  },
  { name: "export", path: "export", states: ["data", "offline"], empty: { user: "alex" } },
]);
