import { encodeShare, layOutResult, openShare, readGame, settingsFor } from "@randomizer/engine";
import { builtInGame } from "../../__tests__/builtInGame";
import { findLink } from "../../utils/findLink";
import catalogue1 from "./fixtures/catalogue-1.json";
import catalogue2 from "./fixtures/catalogue-2.json";
import links1 from "./fixtures/links-1.json";
import links2 from "./fixtures/links-2.json";
import links3 from "./fixtures/links-3.json";
import state1 from "./fixtures/state-1.json";
import state2 from "./fixtures/state-2.json";
import state3 from "./fixtures/state-3.json";
import { opened, pass, textsOf } from "./restart";

jest.useFakeTimers();

const GAME_IDS = Object.keys(links1);
const gamesOf = (catalogue) => catalogue.map((entry) => readGame(entry).game);
const withoutStamp = ({ id, createdAt, names, ...setup }) => setup;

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
    expect(app.historyOf(gameId).choices.excludedComponentIds).toEqual(
      state1[`state/1/choices/${gameId}`].excludedComponentIds
    );
    expect(app.currentOf(app.historyOf(gameId))).toEqual(state1[`state/1/result/${gameId}`]);
  }
}

test("storage format 1 opens whole, and opening it writes nothing", async () => {
  const app = await opened(textsOf(state1));
  expectFirstRelease(app);
  for (const gameId of GAME_IDS)
    expect(app.historyOf(gameId).choices).toEqual(state1[`state/1/choices/${gameId}`]);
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
  const shown = JSON.stringify(layOutResult(builtInGame(gameId), result));
  for (const { componentIds } of [...result.sections, ...result.seats])
    for (const id of componentIds) expect(shown).toContain(`"component":{"id":"${id}"`);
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

const dealtIn = ({ seed, sections, seats, turnOrder, mapLayout }) => ({
  seed,
  sections,
  seats,
  turnOrder,
  mapLayout,
});

describe.each(Object.keys(links2))("format 2, %s", (gameId) => {
  const stored = state2[`state/2/game/${gameId}`];

  test("its storage opens whole, and its link gives the same setup", async () => {
    const app = await opened(textsOf(state2));
    const history = app.historyOf(gameId);
    expect(history).toMatchObject({ choices: stored.choices, currentId: stored.currentId });
    expect(history.draws.map(dealtIn)).toEqual(stored.draws.map(dealtIn));

    const setup = withoutStamp(app.currentOf(history));
    for (const games of [gamesOf(catalogue2), [builtInGame(gameId)]])
      expect(openShare(links2[gameId], games)).toEqual({ ok: true, setup });
    expect(openShare(encodeShare(setup), gamesOf(catalogue2))).toEqual({ ok: true, setup });
    await pass();
    expect(app.stored).toEqual(textsOf(state2));
  });

  test("Undo goes back through all of its changes, across restarts", async () => {
    const storage = textsOf(state2);
    for (const { kind, currentId, choices, edited } of [...stored.changes].reverse()) {
      const app = await opened(storage);
      expect(app.undo(gameId)).toBe(kind === "boxes" ? "expansions" : kind);
      await pass();
      const history = app.historyOf(gameId);
      expect(history).toMatchObject({ currentId, ...(choices && { choices }) });
      if (!edited) continue;
      const { redraws, ...fields } = edited;
      const setup = withoutStamp(app.currentOf(history));
      expect(setup).toMatchObject(fields);
      expect(openShare(encodeShare(setup), gamesOf(catalogue2))).toEqual({ ok: true, setup });
    }
    expect(storage).not.toHaveProperty([`state/2/game/${gameId}`]);
  });
});

// Its games have the same data as those of format 2.
describe.each(Object.keys(links3))("format 3, %s", (gameId) => {
  const stored = state3[`state/3/game/${gameId}`];

  test("its storage opens whole, and Undo goes back through all of its changes", async () => {
    const app = await opened(textsOf(state3));
    expect(app.valueOf(app.playerNames)).toEqual(state3["state/3/names"]);
    expect(app.valueOf(app.walkPlace(gameId))).toEqual(state3[`state/3/walk/${gameId}`]);
    expect(app.historyOf(gameId)).toEqual(stored);
    expect(stored.undoSteps.map(() => app.undo(gameId))).toEqual(
      stored.undoSteps.map(({ kind }) => kind).reverse()
    );
    expect(app.historyOf(gameId).draws.map(({ edits }) => edits)).toEqual(
      stored.draws.map(() => [])
    );
  });

  test("its link gives its setup and names on its own data", () => {
    const result = stored.draws.find(({ id }) => id === stored.currentId);
    const { token, names } = findLink(links3[gameId]);
    expect(openShare(token, gamesOf(catalogue2))).toEqual({
      ok: true,
      setup: withoutStamp(result),
    });
    expect(names).toEqual(result.names);
  });
});

test("a box added since format 1 is off for a host who had switched one off, and on for others", async () => {
  const app = await opened(textsOf(state1));
  const onWithNewBox = (game) => {
    app.noteKnownExpansions(game);
    const grown = { ...game, expansions: [...game.expansions, { id: "new" }] };
    return settingsFor(grown, app.historyOf(game.id).choices).enabledExpansionIds.includes("new");
  };
  expect(["scythe", "gaia-project"].map(builtInGame).map(onWithNewBox)).toEqual([false, true]);
});
