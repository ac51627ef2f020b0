import { Platform } from "react-native";

import { getFooterPadding } from "./footerPadding";

test.each([
  ["Android's three-button bar", "android", 48, 60],
  ["the home indicator of iOS", "ios", 34, 28],
  ["the edge of an iPhone with a home button", "ios", 0, 12],
] as const)("a footer stays clear of %s", (_, platform, bottomInset, expectedPadding) => {
  jest.replaceProperty(Platform, "OS", platform);

  expect(getFooterPadding(bottomInset)).toBe(expectedPadding);
});
