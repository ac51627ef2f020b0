// dev/ is its own Expo project root; the app's source and packages are in its parent.
const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
