// Replaces native modules with the mocks that their packages ship, where they ship one.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-modal", () => require("./InstantModal").InstantModal);

// Under Jest, MMKV keeps its data in memory and never calls Nitro.
jest.mock("react-native-nitro-modules", () => ({}));

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => {
  const locales = [{ languageCode: "fr", regionCode: "FR" }];
  return { getLocales: () => locales, useLocales: jest.fn(() => locales) };
});
jest.mock("expo-font", () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// FlashList renders nothing until it has measured its viewport and its cells.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 80 }),
}));

// React Navigation still uses InteractionManager, whose deprecation notice
// would be printed for every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith("InteractionManager")) printWarning(message, ...details);
};
