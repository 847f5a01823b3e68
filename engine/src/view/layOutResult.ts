import { situationOf } from "../settings/situation";
import { itemAt, range, unique } from "../lists";
import { holds, type Situation } from "../model/condition";
import type { Game } from "../model/game";
import type { Setup } from "../model/setup";
import type { View } from "../model/view";
import { rowsOf } from "./blocks";
import { notesFor } from "./notes";
import type { Part, ResultLayout, SeatEntry } from "./rows";
import { Tray } from "./tray";

type BarePart = Omit<Part, "notes">;

/** Arranges a setup by its game's views. What no view takes goes to its seat, or into a list. */
export function layOutResult(game: Game, setup: Setup): ResultLayout {
  const situation = situationOf(game, setup.settings);
  const seatOrder = setup.turnOrder ?? range(setup.seats.length, 1);
  const tray = new Tray(game, setup, seatOrder);
  const keys = tray.keys();

  const viewed = game.views.flatMap((view) => partOf(view, tray, situation) ?? []);
  const rest = keys.map((key) => ({ key, title: tray.titleOf(key), pieces: tray.take(key) }));
  const listed = rest.flatMap(({ key, title, pieces: all }): BarePart[] => {
    const pieces = all.filter(({ seat }) => !seat);
    const rows = [{ kind: "list" as const, pieces, isOneColumn: false }];
    const id = viewed.some((part) => part.id === key) ? `${key}-rest` : key;
    return pieces.length > 0 ? [{ id, title, keys: [key], rows }] : [];
  });
  const rankOf = (part: BarePart): number => keys.indexOf(itemAt(part.keys, 0));
  const parts = [...viewed, ...listed].sort((a, b) => rankOf(a) - rankOf(b));

  const labels = game.turnLabels.find(({ when }) => holds(when, situation))?.labels;
  const seats = seatOrder.map((seat, index): SeatEntry => ({
    seat,
    turn: setup.turnOrder ? index + 1 : seat === setup.startingSeat ? 1 : undefined,
    label: setup.turnOrder && labels?.[index],
    hands: rest
      .map((hand) => ({ ...hand, pieces: hand.pieces.filter((piece) => piece.seat === seat) }))
      .filter(({ pieces }) => pieces.length > 0),
  }));

  const notes = notesFor(game, setup);
  const homeOf = (section = ""): BarePart | undefined =>
    parts.find((part) => part.keys.includes(section));
  return {
    seats: seats.some(({ turn, hands }) => turn || hands.length > 0) ? seats : [],
    notes: notes.filter(({ section }) => !homeOf(section)),
    parts: parts.map((part) => ({
      ...part,
      notes: notes.filter(({ section }) => homeOf(section) === part),
    })),
  };
}

function partOf(view: View, tray: Tray, situation: Situation): BarePart | undefined {
  const shown = view.blocks
    .filter(({ when }) => holds(when, situation))
    .map((block) => {
      const keys = block.take.map(({ key }) => key).filter((key) => tray.has(key));
      return { keys, rows: rowsOf(block, tray) };
    });
  const keys = unique(shown.flatMap((block) => block.keys));
  const [first] = keys;
  if (first === undefined) return undefined;
  const title = view.name ? view : tray.titleOf(first);
  return { id: first, title, keys, rows: shown.flatMap(({ rows }) => rows) };
}
