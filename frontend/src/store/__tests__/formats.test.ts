import { encodeShare, layOutResult, openShare, readGame, settingsFor } from "@randomizer/engine";
import { builtInGame } from "../../__tests__/builtInGame";
import catalogue1 from "./fixtures/catalogue-1.json";
import catalogue2 from "./fixtures/catalogue-2.json";
import links1 from "./fixtures/links-1.json";
import links2 from "./fixtures/links-2.json";
import state1 from "./fixtures/state-1.json";
import state2 from "./fixtures/state-2.json";
import { opened, pass, textsOf } from "./restart";

jest.useFakeTimers();

const GAME_IDS = Object.keys(links1);
const gamesOf = (catalogue) => catalogue.map((entry) => readGame(entry).game);
const withoutStamp = ({ id, createdAt, ...setup }) => setup;

function expectFirstRelease(app) {
  const { language, theme, randomizeCount, entitlement, favorite } = app;
  expect([language, theme, randomizeCount, entitlement].map(app.valueOf)).toEqual([
    "ko",
    "dark",
    3,
    state1["state/1/entitlement"],
  ]);
  expect(GAME_IDS.filter((id) => app.valueOf(favorite(id)))).toEqual(["gaia-project", "scythe"]);
  for (const gameId of GAME_IDS) {
    expect(app.recordOf(gameId).choices.excludedComponentIds).toEqual(
      state1[`state/1/choices/${gameId}`].excludedComponentIds
    );
    expect(app.currentOf(app.recordOf(gameId))).toEqual(state1[`state/1/result/${gameId}`]);
  }
}

test("storage format 1 opens whole, and opening it writes nothing", async () => {
  const app = await opened(textsOf(state1));
  expectFirstRelease(app);
  for (const gameId of GAME_IDS)
    expect(app.recordOf(gameId).choices).toEqual(state1[`state/1/choices/${gameId}`]);
  await pass();
  expect(app.stored).toEqual(textsOf(state1));
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  "its migration loses nothing when cut off after %i writes",
  async (writes) => {
    const app = await opened(textsOf(state1));
    let left = writes;
    for (const method of [app.storage.setItem, app.storage.multiRemove]) {
      const write = method.getMockImplementation();
      method.mockImplementation((...args) =>
        left-- > 0 ? write(...args) : Promise.reject(new Error("Off"))
      );
    }
    for (const gameId of GAME_IDS) app.setPlayerCount(builtInGame(gameId), 1);
    await pass();
    expectFirstRelease(await opened(app.stored));
    expect(Object.keys(app.stored).filter((key) => key.includes("/result/"))).toHaveLength(
      3 - Math.floor(writes / 2)
    );
  }
);

test.each(GAME_IDS)("format 1's result for %s shows every piece under today's data", (gameId) => {
  const result = state1[`state/1/result/${gameId}`];
  const shown = JSON.stringify(layOutResult(builtInGame(gameId), result), (key, value) =>
    key === "component" ? value?.name : value
  );
  for (const id of [...result.sections, ...result.seats].flatMap(
    ({ componentIds }) => componentIds
  )) {
    expect(shown).toMatch(new RegExp(`"id":"${id}",("seat":\\d,)?"component":"`));
  }
});

test.each(GAME_IDS)(
  "format 1's link for %s gives its setup on its own data, and its settings on today's",
  (gameId) => {
    const setup = withoutStamp(state1[`state/1/result/${gameId}`]);
    expect(openShare(links1[gameId], gamesOf(catalogue1))).toEqual({ ok: true, setup });
    expect(encodeShare(setup)).toBe(links1[gameId]);
    expect(openShare(links1[gameId], [builtInGame(gameId)])).toEqual({
      ok: false,
      reason: "olderData",
      settings: setup.settings,
    });
  }
);

test("storage format 2 opens whole, and Undo goes back through all of its changes", async () => {
  const app = await opened(textsOf(state2));
  for (const gameId of Object.keys(links2)) {
    const stored = state2[`state/2/game/${gameId}`];
    expect(app.recordOf(gameId)).toEqual(stored);
    expect(stored.changes.map(() => app.undo(gameId))).toEqual(
      stored.changes.map(({ kind }) => kind).reverse()
    );
    expect(app.recordOf(gameId).draws.map(({ redraws }) => redraws)).toEqual(
      stored.draws.map(() => [])
    );
  }
});

test.each(Object.keys(links2))(
  "format 2's link for %s gives its setup on its own data",
  (gameId) => {
    const { draws, currentId } = state2[`state/2/game/${gameId}`];
    const setup = withoutStamp(draws.find(({ id }) => id === currentId));
    expect(openShare(links2[gameId], gamesOf(catalogue2))).toEqual({ ok: true, setup });
  }
);

test("a box added since format 1 is off for a host who had switched one off, and on for others", async () => {
  const app = await opened(textsOf(state1));
  const onWithNewBox = (game) => {
    app.noteKnownBoxes(game);
    const grown = { ...game, expansions: [...game.expansions, { id: "new" }] };
    return settingsFor(grown, app.recordOf(game.id).choices).enabledExpansionIds.includes("new");
  };
  expect(["scythe", "gaia-project"].map(builtInGame).map(onWithNewBox)).toEqual([false, true]);
});
