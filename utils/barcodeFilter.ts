// A camera reports a barcode on every frame. This lets it through once each time it is shown.
export const BARCODE_ABSENCE_MS = 1500;

/** The returned function is true unless `barcode` was seen in the last BARCODE_ABSENCE_MS. */
export function createBarcodeFilter(): (barcode: string, timeMs: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (barcode, timeMs) => {
    const lastSeenTime = lastSeenTimes.get(barcode) ?? -Infinity;
    lastSeenTimes.set(barcode, timeMs);
    return timeMs - lastSeenTime >= BARCODE_ABSENCE_MS;
  };
}
