// Component tests run under both the iOS and the Android preset; plain logic runs once.
const TRANSFORMED_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|@sentry|@shopify|@tamagui|standard-navigation";

function defineProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/**/${testPattern}`],
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // victory-native imports the ES builds of packages that also ship CommonJS.
      "^(victory[^/]*)/es$": "$1",
      // Metro bundles this source. Babel finds no gesture worklet in the CommonJS build.
      "^(react-native-gesture-handler)$": "$1/src",
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES}))`],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/nativeMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [defineProject("ios", "*.test.{ts,tsx}"), defineProject("android", "*.test.tsx")],
};
