export type RuleName = "automaBoard" | "bannedPair" | "finalTile" | "scoringOrder" | "other";

/** Why nothing can be drawn. Problems are data; the app words them. */
export type Problem =
  | { kind: "notEnough"; type: string; need: number; have: number }
  /** The type has enough pieces, but too few of them suit the step `key`. */
  | { kind: "notEnoughFor"; type: string; key: string; need: number; have: number }
  /** The pieces left span too few boards, pairs or the like. */
  | { kind: "notEnoughGroups"; type: string; group: string; need: number; have: number }
  | { kind: "noLegalDeal"; type: string; rule: RuleName }
  | { kind: "playerCount"; min: number; max: number }
  | { kind: "badSeed" | "noMap" | "unknownRuleset" | "wrongGame" };
