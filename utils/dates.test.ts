import { formatDate, formatDay, formatRelativeTime, formatShortDay } from "./dates";

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) }));
afterAll(() => jest.useRealTimers());

test("only French marks the first of the month", () => {
  expect(formatDate("2026-03-01", "fr")).toBe("1er mars 2026");
  expect(formatDate("2026-03-01", "en")).toBe("1 March 2026");
});

test("a day names its year only when that is not the current one", () => {
  expect(formatDay("2027-01-04", "fr")).toBe("4 janvier");
  expect(formatDay("2026-12-24", "fr")).toBe("24 décembre 2026");
});

test("a short day of another year is written in digits", () => {
  expect(formatShortDay("2027-01-04", "fr")).toBe("4 janv.");
  expect(formatShortDay("2026-12-24", "fr")).toBe("24/12/26");
});

test("a recent instant is told relative to now", () => {
  expect(formatRelativeTime(new Date(2027, 0, 11, 10), "fr")).toBe("il y a 2 heures");
});
