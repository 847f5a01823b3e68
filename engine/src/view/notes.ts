import { situationOf } from "../settings/situation";
import { holds } from "../model/condition";
import type { Game, Note } from "../model/game";
import { handsOf, type Setup } from "../model/setup";
import { rulesetOf } from "../rulesets";

/** `{first}` and `{last}` are seat numbers. A ruleset may offer more. */
export const SEAT_FIGURES = ["first", "last"];
export const FIGURE = /\{(\w+)\}/g;

/** The game's lines for the table that apply to this setup, with their figures filled in. */
export function notesFor(game: Game, setup: Setup): Note[] {
  const hands = handsOf(setup);
  const situation = situationOf(game, setup.settings);
  const isInOneSeat = (ids: string[]): boolean =>
    setup.seats.some(({ componentIds }) => ids.every((id) => componentIds.includes(id)));

  const applies = ({ section, when = {} }: Note): boolean => {
    const { drawnAny, drawnAll = [], drawnIn, inOneSeat } = when;
    const isDrawn = (id: string): boolean =>
      hands.some(
        ({ key, componentIds }) => (drawnIn?.includes(key) ?? true) && componentIds.includes(id)
      );
    return (
      (!section || hands.some(({ key }) => key === section)) &&
      holds(when, situation) &&
      (drawnAny?.some(isDrawn) ?? true) &&
      drawnAll.every(isDrawn) &&
      (!inOneSeat || isInOneSeat(inOneSeat))
    );
  };

  const figures = figuresOf(game, setup);
  const filled = (text: string): string =>
    text.replace(FIGURE, (whole, name: string) => String(figures.get(name) ?? whole));
  return game.notes
    .filter(applies)
    .map((note) => ({ ...note, text: filled(note.text), textKo: filled(note.textKo) }));
}

function figuresOf(game: Game, setup: Setup): Map<string, number | undefined> {
  const { playerCount } = setup.settings;
  // A result of format 1 may name only who starts, or take the seats in their order.
  const first = setup.turnOrder?.[0] ?? setup.startingSeat ?? 1;
  const last = setup.turnOrder?.[playerCount - 1] ?? (first - 1 || playerCount);
  const own = rulesetOf(game)?.figures?.of(game, setup);
  return new Map(Object.entries({ first, last, ...own }));
}
