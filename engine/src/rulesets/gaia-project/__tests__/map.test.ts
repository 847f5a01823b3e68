import assert from "node:assert/strict";
import { test } from "node:test";
import { describeMap, findClashes, isTurnedByHand, resetRotations, rotateSector } from "../../..";
import { buildBoard } from "../map/board";
import { drawSectors } from "../map/drawSectors";
import { SECTOR_HEXES } from "../map/hex";
import { shapeFor } from "../map/shapes";
import known from "./knownAnswers.json";

const setupOf = (playerCount, mapLayout, lostFleet?) => ({
  settings: { playerCount, enabledExpansionIds: lostFleet ? ["lost-fleet"] : [] },
  mapLayout,
  drawnRotations: mapLayout.map(({ rotation }) => rotation),
  lostFleet,
});
const planetsOf = (tiles) =>
  tiles.flatMap(({ planets }) => planets.map(({ hex, type }) => `${hex},${type}`)).sort();

for (const { playerCount, mapLayout, planets, illegalSingleTurns } of known.firstGames) {
  const firstGame = setupOf(playerCount, mapLayout);

  test(`the ${playerCount}-player first-game map has its known planets and no clash`, () => {
    assert.deepEqual(planetsOf(describeMap(firstGame).sectors), planets.map(String).sort());
    assert.deepEqual(findClashes(firstGame), []);
  });

  test(`exactly the known single turns spoil the ${playerCount}-player first-game map`, () => {
    const found = [];
    for (const { sectorId, position } of mapLayout) {
      let setup = firstGame;
      for (let rotation = 1; rotation < 6; rotation++) {
        setup = rotateSector(setup, position);
        for (const { planetType, hexes } of findClashes(setup)) {
          found.push([sectorId, rotation, planetType, hexes.map(String).sort()].join(" "));
        }
      }
    }
    const expected = illegalSingleTurns.flatMap(({ sectorId, rotation, clashes }) =>
      clashes.map(([type, ...hexes]) =>
        [sectorId, rotation, type, hexes.map(String).sort()].join(" ")
      )
    );
    assert.deepEqual(found.sort(), expected.sort());
  });
}

test("the Lost Fleet example has its known deep space planets and asteroids", () => {
  const { mapLayout, deepSpacePlanets, asteroidCount, ...tiles } = known.lostFleet;
  const setup = setupOf(2, mapLayout, tiles);
  const { deepSpace, interspaces } = describeMap(setup);
  assert.deepEqual(planetsOf(deepSpace), deepSpacePlanets.map(String).sort());
  const asteroids = planetsOf([...deepSpace, ...interspaces]).filter((planet) =>
    /asteroid/.test(planet)
  );
  assert.equal(asteroids.length, asteroidCount);
  assert.deepEqual(interspaces.find(({ shipId }) => shipId === "tf-mars").hex, [2, -3]);
  assert.deepEqual(findClashes(setup), []);
});

test("the tiles of each shape cover its known number of hexes, none twice", () => {
  for (const [playerCount, hasLostFleet, hexCount] of [
    [2, false, 133],
    [4, false, 190],
    [2, true, 157],
    [3, true, 203],
    [4, true, 224],
  ]) {
    const { centers, holes, deepSpaceSlots } = shapeFor(playerCount, hasLostFleet);
    const sectorHexes = centers.flatMap(([q, r]) =>
      SECTOR_HEXES.map(([dq, dr]) => [q + dq, r + dr])
    );
    const hexes = [...sectorHexes, ...holes, ...deepSpaceSlots.flat()].map(String);
    assert.deepEqual([hexes.length, new Set(hexes).size], [hexCount, hexCount]);
  }
});

test("six turns, or a reset, restore the drawn map", () => {
  const drawn = setupOf(2, known.firstGames[0].mapLayout);
  const turned = rotateSector(rotateSector(drawn, 3), 3);
  assert.equal(turned.mapLayout[3].rotation, 2);
  assert.deepEqual([isTurnedByHand(drawn), isTurnedByHand(turned)], [false, true]);
  assert.deepEqual(resetRotations(turned), drawn);
  assert.deepEqual([3, 3, 3, 3].reduce(rotateSector, turned), drawn);
  assert.deepEqual(rotateSector(drawn, 99), drawn);
});

test("impossible geometry gives up instead of hanging", () => {
  const shape = shapeFor(2, false);
  const allTerra = SECTOR_HEXES.map(([q, r]) => [q, r, "terra"]);
  const faces = new Map(shape.sectorIds.map((id) => [id, allTerra]));
  assert.equal(drawSectors(buildBoard(shape, faces), 1), null);
});
