import { fireEvent, screen } from "@testing-library/react-native";

import { GamePriceCard } from "./GamePriceCard";

import type { Schemas } from "@/api/types";
import { buildGame } from "@/test/builders/game";
import { renderComponent } from "@/test/render";

const MEDIAN = {
  source: "marketplace",
  sampleCount: 14,
  isLowConfidence: false,
  marketChange: 0,
} as const;
const REFERENCE = {
  ...MEDIAN,
  source: "reference",
  sampleCount: 0,
  isLowConfidence: true,
} as const;

async function renderCard(overrides: Partial<Schemas["GamePrices"]>) {
  const onShowSales = jest.fn();
  const data = { points: [], referenceName: "Argus", referenceDate: "2027-01-04" };
  await renderComponent(
    <GamePriceCard
      prices={{ ...buildGame().prices, ...overrides }}
      history={{ data, error: null, isPaused: false, refetch: jest.fn() }}
      onShowSales={onShowSales}
    />,
  );
  return onShowSales;
}

test("a marketplace price names its number of sales", async () => {
  await renderCard({ cibDetails: MEDIAN });

  expect(screen.getByText(/Médiane de 14 ventes/)).toBeOnTheScreen();
  expect(screen.queryByText("Cote indicative")).toBeNull();
});

test("a reference price names its publisher and has low confidence", async () => {
  await renderCard({ cibDetails: REFERENCE });

  expect(screen.getByText("Cote de référence Argus du 4 janvier 2027")).toBeOnTheScreen();
  expect(screen.getByText("Cote indicative")).toBeOnTheScreen();
});

test("a price with too few sales is not dated by another condition's median", async () => {
  const cibDetails = { ...MEDIAN, sampleCount: 0, isLowConfidence: true };
  await renderCard({ cibDetails, updatedAt: "2027-01-04T12:00:00Z" });

  expect(screen.getByText("Dernière cote connue")).toBeOnTheScreen();
});

test("the sales link opens the selected condition", async () => {
  const onShowSales = await renderCard({ looseDetails: MEDIAN });

  fireEvent.press(screen.getByRole("radio", { name: /Loose/ }));
  fireEvent.press(screen.getByText("Voir les ventes"));

  expect(onShowSales).toHaveBeenCalledWith("loose");
});

test("a game without prices says how it gets one", async () => {
  await renderCard({ loose: null, cib: null, new: null });

  expect(screen.getByText(/dès trois ventes/)).toBeOnTheScreen();
});
