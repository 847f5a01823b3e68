import { encodeShare, openShare } from "@randomizer/engine";
import { builtInGame } from "../../__tests__/builtInGame";
import links from "./fixtures/links-1.json";
import saved from "./fixtures/state-1.json";
import { after, never, pass, restart } from "./restart";

jest.useFakeTimers();

const onDisk = () =>
  Object.fromEntries(Object.entries(saved).map(([key, value]) => [key, JSON.stringify(value)]));

async function opened(stored) {
  const app = restart(stored);
  await app.loadSavedState();
  return app.useUserStore.getState();
}

test("the first release's saved state opens whole, and opening it writes nothing", async () => {
  const stored = onDisk();
  const state = await opened(stored);
  expect(state).toMatchObject({
    language: "ko",
    theme: "dark",
    randomizeCount: 3,
    favorites: ["gaia-project", "scythe"],
    entitlement: saved["state/1/entitlement"],
  });
  expect([state.choices.size, state.lastResults.size]).toEqual([3, 3]);
  state.choices.forEach((choices, gameId) =>
    expect(choices).toEqual(saved[`state/1/choices/${gameId}`])
  );
  state.lastResults.forEach((result, gameId) =>
    expect(result).toEqual(saved[`state/1/result/${gameId}`])
  );
  expect(stored).toEqual(onDisk());
});

test.each(Object.entries(links))("the first release's link for %s opens", (gameId, token) => {
  const game = builtInGame(gameId);
  const { id, createdAt, ...setup } = saved[`state/1/result/${gameId}`];
  const expected =
    game.dataVersion === setup.dataVersion ? { ok: true, setup } : { reason: "olderData" };
  expect(openShare(token, [game])).toMatchObject(expected);
  expect(openShare(encodeShare({ ...setup, id, createdAt }), [game])).toMatchObject(expected);
});

test.each(['{"cut off', "null", '{"seed":"x"}', "[]", ""])(
  "an entry damaged to %p costs nothing else",
  async (damage) => {
    const whole = await opened(onDisk());
    const state = await opened({
      ...onDisk(),
      "state/1/result/scythe": damage,
      "state/1/theme": damage,
    });
    whole.lastResults.delete("scythe");
    expect(state).toEqual({ ...whole, theme: "system" });
  }
);

test("when the read hangs and then fails, the app opens and the next launch has everything", async () => {
  const app = restart(onDisk());
  app.storage.getAllKeys.mockImplementation(() =>
    after(8000).then(() => Promise.reject(new Error("Disk")))
  );
  await Promise.all([app.loadSavedState(), pass(3000)]);
  expect(app.useStorageTrouble.getState().unreadable).toBe(true);
  app.toggleFavorite("tapestry");
  app.changeChoices("scythe", () => ({ playerCount: 1 }));
  await pass(10_000);
  expect(app.stored).toEqual(onDisk());
});

test("a late read is merged with what the user did meanwhile", async () => {
  const app = restart(onDisk());
  app.storage.getAllKeys.mockImplementation(() => after(5000, Object.keys(saved)));
  await Promise.all([app.loadSavedState(), pass(3000)]);
  app.toggleFavorite("tapestry");
  app.changeChoices("scythe", () => ({ playerCount: 1 }));
  await pass(2000);
  expect(app.useUserStore.getState().favorites).toEqual(["gaia-project", "scythe", "tapestry"]);
  expect(app.useStorageTrouble.getState().unreadable).toBe(false);
  expect(app.stored).toEqual({ ...onDisk(), "state/1/favorite/tapestry": "true" });
});

test("an unreadable entry is never written over, and Retry brings it back", async () => {
  const app = restart(onDisk());
  const key = "state/1/choices/scythe";
  let isReadable = false;
  app.storage.getItem.mockImplementation(async (asked) =>
    asked !== key || isReadable ? app.stored[asked] : Promise.reject(new Error("Disk"))
  );
  await app.loadSavedState();
  app.changeChoices("scythe", () => ({ playerCount: 1 }));
  app.toggleFavorite("scythe");
  isReadable = true;
  app.retryStorage();
  await pass();
  expect(app.useUserStore.getState().choices.get("scythe")).toEqual(saved[key]);
  expect(await opened(app.stored)).toEqual(app.useUserStore.getState());
  expect(app.useUserStore.getState().favorites).toEqual(["gaia-project"]);
});

test("a result that cannot be saved is still there, and is saved once there is room", async () => {
  const app = restart();
  await app.loadSavedState();
  const save = app.storage.setItem.getMockImplementation();
  app.storage.setItem.mockRejectedValue(new Error("Full"));
  app.randomize(builtInGame("scythe"), 7);
  await pass();
  expect([app.lastResultOf("scythe").seed, app.useStorageTrouble.getState().unsaved]).toEqual([
    7,
    true,
  ]);

  app.storage.setItem.mockImplementation(save);
  app.retryStorage();
  await pass();
  expect(app.useStorageTrouble.getState().unsaved).toBe(false);
  expect((await opened(app.stored)).lastResults.get("scythe").seed).toBe(7);
});

test("a second window's edits are kept", async () => {
  const stored = {};
  const [first, second] = [restart(stored), restart(stored)];
  await Promise.all([first.loadSavedState(), second.loadSavedState()]);
  first.toggleFavorite("scythe");
  second.toggleFavorite("tapestry");
  await pass();
  expect((await opened(stored)).favorites).toEqual(["scythe", "tapestry"]);
});

test("a cache that never answers does not hold back the catalogue", async () => {
  const app = restart();
  app.storage.getAllKeys.mockImplementation(never);
  jest
    .spyOn(app.axios, "get")
    .mockResolvedValue({ data: JSON.stringify({ games: [builtInGame("scythe")] }) });
  const [succeeded] = await Promise.all([app.fetchOrJoin(), pass(3000)]);
  expect(succeeded).toBe(true);
});
