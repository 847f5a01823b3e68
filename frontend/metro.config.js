const { getDefaultConfig } = require("expo/metro-config");

const { API_URL, PUBLIC_URL, PORT } = process.env;

module.exports = {
  ...getDefaultConfig(__dirname),
  // These are compiled in, so a build must not reuse files cached under other values. Expo tracks
  // EXPO_PUBLIC_ settings file by file, which lets the test and release builds share the rest.
  cacheVersion: JSON.stringify([API_URL, PUBLIC_URL, PORT]),
};
