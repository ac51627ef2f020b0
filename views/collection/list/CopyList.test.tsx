import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { OwnedCopiesScreen } from "../OwnedCopiesScreen";

import * as gameRowModule from "@/components/GameRow";
import * as valuationModule from "@/hooks/collection/useValuation";
import { getOfflineData } from "@/sync/runtime";
import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { renderScreen } from "@/test/render";

const renderRow = jest.spyOn(gameRowModule, "GameRow");
// The value card calls this hook once per render.
const renderValueCard = jest.spyOn(valuationModule, "useValuation");

function buildTitledGame(title: string) {
  return buildGame({ id: title, workId: title, title });
}

async function renderCollection() {
  const copies = ["Ico", "Ico", "Okami"].map((title, index) =>
    buildCopy({ id: `copy-${index}`, game: buildTitledGame(title) }),
  );
  const profile = storeCollection(copies);
  const { device } = await renderScreen(OwnedCopiesScreen, { profile, isOnline: false });
  await screen.findByText("Okami");
  renderRow.mockClear();
  renderValueCard.mockClear();
  return getOfflineData(profile.id, device.files).collection;
}

test("an add renders its own row only", async () => {
  const collection = await renderCollection();

  await act(() => collection.addCopies([{ game: buildTitledGame("Rez") }]));
  await screen.findByText("Rez");

  expect(renderRow.mock.calls.map(([{ game }]) => game.title)).toEqual(["Rez"]);
});

test("a filter change does not render the value card", async () => {
  await renderCollection();

  fireEvent.press(screen.getByRole("checkbox", { name: "Doublons" }));
  await waitFor(() => expect(screen.queryByText("Okami")).toBeNull());

  expect(renderValueCard).not.toHaveBeenCalled();
});
