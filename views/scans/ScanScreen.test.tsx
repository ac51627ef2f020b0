import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { ScanScreen } from "./ScanScreen";

import { storeCollection } from "@/test/builders/collection";
import { buildCopy } from "@/test/builders/copy";
import { buildGame } from "@/test/builders/game";
import { buildCandidate, buildScan } from "@/test/builders/scan";
import { failWithNetworkError, fakeApi, neverReply, replyWithError } from "@/test/fakeApi";
import { SAMPLE_PHOTO } from "@/test/fakeDevice";
import { renderScreen } from "@/test/render";

const BARCODE = "1234567890123";
const MANA = buildGame({ id: "game-2", workId: "work-2", title: "Secret of Mana", barcodes: [] });
const NTSC_METROID = buildGame({ id: "game-3", region: "NTSC", barcodes: [] });

type RenderOptions = NonNullable<Parameters<typeof renderScreen>[1]>;

async function renderScanner(reply: object = buildScan(), options: RenderOptions = {}) {
  const api = { "POST /scans": reply };
  const view = await renderScreen(ScanScreen, { api, profile: storeCollection([]), ...options });
  await screen.findByTestId("camera");
  return view;
}

async function showBarcode(barcode = BARCODE) {
  await act(async () => fireEvent(screen.getByTestId("camera"), "barcodeScanned", barcode));
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function typeBarcode(digits: string) {
  await pressButton("Saisir");
  await userEvent.type(screen.getByLabelText("Chiffres du code-barres"), digits);
  await pressButton("Rechercher");
}

async function photographBox() {
  await userEvent.press(screen.getByRole("radio", { name: "Boîte" }));
  await pressButton("Photographier la boîte");
}

describe("barcode mode", () => {
  test("a barcode shows its game with the three prices", async () => {
    await renderScanner();

    await showBarcode();

    expect(await screen.findByText("Super Metroid")).toBeOnTheScreen();
    for (const price of ["20 €", "45 €", "90 €"]) expect(screen.getByText(price)).toBeOnTheScreen();
  });

  test("a barcode that stays in view is sent once", async () => {
    await renderScanner();

    await showBarcode();
    await showBarcode();

    await screen.findByText("Super Metroid");
    expect(fakeApi.getRequests("POST /scans")).toHaveLength(1);
  });

  test("adding opens the copy form on the scanned game", async () => {
    const { navigations } = await renderScanner();
    await showBarcode();

    await pressButton("Ajouter à ma collection");

    expect(navigations).toEqual([{ name: "CopyForm", params: { gameId: "game-1" } }]);
  });

  test("a copy from another region is pointed out", async () => {
    await renderScanner(buildScan(), {
      profile: storeCollection([buildCopy({ game: NTSC_METROID })]),
    });

    await showBarcode();

    expect(await screen.findByText("Possédé en NTSC")).toBeOnTheScreen();
  });

  test("a shared barcode lets the user choose the game", async () => {
    const { navigations } = await renderScanner(
      buildScan([buildCandidate(), buildCandidate({ game: MANA })]),
    );
    await showBarcode();

    await pressButton(/Secret of Mana/);
    await pressButton("Ajouter à ma collection");

    expect(navigations).toEqual([{ name: "CopyForm", params: { gameId: MANA.id } }]);
  });

  test("an unknown barcode goes to search, which keeps it", async () => {
    const { navigations } = await renderScanner(buildScan([]));

    await showBarcode();

    await waitFor(() =>
      expect(navigations).toEqual([{ name: "CatalogSearch", params: { barcode: `0${BARCODE}` } }]),
    );
  });

  test("an unknown barcode that is seen again does not leave the scanner again", async () => {
    const { navigations } = await renderScanner(buildScan([]));
    await showBarcode();
    await waitFor(() => expect(navigations).toHaveLength(1));

    await typeBarcode(BARCODE);

    expect(await screen.findByText(/Ce code est encore inconnu/)).toBeOnTheScreen();
    expect(navigations).toHaveLength(1);
  });

  test("a screen reader hears the game and that it is owned", async () => {
    const { device } = await renderScanner(buildScan([buildCandidate({ ownedCount: 2 })]));

    await showBarcode();

    await screen.findByText("Super Metroid");
    expect(device.accessibility.announceMessage).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Super Metroid.*Déjà possédé\s×2$/),
    );
  });

  test("barcodes in view are ignored while the user types one", async () => {
    await renderScanner();
    await pressButton("Saisir");

    await showBarcode();

    expect(fakeApi.getRequests("POST /scans")).toHaveLength(0);
  });

  test("typed digits that are too few are refused beside the field", async () => {
    await renderScanner();

    await typeBarcode("123");

    expect(await screen.findByText("Un code-barres compte de 8 à 14 chiffres.")).toBeOnTheScreen();
  });

  test("the torch button lights the torch", async () => {
    await renderScanner();

    await pressButton("Allumer la lampe");

    expect(screen.getByTestId("camera")).toHaveProp("isTorchOn", true);
  });
});

