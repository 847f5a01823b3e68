import { Random } from "../../../random";
import type { Placement } from "../../../model/setup";
import { type Board, clashesOn, ROTATIONS } from "./board";
import { CENTRAL_SECTOR_IDS, type MapShape } from "./shapes";

const MAX_SUB_SEEDS = 500;

/** Deals whole maps until one has no clash, which makes every legal map equally likely. */
export function drawSectors(board: Board, seed: number): Placement[] | null {
  for (let subSeed = 0; subSeed < MAX_SUB_SEEDS; subSeed++) {
    const mapLayout = shuffleSectors(board.shape, new Random(seed, `sectors ${subSeed}`));
    if (clashesOn(board, mapLayout).length === 0) return mapLayout;
  }
  return null;
}

function shuffleSectors(shape: MapShape, random: Random): Placement[] {
  const { sectorIds, centers, centralPositions } = shape;
  const centralBag = CENTRAL_SECTOR_IDS.slice();
  const central = centralPositions.map(() => random.takeFrom(centralBag));
  const bag = sectorIds.filter((id) => !central.includes(id));
  return centers.map((_, position) => ({
    sectorId: random.takeFrom(centralPositions.includes(position) ? central : bag),
    position,
    rotation: random.below(ROTATIONS),
  }));
}
