// What the app's own views of a ruleset need.
export type { Clash } from "./gaia-project/map/board";
export * from "./gaia-project/map/describeMap";
export type { Hex } from "./gaia-project/map/hex";
export {
  findClashes,
  isTurnedByHand,
  resetRotations,
  rotateSector,
} from "./gaia-project/map/rotations";
export type { PlanetType } from "./gaia-project/map/tiles";
