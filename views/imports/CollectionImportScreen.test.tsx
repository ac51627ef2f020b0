import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CollectionImportScreen } from "./CollectionImportScreen";

import { buildImport, SOURCE_FILE } from "@/test/builders/imports";
import { fakeApi, replyWithError, type Replies } from "@/test/fakeApi";
import { createFakeDevice } from "@/test/fakeDevice";
import { renderScreen } from "@/test/render";

async function chooseFile(api: Replies, size = 100) {
  const device = createFakeDevice();
  device.files.pickDocument.mockResolvedValue({ ...SOURCE_FILE, size });
  const { navigations } = await renderScreen(CollectionImportScreen, {
    device,
    api: { "GET /imports": { items: [] }, ...api },
  });
  fireEvent.press(screen.getByRole("button", { name: "Choisir un fichier" }));
  return navigations;
}

test("a recognized file opens its preview", async () => {
  const navigations = await chooseFile({ "POST /imports": buildImport() });

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: "ImportDetail", params: { importId: "import-1", file: SOURCE_FILE } },
    ]),
  );
});

test("an unknown file opens the column step", async () => {
  const navigations = await chooseFile({
    "POST /imports": replyWithError(422, "import_columns_unknown"),
  });

  await waitFor(() =>
    expect(navigations).toEqual([{ name: "ImportColumns", params: { file: SOURCE_FILE } }]),
  );
});

test("an unreadable file says which formats work", async () => {
  await chooseFile({ "POST /imports": replyWithError(422, "import_unreadable") });

  expect(await screen.findByText(/au format CSV ou XLSX/)).toBeOnTheScreen();
});

test("an oversized file is refused before it is sent", async () => {
  await chooseFile({}, 11 * 1024 * 1024);

  expect(await screen.findByText(/10 Mo au plus/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /imports")).toEqual([]);
});

test("an unfinished preview is listed", async () => {
  await renderScreen(CollectionImportScreen, {
    api: { "GET /imports": { items: [buildImport()] } },
  });

  expect(await screen.findByText(/À terminer/)).toBeOnTheScreen();
});

test("offline, no file can be chosen", async () => {
  await renderScreen(CollectionImportScreen, { isOnline: false });

  expect(screen.getByRole("button", { name: "Choisir un fichier" })).toBeDisabled();
});
