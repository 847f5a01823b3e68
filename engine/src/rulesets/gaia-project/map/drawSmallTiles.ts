import { Random } from "../../../random";
import type { DeepSpacePlacement, LostFleet } from "../extrasSchema";
import type { MapShape } from "./shapes";
import { DEEP_SPACE_FACES, type InterspaceSet } from "./tiles";

/** The rulebook's remedy for too few asteroids: this tile's outlined side has two. */
const ASTEROID_TILE_ID = "deep-space-16";

/** These tiles hold no home planet, so they never clash and need no retries. */
export function drawSmallTiles(
  shape: MapShape,
  set: InterspaceSet,
  minAsteroids: number,
  seed: number
): Pick<LostFleet, "interspaces" | "deepSpace"> {
  const interspaces = drawInterspaces(shape, set, new Random(seed, "interspace tiles"));
  const deepSpace = drawDeepSpace(shape, new Random(seed, "deep space"));

  const hexes = deepSpace.flatMap(({ tileId, side }) => DEEP_SPACE_FACES.get(tileId)?.[side] ?? []);
  const asteroids = [...interspaces, ...hexes].filter((content) => content === "asteroid");
  const spare = deepSpace.find(({ tileId }) => tileId === ASTEROID_TILE_ID);
  if (spare && asteroids.length < minAsteroids) spare.side = "outlined";
  return { interspaces, deepSpace };
}

function drawInterspaces(shape: MapShape, set: InterspaceSet, random: Random): string[] {
  const shipHoles = random.takeFrom(shape.shipHoleSets.slice());
  const ships = set.ships.slice();
  const others: string[] = set.others.slice();
  return shape.holes.map((_, hole) => random.takeFrom(shipHoles.includes(hole) ? ships : others));
}

/** A board with fewer slots than there are tiles uses the lowest numbers. */
function drawDeepSpace({ deepSpaceSlots }: MapShape, random: Random): DeepSpacePlacement[] {
  const tileIds = [...DEEP_SPACE_FACES.keys()].slice(0, deepSpaceSlots.length);
  return random.shuffled(tileIds).map((tileId) => ({
    tileId,
    side: random.below(2) === 0 ? "solid" : "outlined",
    rotation: random.below(3),
  }));
}
