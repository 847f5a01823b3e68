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

// The preset's views cannot be measured. All lie at the top, so a list mounts every row.
const { ScrollView, View } = require("react-native");
const box = { top: 0, left: 0, right: 0, height: 600 };
View.prototype.getBoundingClientRect = () => ({ ...box, height: 0 });
ScrollView.prototype.getNativeScrollRef = () => ({ getBoundingClientRect: () => box });
