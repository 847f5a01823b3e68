/* global jest */
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("expo-constants", () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: "bare", Standalone: "standalone", StoreClient: "storeClient" },
  default: {
    executionEnvironment: "bare",
    expoConfig: { ...require("./app.config").default, extra: { apiUrl: "https://catalogue.test" } },
  },
}));

// The preset's views cannot be measured, so every row of a list is given one height.
require("react-native").View.prototype.getBoundingClientRect = () => ({ height: 60 });
