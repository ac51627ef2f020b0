import { fireEvent, screen } from "@testing-library/react-native";

import { ImportRowsScreen } from "./ImportRowsScreen";

import { buildImport, buildImportRow } from "@/test/builders/imports";
import { renderScreen } from "@/test/render";

const rows = [
  buildImportRow({ unreadCells: ["Prix: cadeau"] }),
  buildImportRow({ index: 1, title: "Celeste", status: "skipped", reason: "digital", game: null }),
];

function renderGroup(group: string) {
  return renderScreen(ImportRowsScreen, {
    params: { importId: "import-1", group },
    api: { "GET /imports/{id}": buildImport({ rows }) },
  });
}

test("a skipped row gives its reason", async () => {
  await renderGroup("skipped");

  expect(await screen.findByText("Jeu dématérialisé")).toBeOnTheScreen();
});

test("an unread cell is quoted", async () => {
  await renderGroup("unread");

  expect(await screen.findByText("Prix: cadeau")).toBeOnTheScreen();
});

test("a matched row opens its review", async () => {
  const { navigations } = await renderGroup("matched");

  fireEvent.press(await screen.findByText("Super Metroid"));

  expect(navigations).toEqual([
    { name: "ImportReview", params: { importId: "import-1", rowIndex: 0 } },
  ]);
});
