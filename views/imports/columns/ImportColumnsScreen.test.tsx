import { fireEvent, screen } from "@testing-library/react-native";

import { ImportColumnsScreen } from "./ImportColumnsScreen";

import { CONSOLE_REPLIES } from "@/test/builders/gameSearch";
import { SOURCE_FILE } from "@/test/builders/imports";
import { renderScreen } from "@/test/render";

const COLUMNS = [
  { header: "Truc", samples: ["Ico", "Rez"] },
  { header: "Machin", samples: ["PS2"] },
];

function renderInspection(problem: object, columns = COLUMNS) {
  const hints = { fields: [null, "console"], hasHeader: true };
  return renderScreen(ImportColumnsScreen, {
    params: { file: SOURCE_FILE },
    api: { ...CONSOLE_REPLIES, "POST /imports/inspection": { columns, hints, problem } },
  });
}

test("the import continues only once a column holds the titles", async () => {
  await renderInspection({ code: "import_columns_unknown" });
  expect(await screen.findByRole("button", { name: "Continuer" })).toBeDisabled();

  fireEvent.press(screen.getByText("Truc"));
  fireEvent.press(await screen.findByRole("radio", { name: "Titre" }));

  expect(await screen.findByRole("button", { name: "Continuer" })).toBeEnabled();
});

test("an ambiguous date is quoted with its row", async () => {
  await renderInspection({ code: "import_date_ambiguous", rowNumber: 7, value: "03/04/2021" });

  expect(await screen.findByText(/Ligne 7.*03\/04\/2021/)).toBeOnTheScreen();
});

test("an unclosed quote names its row", async () => {
  await renderInspection({ code: "import_unclosed_quote", rowNumber: 12 }, []);

  expect(await screen.findByText("Un problème à la ligne 12")).toBeOnTheScreen();
});
