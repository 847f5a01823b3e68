import { hashText } from "../draw/random";

export const MAX_TOKEN_LENGTH = 8192;
const FORMAT = 1;

/** What a token says. The format is described in docs/formats.md. */
export interface Share {
  gameId: string;
  dataVersion: number;
  playerCount: number;
  seed: number;
  /** Whether `expansionIds` names the boxes that are on or those that are off. */
  listed: "on" | "off";
  expansionIds: string[];
  excludedComponentIds: string[];
  /** By position. Empty when no sector was turned by hand. */
  rotations: number[];
  resultCheck: string;
}

export type TokenFault = "malformed" | "tooLong" | "updateApp";

export function checkValueOf(text: string): string {
  return hashText(text).toString(36).padStart(7, "0");
}

export function writeToken(share: Share): string {
  const body = [
    FORMAT,
    share.gameId,
    share.dataVersion,
    `${share.playerCount}${share.listed === "on" ? "o" : "a"}`,
    share.seed.toString(36),
    ...share.expansionIds.map((id) => `b${id}`),
    ...share.excludedComponentIds.map((id) => `x${id}`),
    ...(share.rotations.length > 0 ? [`r${share.rotations.join("")}`] : []),
    share.resultCheck,
  ].join("_");
  return `${body}_${checkValueOf(body)}`;
}

const BODY =
  /^1_([a-z0-9-]+)_(\d+)_(\d+)([ao])_([a-z0-9]+)((?:_[bx][a-z0-9-]+)*?)(?:_r([0-5]+))?_([a-z0-9]{7})$/;

export function readToken(text: string): Share | TokenFault {
  if (text.length > MAX_TOKEN_LENGTH) return "tooLong";
  const token = leadingToken(text.trim());
  const body = token.slice(0, token.lastIndexOf("_"));
  if (token !== `${body}_${checkValueOf(body)}`) return "malformed";
  if (parseInt(body, 10) > FORMAT) return "updateApp";

  const match = BODY.exec(body);
  if (!match) return "malformed";
  const [, gameId = "", version, players, mode, seed = "", lists = "", turns = "", check = ""] =
    match;
  const tagged = (tag: string): string[] =>
    lists.split("_").flatMap((field) => (field.startsWith(tag) ? [field.slice(1)] : []));
  return {
    gameId,
    dataVersion: Number(version),
    playerCount: Number(players),
    seed: parseInt(seed, 36),
    listed: mode === "o" ? "on" : "off",
    expansionIds: tagged("b"),
    excludedComponentIds: tagged("x"),
    rotations: turns.split("").map(Number),
    resultCheck: check,
  };
}

/** Drops whatever a chat app or a sentence has put after a token. */
function leadingToken(text: string): string {
  return /^[\w-]*[a-z0-9]/i.exec(text)?.[0].toLowerCase() ?? "";
}

export function isIntactToken(token: string): boolean {
  return typeof readToken(token) !== "string";
}

/** The token of a share link anywhere in `text`, preferring one that is undamaged. */
export function findToken(text: string): string | undefined {
  const tokens = text
    .split(/(?:^|\/)s\//i)
    .slice(1)
    .map(leadingToken);
  return [...tokens, leadingToken(text.trim())].find(isIntactToken) ?? tokens[0];
}
