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
    ...jest.requireActual("../choices"),
    ...jest.requireActual("../history/gameHistory"),
    ...jest.requireActual("../history/historyStore"),
    ...jest.requireActual("../preferences"),
    ...jest.requireActual("../storage/entries"),
    ...jest.requireActual("../results"),
    ...jest.requireActual("../subscription"),
  };
}

export const never = () => new Promise(() => {});
export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
export const after = (milliseconds, value?) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds, value));

export async function opened(stored = {}) {
  const app = restart(stored);
  await app.loadEntries();
  return app;
}

export const textsOf = (state) =>
  Object.fromEntries(Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]));
