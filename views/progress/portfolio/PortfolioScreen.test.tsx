import { fireEvent, screen } from "@testing-library/react-native";

import { PortfolioScreen } from "./PortfolioScreen";

import { buildPortfolio, buildPortfolioCopy } from "@/test/builders/progress";
import { renderScreen } from "@/test/render";

function renderPortfolio(overrides?: Parameters<typeof buildPortfolio>[0]) {
  return renderScreen(PortfolioScreen, { api: { "GET /portfolio": buildPortfolio(overrides) } });
}

test("the gain is shown against the purchase price", async () => {
  await renderPortfolio();

  expect(await screen.findByText("+15,00 €")).toBeOnTheScreen();
});

test("without purchase prices the screen asks for them", async () => {
  await renderPortfolio({
    purchases: { copyCount: 0, cost: 0, value: 0, gain: 0, gainRatio: null },
  });

  expect(await screen.findByText(/Indiquez le prix d’achat/)).toBeOnTheScreen();
});

test("the losers are one press away from the gainers", async () => {
  await renderPortfolio({ topLosers: [buildPortfolioCopy({ marketChangeRatio: -0.1 })] });

  fireEvent.press(await screen.findByText("Baisses"));

  expect(screen.getByText("−10,0 %")).toBeOnTheScreen();
});

test("a duplicate opens the listing form", async () => {
  const { navigations } = await renderPortfolio({
    spares: { copyCount: 1, value: 4500, items: [buildPortfolioCopy()] },
  });

  fireEvent.press(await screen.findByLabelText("Vendre Super Metroid"));

  expect(navigations).toEqual([{ name: "ListingForm", params: { copyId: "copy-1" } }]);
});

test("a duplicate that is already listed has no sell button", async () => {
  await renderPortfolio({
    spares: { copyCount: 1, value: 4500, items: [buildPortfolioCopy({ listed: true })] },
  });

  expect(await screen.findByText("En vente")).toBeOnTheScreen();
  expect(screen.queryByText("Vendre")).toBeNull();
});

test("an empty collection invites a scan", async () => {
  await renderPortfolio({ copyCount: 0 });

  expect(await screen.findByText("Scanner un jeu")).toBeOnTheScreen();
});
