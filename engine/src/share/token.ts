import type { Target } from "../model/edit";
import { hashText } from "../random";
import { packNumbers, unpackNumbers } from "./packing";

export const MAX_TOKEN_LENGTH = 8192;
const NEWEST_FORMAT = 3;

const SHORT_NAME_LENGTH = 5;

type SharedTarget = Omit<Target, "key"> & { keyNumber: number };

export type SharedEdit =
  | (SharedTarget & { kind: "redraw"; excludedNames: string[] })
  | (SharedTarget & { kind: "choose"; idNumber: number })
  | { kind: "adapt"; playerCountBefore: number; switched: number[] };

/** What a token says, with ids as `nameInLink` gives them. See docs/formats.md. */
export interface Share {
  format: number;
  gameId: string;
  dataVersion: number;
  playerCount: number;
  seed: number;
  /** Whether `expansionNames` are the expansions that are on or those that are off. */
  listed: "on" | "off";
  expansionNames: string[];
  excludedNames: string[];
  playedNames: string[];
  options: [option: string, value: string][];
  edits: SharedEdit[];
  handEdits: string;
  resultCheck: string;
}

export type TokenFault = "malformed" | "tooLong" | "updateApp";

export function checkValueOf(text: string): string {
  return hashText(text).toString(36).padStart(7, "0");
}

/** Format 3 shortens an id to part of its hash, which outlasts a change of game data as ids do. */
export function nameInLink(id: string, format: number): string {
  return format < 3 ? id : checkValueOf(id).slice(-SHORT_NAME_LENGTH);
}

export function writeToken(share: Share): string {
  const list = (tag: string, names: string[]): string[] =>
    (share.format < 3 || names.length === 0 ? names : [names.join("")]).map((name) => tag + name);
  const editFields = (edit: SharedEdit): string[] => {
    if (edit.kind === "adapt") {
      return [`a${edit.playerCountBefore.toString(36)}${packNumbers(edit.switched)}`];
    }
    return edit.kind === "choose"
      ? [`c${targetText(edit)}n${edit.idNumber}`]
      : [`d${targetText(edit)}`, ...list("y", edit.excludedNames)];
  };
  const body = [
    share.format,
    share.gameId,
    share.dataVersion,
    `${share.playerCount}${share.listed === "on" ? "o" : "a"}`,
    share.seed.toString(36),
    ...list("b", share.expansionNames),
    ...list("x", share.excludedNames),
    ...list("m", share.playedNames),
    ...share.options.map(([option, value]) => `p${option.toLowerCase()}--${value}`),
    ...share.edits.flatMap(editFields),
    ...(share.handEdits ? [`r${share.handEdits}`] : []),
    share.resultCheck,
  ].join("_");
  return `${body}_${checkValueOf(body)}`;
}

function targetText({ keyNumber, seat, index, count }: SharedTarget): string {
  const part = (tag: string, number?: number): string => (number === undefined ? "" : tag + number);
  return keyNumber + part("s", seat) + part("i", index) + part("l", count);
}

const BODY = /^([123])_([a-z0-9-]+)_(\d+)_(\d+)([ao])_([a-z0-9]+)((?:_[a-z0-9-]+)*)_([a-z0-9]{7})$/;
const TARGET = /^(\d+)(?:s(\d+))?(?:i(\d+)(?:l(\d+))?)?(?:n(\d+))?$/;
const SHORT_NAME = new RegExp(`.{1,${SHORT_NAME_LENGTH}}`, "g");

/** Reads a token that `tidyToken` has tidied. */
export function readToken(token: string): Share | TokenFault {
  if (token.length > MAX_TOKEN_LENGTH) return "tooLong";
  const body = token.slice(0, token.lastIndexOf("_"));
  if (token !== `${body}_${checkValueOf(body)}`) return "malformed";
  if (parseInt(body, 10) > NEWEST_FORMAT) return "updateApp";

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
    expansionNames: [],
    excludedNames: [],
    playedNames: [],
    options: [],
    edits: [],
    handEdits: "",
    resultCheck: check,
  };
  const isUnderstood = (field: string): boolean =>
    readField(share, field.charAt(0), field.slice(1));
  return fields.split("_").slice(1).every(isUnderstood) ? share : "malformed";
}

/** Adds a tagged field to `share`. False for one that no format has. */
function readField(share: Share, tag: string, text: string): boolean {
  const names = share.format < 3 ? [text] : (text.match(SHORT_NAME) ?? []);
  const cut = text.lastIndexOf("--");
  const lastEdit = share.edits[share.edits.length - 1];
  const edit = readEdit(tag, text);
  if (edit) share.edits.push(edit);
  else if (tag === "b") share.expansionNames.push(...names);
  else if (tag === "x") share.excludedNames.push(...names);
  else if (tag === "m") share.playedNames.push(...names);
  else if (tag === "p") share.options.push([text.slice(0, cut), text.slice(cut + 2)]);
  else if (tag === "y" && lastEdit?.kind === "redraw") lastEdit.excludedNames.push(...names);
  else if (tag === "r" && /^\d+$/.test(text)) share.handEdits = text;
  else return false;
  return true;
}

function readEdit(tag: string, text: string): SharedEdit | undefined {
  if (tag === "a") {
    const switched = unpackNumbers(text.slice(1));
    return { kind: "adapt", playerCountBefore: parseInt(text.charAt(0), 36), switched };
  }
  const [, keyNumber, seat, index, count, idNumber] = (TARGET.exec(text) ?? []).map(
    (digits?: string) => (digits === undefined ? undefined : Number(digits))
  );
  if (keyNumber === undefined) return undefined;
  const target = { keyNumber, seat, index, count };
  if (idNumber !== undefined)
    return tag === "c" ? { kind: "choose", ...target, idNumber } : undefined;
  return tag === "d" ? { kind: "redraw", ...target, excludedNames: [] } : undefined;
}
