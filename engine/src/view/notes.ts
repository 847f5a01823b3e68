import { holds } from "../model/condition";
import type { Game, Note } from "../model/game";
import { type Hand, handsOf, type Setup } from "../model/setup";
import { rulesetOf } from "../rulesets";
import { planInputOf } from "../settings/plan";
import type { ShownNote } from "./shown";

/** A note names the seats that play first and last as `{first}` and `{last}`. */
export const SEAT_FIGURES = ["first", "last"] as const;
export const FIGURE = /\{(\w+)\}/g;

export type SeatFigures = Record<(typeof SEAT_FIGURES)[number], number>;

/** Puts the seats into a note's text. */
export type FillSeats = (text: string, seats: SeatFigures) => string;

function fillFigures(text: string, figures: Record<string, number> = {}): string {
  const byName = new Map(Object.entries(figures));
  return text.replace(FIGURE, (whole, name: string) => String(byName.get(name) ?? whole));
}

/** The game's lines for the table that apply to this setup, with their figures filled in. */
export function notesFor(
  game: Game,
  setup: Setup,
  fillSeats: FillSeats = fillFigures
): ShownNote[] {
  const ruleset = rulesetOf(game);
  const input = planInputOf(game, setup.settings);
  const dealt = handsOf(setup);
  const hands = [...dealt, ...(ruleset?.freeChoices?.(input, setup) ?? [])];

  /** The hands that make a note apply. Undefined if it does not. */
  const subjectsOf = ({ section, when = {} }: Note): Hand[] | undefined => {
    if (!holds(when, input)) return undefined;
    if (section && !dealt.some(({ key }) => key === section)) return undefined;
    const { drawnAny, drawnAll = [], drawnIn, inOneSeat } = when;
    const holding = (ids: string[]): Hand[] =>
      hands.filter(
        ({ key, componentIds }) =>
          (drawnIn?.includes(key) ?? true) && ids.some((id) => componentIds.includes(id))
      );
    const seatsWithAll = (ids: string[]): Hand[] =>
      setup.seats
        .filter(({ componentIds }) => ids.every((id) => componentIds.includes(id)))
        .flatMap(({ seat }) => dealt.filter((hand) => hand.seat === seat).slice(0, 1));
    const found = [
      ...(drawnAny ? [holding(drawnAny)] : []),
      ...drawnAll.map((id) => holding([id])),
      ...(inOneSeat ? [seatsWithAll(inOneSeat)] : []),
    ];
    return found.every(({ length }) => length > 0) ? found.flat() : undefined;
  };

  const [figures, seats] = [ruleset?.figures?.of(game, setup), seatFiguresOf(setup)];
  // Seats go in last, since a player's name may look like a figure.
  const filled = (text: string): string => fillSeats(fillFigures(text, figures), seats);
  return game.notes.flatMap((note) => {
    const subjects = subjectsOf(note)?.map(({ key, seat }) => ({ key, seat }));
    return subjects
      ? { ...note, text: filled(note.text), textKo: filled(note.textKo), subjects }
      : [];
  });
}

function seatFiguresOf({ settings: { playerCount }, turnOrder, startingSeat }: Setup): SeatFigures {
  // A result of format 1 may name only who starts, or take the seats in their order.
  const first = turnOrder?.[0] ?? startingSeat ?? 1;
  return { first, last: turnOrder?.[playerCount - 1] ?? (first - 1 || playerCount) };
}
