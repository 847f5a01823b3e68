import type { Component, Note } from "../model/game";
import type { Label } from "../model/primitives";
import type { Target } from "../model/setup";

/** One piece of a result, where it is shown. */
export interface ShownPiece {
  id: string;
  /** Undefined for a piece that has left the catalogue. */
  component?: Component;
  /** Absent where no step dealt it. */
  target?: Target;
  /** Where on the table it goes. */
  place?: Label;
  /** In a row of marks: whether it was drawn. */
  isMarked?: boolean;
}

export interface GridLine {
  seat?: number;
  pieces: ShownPiece[];
  /** How many columns each piece is wide. */
  span: number;
}

export type Row =
  | { kind: "title"; title: Label; imageUrl?: string }
  | { kind: "list"; pieces: ShownPiece[]; isOneColumn: boolean }
  | { kind: "grid"; columnCount: number; labels?: Label[]; lines: GridLine[] }
  | { kind: "sets"; sets: ShownPiece[][] };

/** A section of the result, under one heading and one jump chip. */
export interface Part {
  id: string;
  title: Label;
  /** The steps whose pieces it shows. */
  keys: string[];
  rows: Row[];
  notes: Note[];
}

export interface SeatEntry {
  seat: number;
  /** From 1. Absent where there is no order of play. */
  turn?: number;
  /** What goes with that turn, such as a team. */
  label?: Label;
  hands: { key: string; title: Label; pieces: ShownPiece[] }[];
}

export interface ResultLayout {
  /** In order of play. Empty if seats have neither pieces nor an order. */
  seats: SeatEntry[];
  /** The notes that belong to no part. */
  notes: Note[];
  /** In the order that the table is set up. */
  parts: Part[];
}
