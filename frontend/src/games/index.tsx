import { type Game, rulesetNameOf, type Setup } from "@randomizer/engine";
import type { ReactNode } from "react";
import { MapView } from "./gaia-project/MapView";

export type HandEdit = <T extends Setup>(setup: T) => T;

/** What a result gives to the one kind of view that is code: a game's map. */
export interface MapViewProps {
  game: Game;
  setup: Setup;
  /** The room for the drawing. Its controls go below that. */
  width: number;
  maxHeight: number;
  /** Both are absent where the result is read-only. */
  onEdit?: (edit: HandEdit) => void;
  onRedraw?: () => void;
}

export function hasMap(game: Game, setup: Setup): boolean {
  return rulesetNameOf(game) === "gaia-project" && setup.mapLayout !== null;
}

/** For a setup that `hasMap`. A second game with a map would be chosen here. */
export function GameMap(props: MapViewProps): ReactNode {
  return <MapView {...props} />;
}
