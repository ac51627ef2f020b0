// Fails when a production bundle holds development or test code, and prints each bundle's size.
const fs = require("node:fs");
const path = require("node:path");

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test|benchmarks)\//;

const outputDirectory = process.argv[2];
const bundleNames = fs
  .readdirSync(outputDirectory, { recursive: true })
  .filter((name) => name.endsWith(".hbc"));
if (bundleNames.length === 0) throw new Error(`${outputDirectory} holds no Hermes bundle`);

for (const name of bundleNames) {
  const bundlePath = path.join(outputDirectory, name);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${name} contains development code: ${developmentSources.join(", ")}`);
  }
  const megabytes = fs.statSync(bundlePath).size / 1e6;
  console.log(`${name}: ${megabytes.toFixed(1)} MB, ${sources.length} modules`);
}
