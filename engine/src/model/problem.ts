/** Why nothing can be drawn, or an edit cannot be made. Problems are data; the app words them. */
export type Problem =
  | { kind: "notEnough"; type: string; need: number; have: number }
  /** The type has enough components, but too few of them suit the step `key`. */
  | { kind: "notEnoughFor"; type: string; key: string; need: number; have: number }
  /** The components left span too few boards, pairs or the like. */
  | { kind: "notEnoughGroups"; type: string; group: string; need: number; have: number }
  | { kind: "noLegalDeal"; type: string; rule: string }
  /** The search gave up, so a legal deal may or may not exist. */
  | { kind: "tooTangled"; type: string }
  /** A redraw found every other component in play or excluded, or else ruled out by those that stay. */
  | { kind: "noOtherLeft" | "noOtherFits"; type: string }
  | { kind: "playerCount"; min: number; max: number }
  | { kind: "tooManyEdits"; max: number }
  | { kind: "badSeed" | "noMap" | "unknownRuleset" | "wrongGame" }
  | { kind: "badTarget" | "notAllowed" | "notRandom" | "otherData" };
