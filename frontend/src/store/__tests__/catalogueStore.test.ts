import { builtInGame } from "../../__tests__/builtInGame";
import { after, never, pass, restart } from "./restart";

jest.useFakeTimers();

const scythe = builtInGame("scythe");
const replyWith = (...games) => ({ data: JSON.stringify({ games }) });
const versionsIn = (app) =>
  app.useCatalogueStore.getState().games.map(({ dataVersion }) => dataVersion);

test("of two replies out of order, the later request's wins, and both callers hear of it", async () => {
  const app = restart();
  jest
    .spyOn(app.axios, "get")
    .mockReturnValueOnce(after(900, replyWith(scythe)))
    .mockReturnValueOnce(after(100, replyWith({ ...scythe, dataVersion: 2 })));
  const outcomes = Promise.all([app.fetchOrJoin(), app.refetchCatalogue(), app.fetchOrJoin()]);
  await pass(1000);
  expect(await outcomes).toEqual([true, true, true]);
  expect(app.axios.get).toHaveBeenCalledTimes(2);

  const next = restart(app.stored);
  await next.loadCachedCatalogue();
  expect([versionsIn(app), versionsIn(next)]).toEqual([[2], [2]]);
});

test("a reply that trickles on is abandoned at 10 s", async () => {
  const app = restart();
  jest
    .spyOn(app.axios, "get")
    .mockImplementation(
      (_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject))
    );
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
