import { readFileSync } from "node:fs";
import { join } from "node:path";
import { drawSetup, type Game, hashText, settingsFor } from "@randomizer/engine";
import { drawDigest, editDigest } from "./digests";

export const PINS_FILE: string = join(import.meta.dirname, "pins.json");

/** What must not change while a game's `dataVersion` stays the same. */
export interface Pin {
  dataVersion: number;
  data: number;
  draws: number;
  edits: number;
  /** Seed 1 with default settings, so that a change can be read and not only detected. */
  example: string;
}

export function readPins(): Record<string, Pin> {
  return JSON.parse(readFileSync(PINS_FILE, "utf8"));
}

export function pinOf(game: Game): Pin {
  const draw = drawSetup(game, settingsFor(game), 1);
  const dealt = draw.ok ? [...draw.setup.seats, ...draw.setup.sections] : [];
  return {
    dataVersion: game.dataVersion,
    data: dataDigest(game),
    draws: drawDigest(game, 200),
    edits: editDigest(game, 40),
    example: dealt.flatMap(({ componentIds }) => componentIds).join(" "),
  };
}

/** Leaves out names, notes, artwork and the order of lists, none of which can change a draw. */
function dataDigest({
  ruleset,
  minPlayers,
  maxPlayers,
  recipe,
  options,
  expansions,
  components,
}: Game): number {
  const facts = [
    [ruleset, minPlayers, maxPlayers, recipe],
    ...options.map(({ id, when, values }) => [id, when, values.map((value) => value.id)]),
    ...expansions.map(({ id, neededFromPlayers, requiresExpansionId }) => [
      id,
      neededFromPlayers,
      requiresExpansionId,
    ]),
    ...components.map(({ id, type, expansionId, attrs }) => [
      id,
      type,
      expansionId,
      Object.entries(attrs).sort(),
    ]),
  ];
  return hashText(
    facts
      .map((fact) => JSON.stringify(fact))
      .sort()
      .join()
  );
}
