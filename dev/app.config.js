// The app's configuration, with the browser as an extra platform.
const { getConfig } = require("expo/config");
const path = require("node:path");

// A lazy bundle's URL cannot point above the project root, where the app's source is.
process.env.EXPO_NO_METRO_LAZY = "1";

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
