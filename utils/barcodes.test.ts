import { formatBarcode, normalizeBarcode } from "./barcodes";

test("a box read as 12 or 13 digits gives one code", () => {
  expect(normalizeBarcode("7 11719 71132 2")).toBe(normalizeBarcode("0711719711322"));
});

test.each(["", "1234567", "123456789012345", "12345678a"])("%j is not a barcode", (text) => {
  expect(normalizeBarcode(text)).toBeNull();
});

test.each(["5030930013257", "045496830151", "49123456"])("%s is shown as printed", (printed) => {
  expect(formatBarcode(printed.padStart(14, "0"))).toBe(printed);
});
