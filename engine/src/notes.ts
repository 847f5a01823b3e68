import { meetsCondition } from "./draw/settings";
import type { Game, Note } from "./model/game";
import type { Setup } from "./model/setup";

/** The game's lines for the table that apply to this setup. */
export function notesFor(game: Game, { settings, sections, seats }: Setup): Note[] {
  const dealt = [...sections, ...seats.flatMap(({ hands }) => hands)];
  const drawnIds = new Set(dealt.flatMap(({ componentIds }) => componentIds));
  const isDrawn = (id: string): boolean => drawnIds.has(id);
  const isInOneSeat = (ids: string[]): boolean =>
    seats.some(({ componentIds }) => ids.every((id) => componentIds.includes(id)));

  return game.notes.filter(({ section, when = {} }) => {
    const { drawnAny, drawnAll = [], inOneSeat } = when;
    return (
      (!section || dealt.some(({ key }) => key === section)) &&
      meetsCondition(settings, when) &&
      (drawnAny?.some(isDrawn) ?? true) &&
      drawnAll.every(isDrawn) &&
      (!inOneSeat || isInOneSeat(inOneSeat))
    );
  });
}
