import { adapt, type Game, type Setup } from "@randomizer/engine";
import { useState } from "react";
import { useCloseWhen } from "../../components/ui/Overlay";
import { useSettings } from "../../store/choices";
import type { SetupResult } from "../../store/history/gameHistory";
import { useResult } from "../../store/results";
import { useConflict } from "./useConflict";

/** For a sheet: the result that it was opened on. It closes if that changes, as in another tab. */
export function useOpenedResult(gameId: string): SetupResult | undefined {
  const current = useResult(gameId);
  const [opened] = useState(current);
  useCloseWhen(current !== opened);
  return opened;
}

/** For a sheet: the setup that an edit would start from. Undefined while there is a conflict. */
export function useEditableSetup(game: Game): Setup | undefined {
  const result = useOpenedResult(game.id);
  const settings = useSettings(game);
  if (useConflict(game, result) || !result) return undefined;
  const adapted = adapt(game, result, settings);
  return adapted.ok ? adapted.setup : result;
}
