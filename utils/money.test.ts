import fc from "fast-check";

import { LANGUAGES } from "./language";
import {
  formatMoney,
  formatMoneyChange,
  formatMoneyInput,
  formatPrice,
  parseMoneyInput,
} from "./money";

test("an amount follows the conventions of each language", () => {
  expect(formatMoney(648250, "fr")).toMatch(/^6\s482,50\s€$/);
  expect(formatMoney(648250, "en")).toBe("€6,482.50");
});

test("a price drops its cents only when they are zero", () => {
  expect([formatPrice(18900, "en"), formatPrice(18950, "en")]).toEqual(["€189", "€189.50"]);
});

test("a change is signed unless it is zero", () => {
  const changes = [100, 0, -100].map((cents) => formatMoneyChange(cents, "en"));

  expect(changes).toEqual(["+€1.00", "€0.00", "−€1.00"]);
});

test.each([
  ["12,5", 1250],
  ["19.99", 1999],
  ["1 200 €", 120000],
  [",5", 50],
  ["12,", 1200],
  [" ", null],
])("%j is read as %s cents", (text, expectedCents) => {
  expect(parseMoneyInput(text)).toBe(expectedCents);
});

test.each(["-1", "1,234", "1.2.3", "1e3", "douze", ","])("%j is not an amount", (text) => {
  expect(parseMoneyInput(text)).toBeNaN();
});

test("any amount survives being edited", () => {
  const property = fc.property(fc.nat(), fc.constantFrom(...LANGUAGES), (cents, language) => {
    expect(parseMoneyInput(formatMoneyInput(cents, language))).toBe(cents);
  });

  fc.assert(property, { seed: 1 });
});
