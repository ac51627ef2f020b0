// Expo's rules, plus the import direction between layers (see docs/app.md).
const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const { readdirSync } = require("node:fs");

// From the top. A layer imports only the layers below it; neighbours on a line are independent.
const LAYERS = [
  ["app"],
  ["views"],
  ["components", "hooks"],
  ["sync"],
  ["stores"],
  ["locales"],
  ["api"],
  ["device"],
  ["utils"],
  ["constants"],
];
const TOOLING = ["dev", "test", "e2e", "benchmarks"];
// The types in api/schema.ts and api/types.ts are open to every layer.
const API_CODE = "./api/!(schema|types).ts";
const TEST_FILES = "**/*.test.{ts,tsx}";

const layerZones = LAYERS.flatMap((layers, index) =>
  layers.map((layer) => ({
    target: `./${layer}`,
    from: [...TOOLING, ...LAYERS.slice(0, index + 1).flat()]
      .filter((other) => other !== layer)
      .map((other) => (other === "api" ? API_CODE : `./${other}/**`)),
  })),
);

const viewAreaZones = readdirSync(`${__dirname}/views`).map((area) => ({
  target: `./views/${area}`,
  from: "./views",
  except: [`./${area}`],
  message: "Move what two areas share to components/ or hooks/.",
}));

module.exports = defineConfig([
  { ignores: ["api/schema.ts", "server/", "**/dist/", "**/.expo/", "test-results/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      // tsc checks the same, and these rules parse every imported package to do so.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: LAYERS.flat().map((layer) => `${layer}/**`),
    ignores: [TEST_FILES],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...viewAreaZones] }],
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator"],
    },
  },
  {
    files: ["utils/**"],
    ignores: [TEST_FILES],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // jest.mock factories cannot use imports.
  { files: ["test/**", TEST_FILES], rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
