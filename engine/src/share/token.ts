import { hashText } from "../random";

export const MAX_TOKEN_LENGTH = 8192;
export const FORMAT = 2;

export interface SharedRedraw {
  keyNumber: number;
  seat?: number;
  index?: number;
  excludedIds: string[];
}

/** What a token says. The formats are described in docs/formats.md. */
export interface Share {
  format: number;
  gameId: string;
  dataVersion: number;
  playerCount: number;
  seed: number;
  /** Whether `expansionIds` names the expansions that are on or those that are off. */
  listed: "on" | "off";
  expansionIds: string[];
  excludedComponentIds: string[];
  options: [option: string, value: string][];
  redraws: SharedRedraw[];
  handEdits: string;
  resultCheck: string;
}

export type TokenFault = "malformed" | "tooLong" | "updateApp";

export function checkValueOf(text: string): string {
  return hashText(text).toString(36).padStart(7, "0");
}

export function writeToken(share: Share): string {
  const body = [
    share.format,
    share.gameId,
    share.dataVersion,
    `${share.playerCount}${share.listed === "on" ? "o" : "a"}`,
    share.seed.toString(36),
    ...share.expansionIds.map((id) => `b${id}`),
    ...share.excludedComponentIds.map((id) => `x${id}`),
    ...share.options.map(([option, value]) => `p${option.toLowerCase()}--${value}`),
    ...share.redraws.flatMap(({ keyNumber, seat, index, excludedIds }) => [
      `d${keyNumber}${seat === undefined ? "" : `s${seat}`}${index === undefined ? "" : `i${index}`}`,
      ...excludedIds.map((id) => `y${id}`),
    ]),
    ...(share.handEdits ? [`r${share.handEdits}`] : []),
    share.resultCheck,
  ].join("_");
  return `${body}_${checkValueOf(body)}`;
}

const BODY = /^([12])_([a-z0-9-]+)_(\d+)_(\d+)([ao])_([a-z0-9]+)((?:_[a-z0-9-]+)*)_([a-z0-9]{7})$/;
const REDRAW = /^(\d+)(?:s(\d+))?(?:i(\d+))?$/;

/** Reads a token that `tidyToken` has tidied. */
export function readToken(token: string): Share | TokenFault {
  if (token.length > MAX_TOKEN_LENGTH) return "tooLong";
  const body = token.slice(0, token.lastIndexOf("_"));
  if (token !== `${body}_${checkValueOf(body)}`) return "malformed";
  if (parseInt(body, 10) > FORMAT) return "updateApp";

  const match = BODY.exec(body);
  if (!match) return "malformed";
  const [, format, gameId = "", version, players, mode, seed = "", fields = "", check = ""] = match;
  const share: Share = {
    format: Number(format),
    gameId,
    dataVersion: Number(version),
    playerCount: Number(players),
    seed: parseInt(seed, 36),
    listed: mode === "o" ? "on" : "off",
    expansionIds: [],
    excludedComponentIds: [],
    options: [],
    redraws: [],
    handEdits: "",
    resultCheck: check,
  };
  const isUnderstood = (field: string): boolean =>
    readField(share, field.charAt(0), field.slice(1));
  return fields.split("_").slice(1).every(isUnderstood) ? share : "malformed";
}

/** Adds a tagged field to `share`. False for one that this format does not have. */
function readField(share: Share, tag: string, text: string): boolean {
  const cut = text.lastIndexOf("--");
  const [, keyNumber, seat, index] = REDRAW.exec(text) ?? [];
  const lastRedraw = share.redraws[share.redraws.length - 1];
  if (tag === "b") share.expansionIds.push(text);
  else if (tag === "x") share.excludedComponentIds.push(text);
  else if (tag === "p") share.options.push([text.slice(0, cut), text.slice(cut + 2)]);
  else if (tag === "y" && lastRedraw) lastRedraw.excludedIds.push(text);
  else if (tag === "r" && /^\d+$/.test(text)) share.handEdits = text;
  else if (tag === "d" && keyNumber) {
    share.redraws.push({
      keyNumber: Number(keyNumber),
      ...(seat && { seat: Number(seat) }),
      ...(index && { index: Number(index) }),
      excludedIds: [],
    });
  } else return false;
  return true;
}
