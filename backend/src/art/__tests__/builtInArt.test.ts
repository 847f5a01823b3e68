import assert from "node:assert/strict";
import { test } from "node:test";
import { loadCatalogue } from "../../catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE } from "../../paths";
import { drawCover } from "../cover";
import { drawEmblem } from "../emblem";

const entries = loadCatalogue(BUILT_IN_CATALOGUE);

const PLAIN_TYPES = {
  "gaia-project": ["faction", "homeColor", "spaceship"],
  "age-of-innovation": ["map", "faction", "terrain", "automaFaction"],
};

for (const [gameId, plainTypes] of Object.entries(PLAIN_TYPES)) {
  const { game, emblems } = entries.find((entry) => entry.game.id === gameId);
  const tiles = game.components.filter(({ type }) => !plainTypes.includes(type));

  test(`${gameId}: every tile has symbols, on a silhouette that no other type has`, () => {
    const typesByOutline = new Map();
    for (const { id, type } of tiles) {
      const { silhouette, face } = emblems.get(id);
      assert.ok(face?.flat(2).length > 0, id);
      const outline = drawEmblem({ silhouette });
      assert.equal(typesByOutline.get(outline) ?? type, type, id);
      typesByOutline.set(outline, type);
    }
  });

  test(`${gameId}: no two tiles have the same picture`, () => {
    const idsByPicture = Map.groupBy(
      tiles.map(({ id }) => id),
      (id) => drawEmblem(emblems.get(id))
    );
    assert.deepEqual(
      [...idsByPicture.values()].filter((ids) => ids.length > 1),
      []
    );
  });
}

test("Gaia Project's standard and advanced techs differ in shape", () => {
  const { emblems } = entries.find(({ game }) => game.id === "gaia-project");
  const pathsOf = (id) => emblems.get(id).silhouette.layers.map(({ path }) => path);
  const standard = pathsOf("tech-vp");
  assert.ok(pathsOf("adv-now-mines").every((path) => !standard.includes(path)));
});

test("pictures use only the SVG that phones decode", () => {
  const elements = ["svg", "g", "path", "rect", "circle", "defs", "linearGradient", "stop"];
  for (const { cover, emblems } of entries) {
    for (const picture of [drawCover(cover), ...emblems.values().map(drawEmblem)]) {
      for (const [, name] of picture.matchAll(/<(\w+)/g)) assert.ok(elements.includes(name), name);
      assert.doesNotMatch(picture, /style=|class=|<stop (?!offset)/);
    }
  }
});

test("a cover is under 5 kB, since a first visit downloads them all", () => {
  for (const { game, cover } of entries) assert.ok(drawCover(cover).length < 5000, game.id);
});
