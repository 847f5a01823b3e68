export * from "./model/game";
export * from "./model/setup";
export { type Fault, faultsOfIssues } from "./model/faults";
export { isSeed, MAX_SEED, timestampSchema } from "./model/primitives";
export type { Problem } from "./model/problem";
export { readGame } from "./readGame";

export { hashText } from "./draw/random";
export { choicesFor, DEFAULT_CHOICES, playerRange, settingsFor } from "./draw/settings";
export { checkSettings, type Draw, drawSetup, excludableComponents } from "./drawSetup";
export { notesFor } from "./notes";
export { canDraw } from "./rulesets";

export { shipCargoOf } from "./rulesets/gaia-project/lostFleet";
export type { Clash } from "./rulesets/gaia-project/map/board";
export * from "./rulesets/gaia-project/map/describeMap";
export type { Hex } from "./rulesets/gaia-project/map/hex";
export {
  findClashes,
  isTurnedByHand,
  resetRotations,
  rotateSector,
} from "./rulesets/gaia-project/map/rotations";
export type { PlanetType } from "./rulesets/gaia-project/map/tiles";

export { encodeShare, type OpenedShare, openShare } from "./share/share";
export { findToken, isIntactToken, MAX_TOKEN_LENGTH } from "./share/token";
