import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { pinOf } from "../../scripts/pins";
import { loadCatalogue } from "../catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE } from "../paths";

const text = readFileSync(join(BUILT_IN_CATALOGUE, "scythe.json"), "utf8");
const folder = mkdtempSync(join(tmpdir(), "catalogue-"));
after(() => rmSync(folder, { recursive: true }));

function load(content) {
  writeFileSync(join(folder, "scythe.json"), content);
  return loadCatalogue(folder)[0].game;
}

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
  'recipe.steps.2.type: No "nope" component': ({ recipe }) => (recipe.steps[2].type = "nope"),
  "recipe.steps.3.when: Unknown expansion": ({ recipe }) =>
    (recipe.steps[3].when.withAll = ["nope"]),
  "recipe.steps.0.banned: A pair belongs on its last step": ({ recipe }) =>
    (recipe.steps[0].banned = recipe.steps[1].banned),
  'recipe.steps.0: "headings" has no entry': ({ recipe }) => (recipe.steps[0].key = "nope"),
  "notes.0.section: Unknown heading": ({ notes }) => (notes[0].section = "nope"),
  "components: Cannot draw for 8": (file) => (file.maxPlayers = 8),
  "ruleset: Unknown": (file) => (file.ruleset = "nope"),
  "recipe: The recipe ruleset needs": (file) => delete file.recipe,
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
  assert.notEqual(pinOf(load(edited(({ components }) => components.pop()))).data, pin.data);
});

test("changed artwork gets a new address, so that phones fetch it again", () => {
  const recolored = load(edited(({ components }) => (components[0].emblem.color = "#123456")));
  assert.notEqual(recolored.components[0].imageUrl, load(text).components[0].imageUrl);
});
