import { builtInGame } from "../../__tests__/builtInGame";
import state2 from "./fixtures/state-2.json";
import { after, opened, pass, restart, textsOf } from "./restart";

jest.useFakeTimers();

const gaia = builtInGame("gaia-project");
const KEY = "state/2/game/gaia-project";
const saved = state2[KEY];

test.each(['{"cut off', "null", '{"draws":"x"}', "[]", ""])(
  "an entry damaged to %p costs nothing else",
  async (damage) => {
    const app = await opened({
      ...textsOf(state2),
      "state/2/game/scythe": damage,
      "state/1/theme": damage,
    });
    expect([app.recordOf("scythe").draws, app.valueOf(app.theme)]).toEqual([[], "system"]);
    expect(app.recordOf("gaia-project")).toEqual(saved);
  }
);

test("a damaged draw or option costs only itself", async () => {
  const damaged = {
    ...saved,
    choices: { ...saved.choices, options: 7 },
    draws: [{ seed: "x" }, ...saved.draws],
  };
  const record = (await opened(textsOf({ [KEY]: damaged }))).recordOf("gaia-project");
  expect(record).toEqual({ ...saved, choices: { ...saved.choices, options: undefined } });
});

test("what the host does before a late read is added to what was stored", async () => {
  const app = restart(textsOf(state2));
  app.storage.getAllKeys.mockImplementation(() => after(5000, Object.keys(state2)));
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
  const app = restart(textsOf(state2));
  let isReadable = false;
  app.storage.getItem.mockImplementation(async (key) =>
    key !== KEY || isReadable ? app.stored[key] : Promise.reject(new Error("Disk"))
  );
  await app.loadEntries();
  app.setExcluded(gaia, ["itars"], true);
  await pass();
  expect(app.stored).toEqual(textsOf(state2));
  isReadable = true;
  await app.loadEntries().then(app.saveEdits);
  expect(app.useStorage.getState()).toMatchObject({ isUnreadable: false, isUnsaved: false });
  expect(JSON.parse(app.stored[KEY]).choices.excludedComponentIds).toEqual([
    ...saved.choices.excludedComponentIds,
    "itars",
  ]);
});

test("history stays under its cap, at the cost of the games used longest ago, and never of a current draw", async () => {
  const app = await opened();
  const games = Array.from({ length: 30 }, (_, index) => ({ ...gaia, id: `game-${index}` }));
  for (const game of games) {
    for (let seed = 1; seed <= 22; seed++) app.randomize(game, seed);
    await pass(1000);
  }
  expect(Object.values(app.stored).join("").length).toBeLessThan(1_600_000);
  expect(games.map(({ id }) => app.currentOf(app.recordOf(id)).seed)).toEqual(Array(30).fill(22));
  expect([games[0], games[29]].map(({ id }) => app.recordOf(id).draws.length)).toEqual([1, 22]);
});

test("a setup's settings come back without costing the exclusions and options that they do not show", async () => {
  const app = await opened();
  app.setBoxes(gaia, ["lost-fleet"], false);
  app.randomize(gaia, 1);
  app.setBoxes(gaia, ["lost-fleet"], true);
  app.setExcluded(gaia, ["moweyds", "terrans"], true);
  app.setOption(gaia, "extension", "random");
  app.setOption(gaia, "factions", "pool");
  app.bringBack(gaia, app.recordOf(gaia.id).draws[0]);
  expect(app.recordOf(gaia.id).choices).toMatchObject({
    disabledExpansionIds: ["lost-fleet"],
    excludedComponentIds: ["moweyds"],
    options: { extension: "random", factions: "dealt" },
  });
});
