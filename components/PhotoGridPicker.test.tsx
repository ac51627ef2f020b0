import { act, fireEvent, screen } from "@testing-library/react-native";

import { PhotoGridPicker } from "./PhotoGridPicker";
import { Text } from "./ui";

import { usePhotoUploads } from "@/hooks/media/usePhotoUploads";
import { failWithNetworkError, fakeApi } from "@/test/fakeApi";
import { createFakeDevice } from "@/test/fakeDevice";
import { renderComponent } from "@/test/render";

const UPLOADED = { "POST /media": { url: "/media/new.jpg" } };

function PhotoForm({ initialUrls = [] }: { initialUrls?: string[] }) {
  const uploads = usePhotoUploads(initialUrls);
  return (
    <>
      <PhotoGridPicker maxCount={2} {...uploads.pickerProps} />
      <Text>{uploads.urls.join()}</Text>
    </>
  );
}

async function addPhoto(source: string) {
  fireEvent.press(screen.getByRole("button", { name: "Ajouter une photo" }));
  fireEvent.press(await screen.findByRole("button", { name: source }));
  await act(async () => {});
}

test("a picked photo is uploaded", async () => {
  await renderComponent(<PhotoForm />, { api: UPLOADED });

  await addPhoto("Choisir dans la galerie");

  expect(await screen.findByText("/media/new.jpg")).toBeOnTheScreen();
});

test("a failed upload stays in the grid and can be retried", async () => {
  await renderComponent(<PhotoForm />, { api: { "POST /media": failWithNetworkError } });
  await addPhoto("Choisir dans la galerie");
  const retryButton = await screen.findByRole("button", { name: "Renvoyer la photo 1" });
  fakeApi.reply(UPLOADED);

  fireEvent.press(retryButton);

  expect(await screen.findByText("/media/new.jpg")).toBeOnTheScreen();
});

test("a blocked camera points to the settings", async () => {
  const device = createFakeDevice();
  device.camera.requestPermission.mockResolvedValue("blocked");
  await renderComponent(<PhotoForm />, { device });

  await addPhoto("Prendre une photo");

  expect(await screen.findByRole("button", { name: "Ouvrir les réglages" })).toBeOnTheScreen();
});

test("a full grid offers no further photo", async () => {
  await renderComponent(<PhotoForm initialUrls={["/media/a.jpg", "/media/b.jpg"]} />);

  expect(screen.queryByRole("button", { name: "Ajouter une photo" })).toBeNull();
});
