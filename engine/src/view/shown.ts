import type { Target } from "../model/edit";
import type { Component, Note } from "../model/game";
import type { Label } from "../model/primitives";

/** One component of a result, where it is shown. */
export interface ShownComponent {
  id: string;
  /** The step that it belongs to, which is its pile on the table. */
  key: string;
  seat?: number;
  /** Its place in that step's list, or in its seat's. Absent for one that was not drawn. */
  index?: number;
  /** Undefined if it has left the catalogue. */
  component?: Component;
  /** Absent where no step dealt it. */
  target?: Target;
  /** Where on the table it goes. */
  place?: Label;
  /** Names its pile, where its block has several and nothing else does. */
  pile?: Label;
  /** In a row of marks: whether it was drawn. */
  isMarked?: boolean;
}

export interface GridLine {
  seat?: number;
  /** On the first line of a pile, where the section has several. */
  pile?: Label;
  components: ShownComponent[];
  /** How many columns each component is wide. */
  span: number;
}

export interface Grid {
  shape: "grid" | "marks";
  columnCount: number;
  labels?: Label[];
  lines: GridLine[];
}

export type BlockBody =
  | Grid
  | { shape: "list"; components: ShownComponent[]; isOneColumn: boolean }
  | { shape: "sets"; sets: ShownComponent[][] };

export type ShownBlock = BlockBody & { title?: Label; imageUrl?: string };

export interface ShownNote extends Note {
  /** The components that it is about, by the hands that hold them. Empty for a general note. */
  subjects: Target[];
}

/** What stands under one heading and one jump chip. */
export interface ShownSection {
  id: string;
  title: Label;
  /** The piles that it shows. */
  keys: string[];
  /** Just the places that it shows, pile by pile. */
  targets: Target[];
  blocks: ShownBlock[];
  notes: ShownNote[];
}

export interface ShownSeat {
  seat: number;
  /** From 1. Absent where there is no order of play. */
  turn?: number;
  /** What goes with that turn, such as a team. */
  label?: Label;
  hands: { key: string; title: Label; components: ShownComponent[] }[];
}

export interface ShownResult {
  /** In order of play. Empty if seats have neither components nor an order. */
  seats: ShownSeat[];
  /** The sections that hold main picks, such as a pool of factions. They go with the seats. */
  leading: ShownSection[];
  /** The notes that belong to no section. */
  notes: ShownNote[];
  /** The others, in the order that the table is set up. */
  sections: ShownSection[];
}

export function componentsIn(block: BlockBody): ShownComponent[] {
  if (block.shape === "list") return block.components;
  if (block.shape === "sets") return block.sets.flat();
  return block.lines.flatMap(({ components }) => components);
}
