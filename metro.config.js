// Expo's default configuration, with the debug ids that let Sentry read source maps.
const { getSentryExpoConfig } = require("@sentry/react-native/metro");

module.exports = getSentryExpoConfig(__dirname);
