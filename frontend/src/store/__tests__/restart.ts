/** Loads the app's modules afresh, as after a restart, on storage that holds `stored`. */
export function restart(stored = {}) {
  jest.resetModules();
  const storage = require("@react-native-async-storage/async-storage");
  storage.__INTERNAL_MOCK_STORAGE__ = stored;
  return {
    storage,
    stored,
    axios: require("axios"),
    ...require("../../services"),
    ...require("../../services/local/pretendStore"),
    ...require("../adStore"),
    ...require("../catalogueStore"),
    ...require("../persistence"),
    ...require("../results"),
    ...require("../subscription"),
    ...require("../userStore"),
  };
}

export const never = () => new Promise(() => {});
export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
export const after = (milliseconds, value?) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds, value));