describe("without a usable connection", () => {
  test.each([
    ["offline", buildScan([]), false],
    ["when the request fails", failWithNetworkError, true],
    ["while the server is silent", neverReply, true],
  ])("%s, an owned game is found on the device", async (_, reply, isOnline) => {
    await renderScanner(reply, { isOnline, profile: storeCollection([buildCopy()]) });

    await showBarcode();

    expect(await screen.findByText("Déjà possédé ×1")).toBeOnTheScreen();
  });

  test("a barcode that the device lacks can be noted for later", async () => {
    await renderScanner(buildScan(), { isOnline: false });
    await showBarcode();

    await pressButton("Noter pour plus tard");

    expect(await screen.findByText(/^Noté\./)).toBeOnTheScreen();
  });

  test("photo scanning is disabled, with a notice", async () => {
    await renderScanner(buildScan(), { isOnline: false });

    await userEvent.press(screen.getByRole("radio", { name: "Boîte" }));

    expect(screen.getByRole("button", { name: "Photographier la boîte" })).toBeDisabled();
    expect(screen.getByText(/demande une connexion/)).toBeOnTheScreen();
  });
});

describe("box mode", () => {
  test("a recognized box shows its confidence and the other candidates", async () => {
    const runnerUp = buildCandidate({ game: MANA, confidence: 0.02 });
    await renderScanner(buildScan([buildCandidate(), runnerUp], true));

    await photographBox();

    expect(await screen.findByText("Sûr à 97 %")).toBeOnTheScreen();
    expect(screen.getByText("SNES · 2 %")).toBeOnTheScreen();
  });

  test("another release of the title can be chosen", async () => {
    const otherReleases = [buildCandidate({ game: NTSC_METROID })];
    const { navigations } = await renderScanner(buildScan([buildCandidate({ otherReleases })]));
    await photographBox();

    await userEvent.press(await screen.findByRole("link", { name: "Changer" }));
    await pressButton(/NTSC/);
    await pressButton("Ajouter à ma collection");

    expect(navigations).toEqual([{ name: "CopyForm", params: { gameId: NTSC_METROID.id } }]);
  });

  test("an uncertain result asks the user to pick or search", async () => {
    await renderScanner(buildScan([buildCandidate({ confidence: 0.3 })], false));

    await photographBox();

    expect(await screen.findByText("Pas sûr : choisissez ou cherchez")).toBeOnTheScreen();
    expect(screen.queryByText("Ajouter à ma collection")).not.toBeOnTheScreen();
  });

  test("each unsure candidate shows its three prices", async () => {
    await renderScanner(buildScan([buildCandidate({ confidence: 0.3 })], false));

    await photographBox();

    expect(await screen.findByRole("button", { name: /Super Metroid/ })).toHaveTextContent(
      /Loose 20\s€Complet 45\s€Neuf 90\s€/,
    );
  });

  test("a timeout falls back to manual search", async () => {
    const { navigations } = await renderScanner(replyWithError(503, "scan_timeout"));
    await photographBox();
    await screen.findByText("La reconnaissance a pris trop de temps.");

    await pressButton("Chercher manuellement");

    expect(navigations).toEqual([{ name: "CatalogSearch", params: {} }]);
  });

  test("the photo of an unrecognized box can be contributed", async () => {
    const { navigations } = await renderScanner(buildScan([]));
    await photographBox();

    await pressButton("Proposer cette photo");

    const params = { scanId: "scan-1", photoUri: SAMPLE_PHOTO.uri };
    expect(navigations).toEqual([{ name: "BoxPhotoOffer", params }]);
  });
});

describe("batch mode", () => {
  async function scanIntoBatch(...barcodes: string[]) {
    await renderScanner();
    await userEvent.press(screen.getByRole("switch", { name: "En lot" }));
    for (const barcode of barcodes) {
      await showBarcode(barcode);
      await screen.findByText("Super Metroid");
    }
  }

  test("the last game shows its prices", async () => {
    await scanIntoBatch(BARCODE);

    expect(screen.getByText("Complet 45 €")).toBeOnTheScreen();
  });

  test("a game scanned twice is counted once", async () => {
    await scanIntoBatch(BARCODE, "2000000000015");

    expect(await screen.findByText("Déjà dans le lot")).toBeOnTheScreen();
    expect(screen.getByText("Voir le lot · 1 jeu")).toBeOnTheScreen();
  });

  test("a real duplicate can be added anyway", async () => {
    await scanIntoBatch(BARCODE, "2000000000015");

    await userEvent.press(await screen.findByRole("link", { name: "Ajouter un doublon" }));

    expect(screen.getByText("Voir le lot · 2 jeux")).toBeOnTheScreen();
  });
});
