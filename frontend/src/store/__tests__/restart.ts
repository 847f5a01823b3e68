/** Loads the app's modules afresh, as after a restart, on storage that holds `stored`. */
export function restart(stored = {}) {
  jest.resetModules();
  const storage = jest.requireMock("@react-native-async-storage/async-storage");
  storage.__INTERNAL_MOCK_STORAGE__ = stored;
  return {
    storage,
    stored,
    axios: jest.requireActual("axios"),
    ...jest.requireActual("../../services"),
    ...jest.requireActual("../../services/local/pretendStore"),
    ...jest.requireActual("../adStore"),
    ...jest.requireActual("../catalogueStore"),
    ...jest.requireActual("../persistence"),
    ...jest.requireActual("../results"),
    ...jest.requireActual("../subscription"),
    ...jest.requireActual("../userStore"),
  };
}

export const never = () => new Promise(() => {});
export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
export const after = (milliseconds, value?) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds, value));
