import { buildPricePoints, findMainCondition } from "./priceHistory";

function buildPoint(date: string, cib: number | null) {
  return { date, loose: 1000, cib, new: null };
}

test("days before a condition's first price are left out", () => {
  const history = [buildPoint("2027-01-01", null), buildPoint("2027-01-04", 4500)];

  expect(buildPricePoints(history, "cib")).toEqual([{ date: "2027-01-04", value: 4500 }]);
});

test("a price holds until the day before a distant change", () => {
  const history = [buildPoint("2026-06-01", 3000), buildPoint("2027-01-01", 4500)];

  expect(buildPricePoints(history, "cib")[1]).toEqual({ date: "2026-12-31", value: 3000 });
});

test("the main condition is the complete one when it has a price", () => {
  expect(findMainCondition({ loose: 1000, cib: 4500, new: 9000 })).toBe("cib");
  expect(findMainCondition({ loose: 1000, cib: null, new: 9000 })).toBe("loose");
});
