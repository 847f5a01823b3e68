import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { pinOf, readPins } from "../../scripts/pins";
import { loadCatalogue } from "../catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE } from "../paths";

const text = readFileSync(join(BUILT_IN_CATALOGUE, "scythe.json"), "utf8");
const folder = mkdtempSync(join(tmpdir(), "catalogue-"));
after(() => rmSync(folder, { recursive: true }));

function loadFiles(files) {
  for (const name of readdirSync(folder)) rmSync(join(folder, name));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return loadCatalogue(folder);
}

const load = (content) => loadFiles({ "scythe.json": content })[0].game;

function edited(edit) {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
}

test("a file saved on Windows loads as the clean one does", () => {
  assert.deepEqual(load(`\ufeff${text.replaceAll("\n", "\r\n")}`), load(text));
});

const FAULTS = {
  "components.1.id: Repeats": ({ components }) => (components[1].id = components[0].id),
  "components.0.id: An id is": ({ components }) => (components[0].id = "Nordic Kingdoms"),
  'components.0.expansionId: Unknown expansion "nope"': ({ components }) =>
    (components[0].expansionId = "nope"),
  "components.0.attrs.copies": ({ components }) => (components[0].attrs = { copies: 1e9 }),
  "components.0.emblem.icon: No icon": ({ components }) => (components[0].emblem.icon = "nope"),
  "components.0.emblem.color": ({ components }) => (components[0].emblem.color = '"><script>'),
  'recipe.steps.3.type: No "nope" component': ({ recipe }) => (recipe.steps[3].type = "nope"),
  "recipe.steps.4.when: Unknown expansion": ({ recipe }) =>
    (recipe.steps[4].when.withAll = ["nope"]),
  "recipe.steps.4.when: Unknown option value": ({ recipe }) =>
    (recipe.steps[4].when.options = { nope: "on" }),
  "components.0.expansionID: Unknown field": ({ components }) =>
    (components[0].expansionID = "wind-gambit"),
  "components.0.minPlayers: Unknown field": ({ components }) => (components[0].minPlayers = 3),
  "components.0.attrs.minPlayer: Unknown attribute": ({ components }) =>
    (components[0].attrs.minPlayer = 3),
  "expansions.0.neededFromPlayer: Unknown field": ({ expansions }) =>
    (expansions[0].neededFromPlayer = 3),
  "views.0.blocks.0.take: Unknown heading": ({ views }) =>
    (views[0].blocks[0].take[0].key = "nope"),
  "notes.0: Unknown figure {firts}": ({ notes }) => (notes[0].text = "Seat {firts} starts."),
  "recipe.firstPlayer.lowest: No step": ({ recipe }) => (recipe.firstPlayer.lowest = "nosuch"),
  "recipe.playOrder.0.seats: Lists each seat once": ({ recipe }) =>
    (recipe.playOrder = [{ when: { players: [3] }, seats: [1, 2, 2] }]),
  "recipe.steps.0.count: Deals more than 80": ({ recipe }) => (recipe.steps[0].count = 12),
  "components: More than 2000 components": ({ components }) =>
    components.push(
      ...Array.from({ length: 100 }, (_, index) => ({
        ...components.at(-1),
        id: `copy-${index}`,
        type: "playerMat",
        attrs: { copies: 20 },
      }))
    ),
  "recipe.steps.0.banned: A pair belongs on its last step": ({ recipe }) =>
    (recipe.steps[0].banned = recipe.steps[1].banned),
  'recipe.steps.0: "headings" has no entry': ({ recipe }) => (recipe.steps[0].key = "nope"),
  "notes.0.section: Unknown heading": ({ notes }) => (notes[0].section = "nope"),
  "components: Cannot draw for 8": (file) => (file.maxPlayers = 8),
  "ruleset: Unknown": (file) => (file.ruleset = "nope"),
  "recipe: The recipe ruleset needs": (file) => delete file.recipe,
  'recipe.steps.0.banned.0: "faction-nordic" and "faction-saxony" never share a seat': ({
    recipe,
  }) => (recipe.steps[0].banned = [["faction-nordic", "faction-saxony"]]),
  "recipe.steps.3.avoided.0": ({ recipe, components }) =>
    (recipe.steps[3].avoided = [
      components
        .filter(({ type }) => type === "structureBonus")
        .slice(0, 2)
        .map(({ id }) => id),
    ]),
  "recipe.steps.0.distinctBy: It never deals two": ({ recipe }) =>
    (recipe.steps[0].distinctBy = "faction"),
  "recipe.steps.7.when: Never holds, or an earlier": ({ recipe }) =>
    recipe.steps.push(recipe.steps[3]),
  "recipe.steps.4.when: Never holds": ({ recipe }) =>
    (recipe.steps[4].when.without = ["wind-gambit"]),
  "recipe.steps.2.supplies: No seat ever lacks": (file) => {
    for (const one of file.components)
      if (/vesna|fenris/.test(one.id)) one.attrs = { homeBaseOrder: 9 };
  },
  "notes.0.when: Never holds": ({ notes }) =>
    (notes[0].when = { players: [7], without: ["invaders-from-afar"] }),
  "mainType: No component": (file) => (file.mainType = "nope"),
  "id: Must match": (file) => (file.id = "other"),
};

