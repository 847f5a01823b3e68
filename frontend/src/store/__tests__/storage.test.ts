import { builtInGame } from "../../__tests__/builtInGame";
import state3 from "./fixtures/state-3.json";
import { after, opened, pass, restart, textsOf } from "./restart";

jest.useFakeTimers();

const gaia = builtInGame("gaia-project");
const KEY = "state/3/game/gaia-project";
const saved = state3[KEY];

test.each(['{"cut off', "null", '{"draws":"x"}', "[]", ""])(
  "an entry damaged to %p costs nothing else",
  async (damage) => {
    const app = await opened({
      ...textsOf(state3),
      "state/3/game/scythe": damage,
      "state/1/theme": damage,
    });
    expect([app.historyOf("scythe").draws, app.valueOf(app.theme)]).toEqual([[], "system"]);
    expect(app.historyOf("gaia-project")).toEqual(saved);
  }
);

test("a damaged draw or option costs only itself", async () => {
  const damaged = {
    ...saved,
    choices: { ...saved.choices, options: 7 },
    draws: [{ seed: "x" }, ...saved.draws],
  };
  const history = (await opened(textsOf({ [KEY]: damaged }))).historyOf("gaia-project");
  expect(history).toEqual({ ...saved, choices: { ...saved.choices, options: undefined } });
});

test("what the host does before a late read is added to what was stored", async () => {
  const app = restart(textsOf(state3));
  app.storage.getAllKeys.mockImplementation(() => after(5000, Object.keys(state3)));
  await Promise.all([app.loadEntries(), pass(3000)]);
  expect(app.useStorage.getState().isUnreadable).toBe(true);
  app.setPlayerCount(gaia, 1);
  await pass(2000);
  expect(app.useStorage.getState().isUnreadable).toBe(false);
  expect(JSON.parse(app.stored[KEY])).toMatchObject({
    draws: saved.draws,
    choices: { ...saved.choices, playerCount: 1 },
  });
});

test("an unreadable entry is never written over, and Retry saves the change onto it", async () => {
  const app = restart(textsOf(state3));
  let isReadable = false;
  app.storage.getItem.mockImplementation(async (key) =>
    key !== KEY || isReadable ? app.stored[key] : Promise.reject(new Error("Disk"))
  );
  await app.loadEntries();
  app.setExcluded(gaia, ["itars"], true);
  await pass();
  expect(app.stored).toEqual(textsOf(state3));
  isReadable = true;
  await app.loadEntries().then(app.saveEdits);
  expect(app.useStorage.getState()).toMatchObject({ isUnreadable: false, isUnsaved: false });
  expect(JSON.parse(app.stored[KEY]).choices.excludedComponentIds).toEqual([
    ...saved.choices.excludedComponentIds,
    "itars",
  ]);
});

describe("past the cap on storage", () => {
  async function fillHistory(gameCount) {
    const app = await opened();
    const games = Array.from({ length: gameCount }, (_, index) => ({
      ...gaia,
      id: `game-${index}`,
    }));
    for (const game of games) {
      for (let seed = 1; seed <= 20; seed++) app.randomize(game, seed);
      for (let count = 0; count < 10; count++) app.redrawInResult(game, { key: "roundBooster" });
      await pass(1000);
    }
    return { app, games, histories: games.map(({ id }) => app.historyOf(id)) };
  }

  test("Undo steps go before any draw does, from the game used longest ago", async () => {
    const { histories } = await fillHistory(20);
    expect(histories.map(({ draws }) => draws.length)).toEqual(Array(20).fill(20));
    expect([histories[0], histories[18]].map(({ undoSteps }) => undoSteps.length)).toEqual([0, 30]);
  });

  test("then older draws go, but no current one, and the list says so", async () => {
    const { app, games, histories } = await fillHistory(34);
    expect(Object.values(app.stored).join("").length).toBeLessThan(1_600_000);
    expect(histories.map((history) => app.currentOf(history).seed)).toEqual(Array(34).fill(20));
    expect(histories[0]).toMatchObject({ draws: { length: 1 }, isShortened: true });
    expect(histories[32]).toMatchObject({ draws: { length: 20 }, isShortened: false });

    // A game whose steps were all undone has still just been used.
    while (app.undo(games[33].id)) await pass(10);
    for (let seed = 1; seed <= 40; seed++) {
      app.randomize(games[seed % 2], seed);
      await pass(10);
    }
    expect(app.historyOf(games[33].id).draws).toHaveLength(20);
  });
});
