import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ImportReviewScreen } from "./ImportReviewScreen";

import type { ImportRow } from "@/hooks/imports/useImports";
import { CONSOLE_REPLIES } from "@/test/builders/gameSearch";
import { buildAmbiguousRow, buildImport, buildImportRow } from "@/test/builders/imports";
import { failWithNetworkError, fakeApi, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const DECISION_ROUTE = "PUT /imports/{id}/rows/{index}";
const ROWS = [buildImportRow(), buildAmbiguousRow(1, "DK"), buildAmbiguousRow(2, "Donkey")];

function renderReview(rows: ImportRow[], api: Replies = {}) {
  return renderScreen(ImportReviewScreen, {
    params: { importId: "import-1" },
    api: {
      ...CONSOLE_REPLIES,
      "GET /imports/{id}": buildImport({ rows }),
      [DECISION_ROUTE]: null,
      ...api,
    },
  });
}

test("choosing a candidate saves it and shows the next row", async () => {
  await renderReview(ROWS);

  fireEvent.press(await screen.findByText("Donkey Kong Country"));

  expect(await screen.findByText("2 sur 2")).toBeOnTheScreen();
  expect(fakeApi.getRequests("PUT /imports/import-1/rows/1")[0]?.body).toEqual({
    decision: "game",
    gameId: "game-2",
  });
});

test("a failed decision stays on its row", async () => {
  await renderReview(ROWS, { [DECISION_ROUTE]: failWithNetworkError });

  fireEvent.press(await screen.findByText("Donkey Kong Country"));

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
  expect(screen.getByText("1 sur 2")).toBeOnTheScreen();
});

test("the last decision returns to the preview", async () => {
  const { navigations } = await renderReview([buildAmbiguousRow(0, "DK")]);

  fireEvent.press(await screen.findByRole("button", { name: "Ignorer cette ligne" }));

  await waitFor(() => expect(navigations).toEqual([{ name: "back" }]));
});

test("keeping a row whose console is unknown asks for the console", async () => {
  await renderReview([buildImportRow({ status: "unmatched", game: null, consoleId: null })]);

  fireEvent.press(await screen.findByText("Garder ce titre tel quel"));
  fireEvent.press(await screen.findByRole("radio", { name: /Super Nintendo/ }));

  await waitFor(() =>
    expect(fakeApi.getRequests(DECISION_ROUTE)[0]?.body).toEqual({
      decision: "private",
      consoleId: "snes",
    }),
  );
});
