const { getDefaultConfig } = require("expo/metro-config");

const { API_URL, PUBLIC_URL, PORT, EXPO_PUBLIC_TEST_CONTROLS } = process.env;

module.exports = {
  ...getDefaultConfig(__dirname),
  // These are compiled in, so a build must not reuse files cached under other values.
  cacheVersion: JSON.stringify([API_URL, PUBLIC_URL, PORT, EXPO_PUBLIC_TEST_CONTROLS]),
};
