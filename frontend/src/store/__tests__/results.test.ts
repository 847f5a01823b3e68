import { conflictOf, drawSetup, handsOf, settingsFor } from "@randomizer/engine";
import { builtInGame } from "../../__tests__/builtInGame";
import { opened } from "./restart";

jest.useFakeTimers();

const gaia = builtInGame("gaia-project");
const unmatched = builtInGame("unmatched");
const dealtIds = (setup) => handsOf(setup).flatMap(({ componentIds }) => componentIds);
const recentSeeds = (app) => app.recentDrawsOf(app.historyOf(gaia.id)).map(({ seed }) => seed);

test("showing a recent draw changes no choice", async () => {
  const app = await opened();
  app.randomize(unmatched, 1);
  app.setExpansions(
    unmatched,
    unmatched.expansions.slice(2).map(({ id }) => id),
    false
  );
  app.setExcluded(unmatched, ["medusa"], true);
  app.randomize(unmatched, 2);
  const { choices, draws } = app.historyOf(unmatched.id);
  app.showRecent(unmatched.id, draws[0]);
  expect([draws.length, app.resultOf(unmatched.id).seed]).toEqual([2, 1]);
  expect(app.historyOf(unmatched.id).choices).toEqual(choices);
});

test("taking a setup's settings keeps the exclusions and options that have no effect there", async () => {
  const app = await opened();
  app.setExpansions(gaia, ["lost-fleet"], false);
  app.randomize(gaia, 1);
  app.setExpansions(gaia, ["lost-fleet"], true);
  app.setExcluded(gaia, ["moweyds", "terrans"], true);
  app.setOption(gaia, "extension", "random");
  app.setOption(gaia, "factions", "pool");
  app.takeSettings(gaia, app.resultOf(gaia.id).settings);
  expect(app.historyOf(gaia.id).choices).toMatchObject({
    disabledExpansionIds: ["lost-fleet"],
    excludedComponentIds: ["moweyds"],
    options: { extension: "random", factions: "dealt" },
  });
});

test("an excluded faction is a conflict until it has gone", async () => {
  const app = await opened();
  const conflict = () =>
    conflictOf(gaia, app.resultOf(gaia.id), settingsFor(gaia, app.historyOf(gaia.id).choices));
  app.setPlayerCount(gaia, 4);
  app.randomize(gaia, 3416266455);
  app.setExcluded(gaia, ["gleens"], true);
  expect(conflict()).toBeDefined();
  app.updateResult(gaia);
  expect(conflict()).toBeUndefined();
  expect(dealtIds(app.resultOf(gaia.id))).not.toContain("gleens");
});

test("Exclude and redraw takes out every copy, and one Undo brings back both and the choice", async () => {
  const app = await opened();
  const twiceIn = (setup) =>
    dealtIds(setup).find((id, index, all) => all.indexOf(id) < index && id.startsWith("round"));
  let seed = 0;
  while (!twiceIn(app.randomize(gaia, ++seed).setup));
  const before = app.resultOf(gaia.id);
  app.excludeFromResult(gaia, twiceIn(before));
  expect(dealtIds(app.resultOf(gaia.id))).not.toContain(twiceIn(before));
  app.undo(gaia.id);
  expect(app.resultOf(gaia.id)).toEqual(before);
  expect(app.historyOf(gaia.id).choices.excludedComponentIds).toEqual([]);
});

test("using a draw renews its place among the recent ones", async () => {
  const app = await opened();
  for (let seed = 1; seed <= 20; seed++) app.randomize(gaia, seed);
  app.showRecent(gaia.id, app.historyOf(gaia.id).draws[0]);
  app.randomize(gaia, 21);
  expect(recentSeeds(app)).toEqual([
    21,
    1,
    ...Array.from({ length: 18 }, (_, index) => 20 - index),
  ]);
});

test("Undo returns to a draw that has since left the recent ones", async () => {
  const app = await opened();
  for (let seed = 1; seed <= 25; seed++) app.randomize(gaia, seed);
  expect(recentSeeds(app)).not.toContain(1);
  for (let count = 0; count < 24; count++) app.undo(gaia.id);
  expect(app.resultOf(gaia.id).seed).toBe(1);
});

test("a link opened three times is one recent draw, and leaves the host's names alone", async () => {
  const app = await opened();
  const { setup } = drawSetup(gaia, settingsFor(gaia), 7);
  app.setNames(gaia.id, ["Ana"]);
  for (let count = 0; count < 3; count++) app.adoptLink(gaia, setup.settings, setup, ["Bo"]);
  expect(recentSeeds(app)).toEqual([7]);
  expect([app.resultOf(gaia.id).names, app.valueOf(app.playerNames)]).toEqual([["Bo"], ["Ana"]]);
});

test("new names relabel only the result that is open", async () => {
  const app = await opened();
  app.setNames(gaia.id, ["Ana"]);
  for (const seed of [1, 2]) app.randomize(gaia, seed);
  app.setNames(gaia.id, ["Bo"]);
  expect(app.historyOf(gaia.id).draws.map(({ names }) => names)).toEqual([["Ana"], ["Bo"]]);
});

test("setting what is already set gives Undo no step", async () => {
  const app = await opened();
  app.setOption(gaia, "factions", "dealt");
  app.setPlayerCount(gaia, 2);
  app.setExpansions(gaia, ["lost-fleet"], true);
  app.setExcluded(gaia, ["terrans"], false);
  expect(app.historyOf(gaia.id).undoSteps).toEqual([]);
});
