import { fireEvent, screen } from "@testing-library/react-native";

import { ValueChart } from "./ValueChart";

import { renderComponent } from "@/test/render";

const POINTS = [
  { date: "2026-01-10", value: 1000 },
  { date: "2026-12-20", value: 2000 },
  { date: "2027-01-10", value: 3000 },
];

test("screen readers get a summary of the last month", async () => {
  await renderComponent(<ValueChart points={POINTS} />);

  fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 300 } } });

  expect(screen.getByRole("img")).toHaveAccessibleName(/20,00\s€ le 20 décembre 2026 à 30,00\s€/);
});

test("the summary gives the extremes, which the first and last values can hide", async () => {
  const peak = { date: "2027-01-02", value: 9000 };
  await renderComponent(<ValueChart points={[POINTS[1]!, peak, POINTS[2]!]} />);

  expect(screen.getByRole("img")).toHaveAccessibleName(/Plus bas 20,00\s€, plus haut 90,00\s€/);
});

test("choosing a longer range starts the chart earlier", async () => {
  await renderComponent(<ValueChart points={POINTS} />);

  fireEvent.press(screen.getByRole("radio", { name: "Tout" }));

  expect(screen.getByRole("img")).toHaveAccessibleName(/10 janvier 2026/);
});

test("the scale gives the lowest and highest values of the range", async () => {
  await renderComponent(<ValueChart points={POINTS} hasScale />);

  expect(screen.getByText("Plus bas 20 €")).toBeOnTheScreen();
  expect(screen.getByText("Plus haut 30 €")).toBeOnTheScreen();
});

test("a single point gives a sentence instead of a line", async () => {
  await renderComponent(<ValueChart points={POINTS.slice(0, 1)} />);

  expect(screen.getByText("La courbe se dessinera au fil des jours.")).toBeOnTheScreen();
});
