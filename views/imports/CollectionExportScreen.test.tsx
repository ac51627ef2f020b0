import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CollectionExportScreen } from "./CollectionExportScreen";

import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { failWithNetworkError, type Replies } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

async function exportCollection(api: Replies) {
  const profile = storeCollection([buildCopy()]);
  const { device } = await renderScreen(CollectionExportScreen, { profile, api });
  fireEvent.press(screen.getByRole("button", { name: "Exporter en CSV" }));
  return device;
}

test("the file is shared with its byte order mark", async () => {
  const bytes = [0xef, 0xbb, 0xbf, 0x54];

  const device = await exportCollection({
    "GET /collection/export": () => new Response(new Uint8Array(bytes)),
  });

  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  expect([...device.sharing.shareFile.mock.calls[0][0].content]).toEqual(bytes);
});

test("a failed export is shown", async () => {
  await exportCollection({ "GET /collection/export": failWithNetworkError });

  expect(await screen.findByText(/Connexion requise/)).toBeOnTheScreen();
});

test("an empty collection has nothing to export", async () => {
  await renderScreen(CollectionExportScreen, { profile: storeCollection([]) });

  expect(screen.getByText("Rien à exporter")).toBeOnTheScreen();
});
