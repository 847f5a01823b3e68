import { drawSetup, redraw, rotateSector, settingsFor } from "@randomizer/engine";
import * as fc from "fast-check";
import { builtInGame } from "../../__tests__/builtInGame";
import { opened, pass } from "./restart";

jest.useFakeTimers();

const gaia = builtInGame("gaia-project");
const FACTIONS = ["terrans", "xenos", "taklons", "ivits", "itars"];

/** The plainest history that could be: whole copies of everything, with no limits and no storage. */
class Model {
  now = { players: 2, excluded: [], current: undefined };
  draws = [];
  past = [];

  change(state, editedDraw?) {
    const { current } = this.now;
    const next = { ...this.now, ...state };
    if (!editedDraw && JSON.stringify(next) === JSON.stringify(this.now)) return;
    this.past = [...this.past, { now: this.now, draw: this.draws[current] }].slice(-30);
    this.now = next;
    if (editedDraw) this.draws[current] = editedDraw;
  }

  get setup() {
    return this.draws[this.now.current];
  }
}

const withoutStamp = (result) => result && { ...result, id: undefined, createdAt: undefined };
const settingsIn = ({ now }) => ({
  ...settingsFor(gaia),
  playerCount: now.players,
  excludedComponentIds: now.excluded,
});

const ACTIONS = {
  draw(app, model, n) {
    app.randomize(gaia, n);
    model.change({ current: model.draws.push(drawSetup(gaia, settingsIn(model), n).setup) - 1 });
  },
  redraw(app, model) {
    const target = { key: "faction", seat: 1 };
    app.redrawResult(gaia, target);
    if (model.setup) model.change({}, redraw(gaia, model.setup, target, model.now.excluded).setup);
  },
  turn(app, model, n) {
    app.editByHand(gaia.id, (result) => rotateSector(result, n % 7));
    if (model.setup) model.change({}, rotateSector(model.setup, n % 7));
  },
  players(app, model, n) {
    app.setPlayerCount(gaia, 1 + (n % 4));
    model.change({ players: 1 + (n % 4) });
  },
  exclude(app, model, n) {
    const id = FACTIONS[n % FACTIONS.length];
    const { excluded } = model.now;
    app.setExcluded(gaia, [id], !excluded.includes(id));
    model.change({
      excluded: excluded.includes(id)
        ? excluded.filter((other) => other !== id)
        : [...excluded, id],
    });
  },
  undo(app, model) {
    app.undo(gaia.id);
    const last = model.past.pop();
    if (last) model.now = last.now;
    if (last?.draw) model.draws[last.now.current] = last.draw;
  },
};

function expectNothingLost(app, model) {
  const record = app.recordOf(gaia.id);
  expect(record.choices).toMatchObject({
    playerCount: model.now.players,
    excludedComponentIds: model.now.excluded,
  });
  expect(withoutStamp(app.currentOf(record))).toEqual(model.setup);
  expect(record.draws.slice(-20).map(withoutStamp)).toEqual(model.draws.slice(-20));
  expect(record.changes).toHaveLength(model.past.length);
}

const steps = fc.array(
  fc.record({
    action: fc.constantFrom("draw", "draw", ...Object.keys(ACTIONS)),
    n: fc.nat(1000),
    before: fc.constantFrom(
      ...Array(8).fill("nothing"),
      "restart",
      "otherTab",
      "staleTab",
      "diskFull"
    ),
  }),
  { minLength: 20, maxLength: 90, size: "max" }
);

test("no run of changes, Undo, restarts, failed writes and a second tab loses anything", async () => {
  const property = fc.asyncProperty(steps, async (run) => {
    const stored = {};
    const model = new Model();
    let [app, other] = [await opened(stored), await opened(stored)];
    let mendDisk;
    for (const { action, n, before } of run) {
      if (before !== "nothing") {
        mendDisk?.();
        await app.saveEdits();
      }
      if (before === "restart") app = await opened(stored);
      if (before.endsWith("Tab")) [app, other] = [other, app];
      // A tab that has missed the other's changes can only be asked for what needs no sight of them.
      const isBlind = before === "staleTab" && action === "exclude";
      if (before.endsWith("Tab") && !isBlind) await app.loadEntries();
      if (before === "diskFull") {
        const { setItem } = app.storage;
        const write = setItem.getMockImplementation();
        setItem.mockRejectedValue(new Error("Full"));
        mendDisk = () => setItem.mockImplementation(write);
      }
      const isNewToIt =
        isBlind &&
        app.recordOf(gaia.id).choices.excludedComponentIds.includes(FACTIONS[n % 5]) ===
          model.now.excluded.includes(FACTIONS[n % 5]);
      if (isBlind && !isNewToIt) await app.loadEntries();
      ACTIONS[action](app, model, n);
      await pass(10);
      expectNothingLost(app, model);
    }
    mendDisk?.();
    await app.saveEdits();
    expectNothingLost(await opened(stored), model);
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

test("Undo returns to a draw that has since left the list of recent ones", async () => {
  const app = await opened();
  for (let seed = 1; seed <= 20; seed++) app.randomize(gaia, seed);
  app.bringBack(gaia, app.recordOf(gaia.id).draws[0]);
  app.randomize(gaia, 21);
  expect(app.undo(gaia.id)).toBe("draw");
  expect(app.currentOf(app.recordOf(gaia.id)).seed).toBe(1);
});
