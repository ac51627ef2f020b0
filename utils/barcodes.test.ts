import { formatBarcode, normalizeBarcode } from "./barcodes";

test("a box read as 12 or 13 digits gives one code", () => {
  expect(normalizeBarcode("7 11719 71132 2")).toBe(normalizeBarcode("0711719711322"));
});

test.each(["", "1234567", "123456789012345", "12345678a"])("%j is not a barcode", (text) => {
  expect(normalizeBarcode(text)).toBeNull();
});

test("a stored code is shown as printed", () => {
  expect(formatBarcode("05030930013257")).toBe("5030930013257");
});
