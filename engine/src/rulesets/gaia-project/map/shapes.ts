import type { Hex } from "./hex";

export interface MapShape {
  sectorIds: readonly string[];
  /** By position: row by row from the top, left to right. */
  centers: readonly Hex[];
  /** The positions that only `CENTRAL_SECTOR_IDS` may fill. */
  centralPositions: readonly number[];
  holes: readonly Hex[];
  /** Every choice of holes that keeps the ships far enough apart. */
  shipHoleSets: readonly (readonly number[])[];
  /** Clockwise around the board. A slot's hexes run clockwise from the one between two sectors. */
  deepSpaceSlots: readonly (readonly Hex[])[];
}

function sectors(faces: string): string[] {
  return faces.split(" ").map((face) => `sector-${face}`);
}

export const CENTRAL_SECTOR_IDS: readonly string[] = sectors("01 02 03 04");

const GAPLESS = { centralPositions: [], holes: [], shipHoleSets: [], deepSpaceSlots: [] };

// prettier-ignore
const SEVEN_SECTORS: MapShape = {
  ...GAPLESS,
  sectorIds: sectors("01 02 03 04 05-outlined 06-outlined 07-outlined"),
  centers: [
    [-2, -3], [3, -5],
    [-5, 2], [0, 0], [5, -2],
    [-3, 5], [2, 3],
  ],
};

// prettier-ignore
const TEN_SECTORS: MapShape = {
  ...GAPLESS,
  sectorIds: sectors("01 02 03 04 05 06 07 08 09 10"),
  centers: [
    [-7, -1], [-2, -3], [3, -5],
    [-10, 4], [-5, 2], [0, 0], [5, -2],
    [-8, 7], [-3, 5], [2, 3],
  ],
};

// prettier-ignore
const SMALL_FLEET: MapShape = {
  sectorIds: sectors("01 02 03 04 05-outlined 06-outlined 07-outlined"),
  centers: [
    [-4, -1], [1, -5],
    [-5, 4], [0, 0], [5, -4],
    [-1, 5], [4, 1],
  ],
  centralPositions: [3],
  holes: [
    [-1, -2], [2, -3], [3, -1], [1, 2], [-2, 3], [-3, 1],
  ],
  shipHoleSets: [
    [0, 2, 4], [1, 3, 5],
  ],
  deepSpaceSlots: [
    [[4, -6], [4, -7], [5, -7]], [[6, -2], [7, -3], [7, -2]], [[2, 4], [3, 4], [2, 5]],
    [[-4, 6], [-4, 7], [-5, 7]], [[-6, 2], [-7, 3], [-7, 2]], [[-2, -4], [-3, -4], [-2, -5]],
  ],
};

// prettier-ignore
const MEDIUM_FLEET: MapShape = {
  sectorIds: sectors("01 02 03 04 05-outlined 06-outlined 07-outlined 09 10"),
  centers: [
    [-4, -1], [1, -5], [6, -9],
    [-5, 4], [0, 0], [5, -4],
    [-1, 5], [4, 1], [9, -3],
  ],
  centralPositions: [4],
  holes: [
    [-1, -2], [2, -3], [3, -1], [1, 2], [-2, 3], [-3, 1], [4, -6], [6, -2],
  ],
  shipHoleSets: [
    [0, 2, 4, 6], [0, 3, 6, 7], [0, 4, 6, 7], [1, 3, 5, 7], [3, 5, 6, 7],
  ],
  deepSpaceSlots: [
    [[3, -8], [2, -8], [3, -9]], [[7, -7], [8, -8], [8, -7]], [[8, -5], [8, -6], [9, -6]],
    [[7, 0], [8, 0], [7, 1]], [[2, 4], [3, 4], [2, 5]], [[-4, 6], [-4, 7], [-5, 7]],
    [[-6, 2], [-7, 3], [-7, 2]], [[-2, -4], [-3, -4], [-2, -5]],
  ],
};

// prettier-ignore
const LARGE_FLEET: MapShape = {
  sectorIds: sectors("01 02 03 04 05 06 07 08 09 10"),
  centers: [
    [-4, -1], [1, -5], [6, -9],
    [-5, 4], [0, 0], [5, -4], [10, -8],
    [-1, 5], [4, 1], [9, -3],
  ],
  centralPositions: [4, 5],
  holes: [
    [-1, -2], [2, -3], [3, -1], [1, 2], [-2, 3], [-3, 1], [4, -6], [6, -2],
    [7, -7], [8, -5],
  ],
  shipHoleSets: [
    [0, 2, 4, 6], [0, 2, 4, 8], [0, 2, 4, 9], [0, 2, 6, 9], [0, 3, 6, 7], [0, 3, 6, 9],
    [0, 3, 7, 8], [0, 4, 6, 7], [0, 4, 6, 9], [0, 4, 7, 8], [1, 3, 5, 7], [1, 3, 5, 8],
    [1, 3, 5, 9], [1, 3, 7, 8], [1, 4, 7, 8], [1, 5, 7, 8], [2, 4, 6, 9], [2, 5, 6, 9],
    [3, 5, 6, 7], [3, 5, 6, 9], [3, 5, 7, 8],
  ],
  deepSpaceSlots: [
    [[3, -8], [2, -8], [3, -9]], [[9, -10], [9, -11], [10, -11]], [[11, -6], [12, -7], [12, -6]],
    [[7, 0], [8, 0], [7, 1]], [[2, 4], [3, 4], [2, 5]], [[-4, 6], [-4, 7], [-5, 7]],
    [[-6, 2], [-7, 3], [-7, 2]], [[-2, -4], [-3, -4], [-2, -5]],
  ],
};

const LOW_CENTER: MapShape = { ...TEN_SECTORS, centralPositions: [1, 4, 5, 8] };

export function shapeFor(
  playerCount: number,
  hasLostFleet: boolean,
  hasLowCenter = false
): MapShape {
  if (playerCount <= 2) return hasLostFleet ? SMALL_FLEET : SEVEN_SECTORS;
  if (!hasLostFleet) return hasLowCenter ? LOW_CENTER : TEN_SECTORS;
  return playerCount === 3 ? MEDIUM_FLEET : LARGE_FLEET;
}
