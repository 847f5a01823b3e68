import type { Game, ShownPiece, Target } from "@randomizer/engine";
import { createContext, useContext } from "react";

/** What a tap on a result picks out: one piece, or the things under a heading. */
export type Selection = { piece: ShownPiece } | { title: string; targets: Target[] };

export interface ResultContextValue {
  game: Game;
  onSelect: (selection: Selection) => void;
  canRedraw: boolean;
  /** What the last change redrew: the names that `markOf` gives. */
  marks: ReadonlySet<string>;
}

export const ResultContext = createContext<ResultContextValue | undefined>(undefined);

export function useResultContext(): ResultContextValue {
  const value = useContext(ResultContext);
  if (!value) throw new Error("A part of a result is outside its page");
  return value;
}

export function markOf({ key, seat, index }: Target): string {
  return [key, seat, index].join();
}
