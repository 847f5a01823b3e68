export type { Component, Expansion, Game, Note, Option } from "./model/game";
export { isSeed, type Label, MAX_SEED, timestampSchema } from "./model/primitives";
export type { Problem } from "./model/problem";
export * from "./model/setup";

export { type Fault, faultsOfIssues } from "./catalogue/audit";
export { readGame } from "./catalogue/readGame";
export { vetGame } from "./catalogue/vetGame";

export { checkSettings, drawSetup } from "./draw/drawSetup";
export * from "./draw/exclusions";
export type { Draw } from "./draw/finish";
export { settingsInEffect } from "./draw/prepare";
export { hashText } from "./random";
export { MAX_REDRAWS, redraw } from "./edit/redraw";
export {
  expansionsInPlay,
  choicesFor,
  DEFAULT_CHOICES,
  type OptionInPlay,
  optionsInPlay,
  playerRange,
  settingsFor,
} from "./settings/situation";

export { canDraw, rulesetNameOf, withEdition } from "./rulesets";
export * from "./rulesets/exports";
export { MAP_KEY } from "./rulesets/extras";

export { foldGrid, type Grid } from "./view/foldGrid";
export { layOutResult } from "./view/layOutResult";
export { notesFor } from "./view/notes";
export type * from "./view/rows";

export { encodeShare } from "./share/encodeShare";
export { findToken, isIntactToken } from "./share/findToken";
export { type OpenedShare, openShare } from "./share/openShare";
export { MAX_TOKEN_LENGTH } from "./share/token";

/** The largest reply to `GET /catalogue` that the app takes. */
export const MAX_CATALOGUE_BYTES = 10 * 1024 * 1024;
