import type { Game, ShownComponent, Target } from "@randomizer/engine";
import { createContext, useContext } from "react";

/** The targets under a heading or in a seat, for a sheet with this title. */
export interface RedrawRequest {
  title: string;
  targets: Target[];
}

/** What every part of a result needs. It stays the same from draw to draw. */
interface ResultActions {
  game: Game;
  onSelect: (shown: ShownComponent) => void;
  /** Absent where the result is read-only. */
  onRedraw?: (request: RedrawRequest) => void;
}

export const ResultContext = createContext<ResultActions | undefined>(undefined);

export function useResultContext(): ResultActions {
  const value = useContext(ResultContext);
  if (!value) throw new Error("A part of a result is outside its page");
  return value;
}
