import { fireEvent, screen } from "@testing-library/react-native";

import { SellPickerScreen } from "./SellPickerScreen";

import type { Copy } from "@/sync/types";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { renderScreen } from "@/test/render";

const ico = buildGame({ id: "game-ico", title: "Ico", searchKeys: ["ico"] });

function renderPicker(copies: Copy[]) {
  return renderScreen(SellPickerScreen, { profile: storeCollection(copies) });
}

function listTitles() {
  return screen.getAllByText(/^(Ico|Super Metroid)$/).map((title) => title.props.children);
}

test("lists duplicates before a copy of greater value", async () => {
  const duplicates = [buildCopy({ game: ico, value: 100 }), buildCopy({ game: ico, value: 100 })];
  await renderPicker([buildCopy({ value: 9000 }), ...duplicates]);

  expect(listTitles()).toEqual(["Ico", "Ico", "Super Metroid"]);
});

test("leaves out a copy that is already listed", async () => {
  await renderPicker([buildCopy({ listed: true }), buildCopy({ game: ico })]);

  expect(listTitles()).toEqual(["Ico"]);
});

test("filters the copies by the search text", async () => {
  await renderPicker([buildCopy(), buildCopy({ game: ico })]);

  fireEvent.changeText(screen.getByLabelText("Chercher un jeu"), "ico");

  expect(listTitles()).toEqual(["Ico"]);
});

test("a press opens the listing form of that copy", async () => {
  const copy = buildCopy();
  const { navigations } = await renderPicker([copy]);

  fireEvent.press(screen.getByText("Super Metroid"));

  expect(navigations).toEqual([{ name: "ListingForm", params: { copyId: copy.id } }]);
});

test("invites the owner of an empty collection to scan a game", async () => {
  await renderPicker([]);

  expect(screen.getByRole("button", { name: "Scanner un jeu" })).toBeOnTheScreen();
});
