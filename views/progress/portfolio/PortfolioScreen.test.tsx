import { fireEvent, screen } from "@testing-library/react-native";

import { PortfolioScreen } from "./PortfolioScreen";

import { buildPortfolio, buildPortfolioCopy } from "@/test/builders/progress";
import { renderScreen } from "@/test/render";

const LOSER = buildPortfolioCopy({ marketChange: -500, marketChangeRatio: -0.1 });

function renderPortfolio(overrides?: Parameters<typeof buildPortfolio>[0]) {
  return renderScreen(PortfolioScreen, { api: { "GET /portfolio": buildPortfolio(overrides) } });
}

test("the gain is shown against the purchase price", async () => {
  await renderPortfolio();

  expect(await screen.findByText("+15,00 €")).toBeOnTheScreen();
});

test("the total includes the copies that have no purchase price", async () => {
  await renderPortfolio({ copyCount: 2, totalValue: 9900 });

  expect(await screen.findByText("99,00 €")).toBeOnTheScreen();
});

test("without purchase prices the screen asks for them", async () => {
  await renderPortfolio({
    purchases: { copyCount: 0, cost: 0, value: 0, gain: 0, gainRatio: null },
  });

  expect(await screen.findByText(/Indiquez le prix d’achat/)).toBeOnTheScreen();
});

test("a mover shows the change in euros by which it is ranked", async () => {
  await renderPortfolio({ topGainers: [buildPortfolioCopy({ marketChange: 700 })] });

  expect(await screen.findByText("+7,00 €")).toBeOnTheScreen();
});

test("the losers are one press away from the gainers", async () => {
  await renderPortfolio({ topGainers: [buildPortfolioCopy()], topLosers: [LOSER] });

  fireEvent.press(await screen.findByText("Baisses"));

  expect(screen.getByText("−10,0 %")).toBeOnTheScreen();
});

test("without a gainer the losers are shown first", async () => {
  await renderPortfolio({ topLosers: [LOSER] });

  expect(await screen.findByText("−10,0 %")).toBeOnTheScreen();
});

test("a duplicate opens the listing form", async () => {
  const { navigations } = await renderPortfolio({
    spares: { copyCount: 1, value: 4500, items: [buildPortfolioCopy()] },
  });

  fireEvent.press(await screen.findByLabelText("Vendre Super Metroid"));

  expect(navigations).toEqual([{ name: "ListingForm", params: { copyId: "copy-1" } }]);
});

test("the duplicates lead to the collection's duplicates filter", async () => {
  const { navigations } = await renderPortfolio({
    spares: { copyCount: 6, value: 27000, items: [buildPortfolioCopy()] },
  });

  fireEvent.press(await screen.findByText("Tout voir"));

  expect(navigations).toEqual([
    { name: "Tabs", params: { screen: "CollectionTab", params: { showsDuplicates: true } } },
  ]);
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
