import { type Game, settingsFor, type SetupSettings } from "@randomizer/engine";
import { useMemo } from "react";
import { choicesOf, useUserStore } from "../../store/userStore";

/** The host's saved choices for a game, as settings that the engine takes. */
export function useSettings(game: Game): SetupSettings {
  const choices = useUserStore((state) => choicesOf(state, game.id));
  return useMemo(() => settingsFor(game, choices), [game, choices]);
}
