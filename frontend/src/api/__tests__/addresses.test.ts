import Constants from "expo-constants";
import { linkTo } from "../../services/links";
import { apiUrl } from "../addresses";

function configure(isDevelopment, extra) {
  global.__DEV__ = isDevelopment;
  Object.assign(Constants.expoConfig, { extra, hostUri: "192.168.0.7:8081" });
}

test("a development build finds the server on the machine that serves it", () => {
  configure(true, { devServerPort: "3000" });
  expect(apiUrl()).toBe("http://192.168.0.7:3000");
});

test.each([
  [undefined, undefined],
  ["http://localhost:3000", undefined],
  [" https://example.org/ ", "https://example.org"],
])("a release build set to %p uses %p", (setting, expected) => {
  configure(false, { apiUrl: setting });
  expect(apiUrl()).toBe(expected);
});

test("links use the public address when there is one", () => {
  configure(false, { publicUrl: "https://example.org/" });
  expect(linkTo("token", [])).toBe("https://example.org/s/token");
});
