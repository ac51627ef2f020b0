import fc from "fast-check";

import { BARCODE_ABSENCE_MS, createBarcodeFilter } from "./barcodeFilter";

test("a barcode that stays in view passes once, however long it stays", () => {
  const frameIntervals = fc.array(fc.integer({ min: 0, max: BARCODE_ABSENCE_MS - 1 }));
  fc.assert(
    fc.property(frameIntervals, (intervals) => {
      const isNewlyShown = createBarcodeFilter();
      let timeMs = 0;
      const passes = [0, ...intervals].filter((interval) =>
        isNewlyShown("A", (timeMs += interval)),
      );
      expect(passes).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test("a barcode passes again after leaving the view", () => {
  const isNewlyShown = createBarcodeFilter();
  isNewlyShown("A", 0);

  expect(isNewlyShown("A", BARCODE_ABSENCE_MS)).toBe(true);
});

test("two barcodes in one view pass once each", () => {
  const isNewlyShown = createBarcodeFilter();

  const passes = ["A", "B", "A", "B"].filter((barcode, frame) => isNewlyShown(barcode, frame * 30));

  expect(passes).toEqual(["A", "B"]);
});
