const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const SETTINGS = [
  "API_URL",
  "PUBLIC_URL",
  "PORT",
  "TERMS_URL",
  "PRIVACY_URL",
  "MANAGE_SUBSCRIPTION_URL",
];

module.exports = {
  ...getDefaultConfig(__dirname),
  // Metro would leave one of two cores idle.
  maxWorkers: availableParallelism(),
  // These are compiled in, so a build must not reuse files cached under other values. Expo tracks
  // EXPO_PUBLIC_ settings file by file, which lets the test and release builds share the rest.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) => SETTINGS.includes(name))
  ),
};
