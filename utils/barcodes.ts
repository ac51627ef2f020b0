// Converts between a barcode as printed on a box and GTIN-14, the form that the API returns.
const GTIN_LENGTH = 14;

/** Returns null unless `text` has 8 to 14 digits. The check digit is ignored. */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, "");
  return /^\d{8,14}$/.test(digits) ? digits.padStart(GTIN_LENGTH, "0") : null;
}

/** Removes the padding: gives the 8 digits of an EAN-8, the 12 of a UPC-A or the 13 of an EAN-13. */
export function formatBarcode(barcode: string): string {
  return (normalizeBarcode(barcode) ?? barcode).replace(/^(0{6}|0{1,2})/, "");
}
