import { canDraw } from "@randomizer/engine";
import { builtInGame } from "../../__tests__/builtInGame";
import { after, never, pass, restart } from "./restart";

jest.useFakeTimers();

const scythe = builtInGame("scythe");
const replyWith = (...games) => ({ data: JSON.stringify({ games }) });
const versionsIn = (app) =>
  app.useCatalogueStore.getState().games.map(({ json }) => JSON.parse(json).dataVersion);
const newer = { ...scythe, dataVersion: scythe.dataVersion + 1 };
const hang = (_, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

async function restartWithCache() {
  const app = restart({ "state/1/favorite/scythe": "true" });
  jest.spyOn(app.axios, "get").mockResolvedValue(replyWith(scythe));
  await Promise.all([app.fetchOrJoin(), pass()]);
  return restart(app.stored);
}

test("of two replies out of order, the later request's wins, and both callers hear of it", async () => {
  const app = restart();
  jest
    .spyOn(app.axios, "get")
    .mockReturnValueOnce(after(900, replyWith(scythe)))
    .mockReturnValueOnce(after(100, replyWith(newer)));
  const outcomes = Promise.all([app.fetchOrJoin(), app.refetchCatalogue(), app.fetchOrJoin()]);
  await pass(1000);
  expect(await outcomes).toEqual([true, true, true]);
  expect(app.axios.get).toHaveBeenCalledTimes(2);

  const next = restart(app.stored);
  await next.loadCachedCatalogue();
  expect([versionsIn(app), versionsIn(next)]).toEqual([[newer.dataVersion], [newer.dataVersion]]);
});

test.each([
  ["a reply slower than 10 s", hang],
  ["a dropped connection", () => Promise.reject(new Error("Network Error"))],
  ["status 500", () => Promise.reject({ response: { status: 500, ...replyWith(newer) } })],
  ["cut-off JSON", async () => ({ data: replyWith(scythe).data.slice(0, 5000) })],
  ["an empty list", async () => replyWith()],
  ["a list of nothing but broken games", async () => replyWith(null, { id: "scythe" })],
  ["a reply past 10 MB", async () => ({ data: replyWith(newer).data + " ".repeat(11 * 2 ** 20) })],
])("%s counts as offline, and leaves storage alone", async (_, reply) => {
  const app = await restartWithCache();
  const before = { ...app.stored };
  const get = jest.spyOn(app.axios, "get").mockImplementation(reply);
  const [succeeded] = await Promise.all([app.fetchOrJoin(), pass(10_000)]);
  expect([succeeded, versionsIn(app), app.stored]).toEqual([false, [scythe.dataVersion], before]);
  expect(app.useCatalogueStore.getState()).toMatchObject({ isOffline: true, goodFetches: 0 });

  get.mockResolvedValue(replyWith(newer));
  expect([await app.fetchOrJoin(), versionsIn(app)]).toEqual([true, [newer.dataVersion]]);
});

test("a tap does not wait on a request that has stalled", async () => {
  const app = restart();
  jest.spyOn(app.axios, "get").mockImplementationOnce(hang).mockResolvedValue(replyWith(scythe));
  void app.fetchOrJoin();
  await pass(3000);
  const [succeeded] = await Promise.all([app.fetchForTap(), pass(10)]);
  expect(succeeded).toBe(true);
});

test("a game of a newer edition cannot be drawn, but keeps the names for a saved result", async () => {
  const app = await restartWithCache();
  const unreadable = { ...scythe, ruleset: "recipe@99", components: "in a new form" };
  jest.spyOn(app.axios, "get").mockResolvedValue(replyWith(unreadable));
  await app.fetchOrJoin();
  const game = app.gameIn(app.useCatalogueStore.getState(), "scythe");
  expect([canDraw(game), game.components]).toEqual([false, scythe.components]);
});

test("a reply that trickles on is abandoned at 10 s", async () => {
  const app = restart();
  jest.spyOn(app.axios, "get").mockImplementation(hang);
  const outcome = app.fetchOrJoin();
  await pass(9999);
  expect(app.useCatalogueStore.getState().isFetching).toBe(true);
  await pass(1);
  expect(await outcome).toBe(false);
});

test("a reply past 10 MB is abandoned as it arrives, although Android reports no progress", async () => {
  const app = restart();
  const get = jest.spyOn(app.axios, "get").mockImplementation(never);
  void app.fetchOrJoin();
  const [, { signal, onDownloadProgress }] = get.mock.lastCall;
  onDownloadProgress({
    loaded: 0,
    event: { target: { responseText: " ".repeat(10 * 2 ** 20 + 1) } },
  });
  expect(signal.aborted).toBe(true);
});

test("a cache that never answers does not hold back the catalogue", async () => {
  const app = restart();
  app.storage.getAllKeys.mockImplementation(never);
  jest.spyOn(app.axios, "get").mockResolvedValue(replyWith(scythe));
  const [succeeded] = await Promise.all([app.fetchOrJoin(), pass(3000)]);
  expect(succeeded).toBe(true);
});

test("a huge catalogue is shown whole, but leaves room in storage for the user's state", async () => {
  const app = restart();
  const padded = (id, bytes) => ({ ...scythe, id, padding: "x".repeat(bytes) });
  const games = [padded("huge", 1_600_000), ...[..."abcdef"].map((id) => padded(id, 1_000_000))];
  jest.spyOn(app.axios, "get").mockResolvedValue(replyWith(...games));
  await Promise.all([app.fetchOrJoin(), pass()]);
  expect(versionsIn(app)).toHaveLength(7);
  expect(Object.keys(app.stored).filter((key) => key.includes("/game/"))).toEqual(
    [..."abc"].map((id) => `catalogue/1/game/${id}`)
  );
});
