import {
  adapt,
  choose,
  drawSetup,
  encodeShare,
  redraw,
  rotateSector,
  settingsFor,
} from "@randomizer/engine";
import * as fc from "fast-check";
import { builtInGame } from "../../__tests__/builtInGame";
import { opened, pass } from "./restart";

jest.useFakeTimers();

const gaia = builtInGame("gaia-project");
const FACTIONS = ["terrans", "xenos", "taklons", "ivits", "itars"];
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The plainest history that could be: whole copies of everything, with no limits and no storage. */
class Model {
  now = { players: 2, excluded: [], current: undefined };
  draws = [];
  /** Indexes of draws, the latest last. */
  used = [];
  past = [];

  change(state, setup = undefined) {
    const next = { ...this.now, ...state };
    const isEdited = setup && encodeShare(setup) !== encodeShare(this.setup);
    if (!isEdited && isSame(next, this.now)) return;
    this.past = [...this.past, { now: this.now, setup: this.setup }].slice(-30);
    this.set(next, setup);
  }

  set(now, setup) {
    this.now = now;
    if (setup) this.draws[now.current] = setup;
    if (this.setup) this.used = [...this.used.filter((one) => one !== now.current), now.current];
  }

  /** An edit starts from the setup as the controls would have it. */
  edit(make) {
    const draw = this.setup && make(adapt(gaia, this.setup, this.settings).setup);
    if (draw?.ok) this.change({}, draw.setup);
  }

  get setup() {
    return this.draws[this.now.current];
  }

  get settings() {
    const { players, excluded } = this.now;
    return { ...settingsFor(gaia), playerCount: players, excludedComponentIds: excluded };
  }
}

const withoutStamp = (result) => result && { ...result, id: undefined, createdAt: undefined };

// In the model, only a control, an accepted question and Undo change `players` or `excluded`.
const ACTIONS = {
  players(app, model, n) {
    app.setPlayerCount(gaia, 1 + (n % 4));
    model.change({ players: 1 + (n % 4) });
  },
  exclude(app, model, n) {
    const id = FACTIONS[n % FACTIONS.length];
    const others = model.now.excluded.filter((other) => other !== id);
    const isExcluded = others.length === model.now.excluded.length;
    app.setExcluded(gaia, [id], isExcluded);
    model.change({ excluded: isExcluded ? [...others, id].sort() : others });
  },
  acceptSettings(app, model) {
    if (!model.setup) return;
    const { settings } = model.setup;
    app.takeSettings(gaia, settings);
    model.change({ players: settings.playerCount, excluded: settings.excludedComponentIds });
  },
  undo(app, model) {
    app.undo(gaia.id);
    const last = model.past.pop();
    if (last) model.set(last.now, last.setup);
  },
  draw(app, model) {
    const seed = model.draws.length;
    app.randomize(gaia, seed);
    model.draws.push(drawSetup(gaia, model.settings, seed).setup);
    model.change({ current: seed });
  },
  showRecent(app, model, n) {
    const recent = app.recentDrawsOf(app.historyOf(gaia.id));
    if (recent.length === 0) return;
    app.showRecent(gaia.id, recent[n % recent.length]);
    model.change({ current: model.used.at(-1 - (n % recent.length)) });
  },
  update(app, model) {
    app.updateResult(gaia);
    model.edit((setup) => ({ ok: true, setup }));
  },
  redraw(app, model) {
    const target = { key: "faction", seat: 1 };
    app.redrawInResult(gaia, target);
    model.edit((setup) => redraw(gaia, setup, target));
  },
  choose(app, model, n) {
    const choice = [{ key: "faction", seat: 1, index: 0 }, FACTIONS[n % FACTIONS.length]];
    app.chooseInResult(gaia, ...choice);
    model.edit((setup) => choose(gaia, setup, ...choice));
  },
  turn(app, model, n) {
    app.editByHand(gaia.id, (result) => rotateSector(result, n % 7));
    if (model.setup) model.change({}, rotateSector(model.setup, n % 7));
  },
};

function expectNothingLost(app, model) {
  const history = app.historyOf(gaia.id);
  const { playerCount, excludedComponentIds, disabledExpansionIds } = history.choices;
  expect([playerCount, [...excludedComponentIds].sort(), disabledExpansionIds]).toEqual([
    model.now.players,
    model.now.excluded,
    [],
  ]);
  expect(withoutStamp(app.currentOf(history))).toEqual(model.setup);
  expect(history.draws.slice(-20).map(withoutStamp)).toEqual(
    model.used.slice(-20).map((index) => model.draws[index])
  );
  expect(history.undoSteps).toHaveLength(model.past.length);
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

test("no run of changes, Undo, restarts, failed writes and a second tab loses anything or changes a choice", async () => {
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
        app.historyOf(gaia.id).choices.excludedComponentIds.includes(FACTIONS[n % 5]) ===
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