for (const [fault, edit] of Object.entries(FAULTS)) {
  test(`a faulty file is refused with its name and field: ${fault}`, () => {
    assert.throws(
      () => load(edited(edit)),
      ({ message }) => message.includes(`scythe.json: ${fault}`)
    );
  });
}

test("a file that is cut off or in another encoding is refused by name", () => {
  assert.throws(() => load(text.slice(0, 500)), /scythe\.json: \(file\): Not UTF-8 JSON/);
  assert.throws(
    () => load(Buffer.from(`\ufeff${text}`, "utf16le")),
    /scythe\.json: \(file\): Not UTF-8 JSON/
  );
});

test("the server does not start on a faulty file", () => {
  writeFileSync(join(folder, "scythe.json"), "{}");
  const { status, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", join(import.meta.dirname, "../main.ts")],
    {
      env: { ...process.env, CATALOGUE_DIR: folder, PORT: "0" },
    }
  );
  assert.equal(status, 1);
  assert.match(String(stderr), /scythe\.json: id: /);
});

test("a pin changes with what is drawn, and not with names or order", () => {
  const pin = pinOf(load(text));
  const renamed = edited(({ components }) => (components.reverse()[0].name = "Plan B"));
  assert.deepEqual(pinOf(load(renamed)), pin);
  assert.notEqual(pinOf(load(edited(({ components }) => components.splice(-8, 1)))).data, pin.data);
});

test("changed artwork gets a new address, so that phones fetch it again", () => {
  const recolored = load(edited(({ components }) => (components[0].emblem.color = "#123456")));
  assert.notEqual(recolored.components[0].imageUrl, load(text).components[0].imageUrl);
});

test("a coded ruleset's attributes and options are held to its schema", () => {
  const source = readFileSync(join(BUILT_IN_CATALOGUE, "age-of-innovation.json"), "utf8");
  for (const [right, wrong, fault] of [
    ['"latestRound"', '"lastRound"', /components\.\d+\.attrs\.lastRound: Unknown attribute/],
    ['"discipline": "law"', '"discipline": "Law"', /components\.\d+\.attrs\.discipline: Invalid/],
    ['"id": "standard"', '"id": "sets"', /options\.0\.values: The ruleset reads/],
  ]) {
    assert.throws(
      () => loadFiles({ "age-of-innovation.json": source.replace(right, wrong) }),
      fault
    );
  }
});

test("a data file with a slip in its name is refused, not skipped", () => {
  for (const name of ["tide-pools.JSON", "tide-pools.json.txt"]) {
    assert.throws(
      () => loadFiles({ "scythe.json": text, [name]: text }),
      ({ message }) => message.startsWith(`${name}: (file): Its name must end in .json`)
    );
  }
});

test("a catalogue past the size that the app accepts is refused", () => {
  const notes = Array(5500).fill({ text: "a".repeat(500), textKo: "가".repeat(500) });
  assert.throws(() => load(edited((file) => (file.notes = notes))), /the app accepts 10485760/);
});

test("each game is served in the edition that release 2.0.0 deals, and is as pinned", () => {
  for (const { game } of loadCatalogue(BUILT_IN_CATALOGUE)) {
    assert.match(game.ruleset, /@2$/);
    assert.deepEqual(pinOf(game), readPins()[game.id], "Raise dataVersion, then run `npm run pin`");
  }
});

test("only a game that uses distinctBy asks for the newer edition", () => {
  const withBoards = edited(({ recipe, components, terms }) => {
    recipe.steps[0].distinctBy = "board";
    terms.board = { name: "boards" };
    for (const { attrs } of components.slice(0, 2)) attrs.board = 1;
  });
  assert.deepEqual([load(text).ruleset, load(withBoards).ruleset], ["recipe@2", "recipe@3"]);
});
