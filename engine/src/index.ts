export type { Change, Target } from "./model/edit";
export type { Component, Expansion, Game, Listing, Note, Option } from "./model/game";
export { isSeed, type Label, MAX_SEED, timestampSchema } from "./model/primitives";
export type { Problem } from "./model/problem";
export {
  ALL_HANDS,
  handsOf,
  MAP_KEY,
  type Setup,
  type SetupSettings,
  TURN_ORDER,
} from "./model/setup";
export { hashText } from "./random";

export { canDraw, setupSchema } from "./rulesets";
export * from "./rulesets/exports";
export { readGame, readListing } from "./catalogue/readGame";
export * from "./settings";

export { checkSettings, drawSetup } from "./draw/drawSetup";
export { explainShortages, type Shortage } from "./draw/explainShortages";
export type { Draw } from "./draw/finish";

export { canExclude, checkRedraw } from "./edit/actions";
export { adapt } from "./edit/adapt";
export { changesBetween } from "./edit/changes";
export { choosableIds, choose } from "./edit/choose";
export { type Conflict, conflictOf } from "./edit/conflict";
export { isFromOtherData, isRepeatedBySeed, MAX_EDITS } from "./edit/edits";
export { redraw } from "./edit/redraw";

export { foldGrid } from "./view/foldGrid";
export { layOutResult } from "./view/layOutResult";
export { type FillSeats, notesFor } from "./view/notes";
export { componentsById, pileTitleOf } from "./view/piles";
export * from "./view/shown";
export { walkOf, type WalkStep } from "./view/walk";

export { encodeShare } from "./share/encodeShare";
export { findToken, isIntactToken } from "./share/findToken";
export { encodeNames, findNames } from "./share/names";
export { gameIdIn, type OpenedShare, openShare } from "./share/openShare";
export { MAX_TOKEN_LENGTH } from "./share/token";

/** The largest reply to `GET /catalogue` that the app takes. */
export const MAX_CATALOGUE_BYTES = 10 * 1024 * 1024;
