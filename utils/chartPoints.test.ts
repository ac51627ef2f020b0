import fc from "fast-check";

import { findNearestIndex, projectPoints, selectRange } from "./chartPoints";
import { formatIsoDate } from "./dates";

function buildDailyPoints(values: number[]) {
  return values.map((value, index) => ({
    date: formatIsoDate(new Date(2026, 0, 1 + index)),
    value,
  }));
}

test("a month spans the 30 days before the last point", () => {
  expect(selectRange(buildDailyPoints(Array(100).fill(1)), "month")).toHaveLength(31);
});

test("a sparse history keeps two points, so that a line can be drawn", () => {
  const points = [
    { date: "2024-01-01", value: 1 },
    { date: "2026-01-01", value: 2 },
  ];

  expect(selectRange(points, "month")).toEqual(points);
});

test("a constant value is drawn at mid-height", () => {
  expect(projectPoints(buildDailyPoints([5, 5]), 300, 80).map(({ y }) => y)).toEqual([40, 40]);
});

test("every point lands inside the plot", () => {
  const property = fc.property(fc.array(fc.nat(), { minLength: 2 }), (values) =>
    projectPoints(buildDailyPoints(values), 300, 80).every(
      ({ x, y }) => x >= 0 && x <= 300 && y >= 0 && y <= 80,
    ),
  );

  fc.assert(property, { seed: 1 });
});

test("a finger past the right edge selects the last point", () => {
  expect(findNearestIndex(projectPoints(buildDailyPoints([1, 2, 3]), 300, 80), 500)).toBe(2);
});
