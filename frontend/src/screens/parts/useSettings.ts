import { type Game, settingsFor, type SetupSettings } from "@randomizer/engine";
import { choicesOf, useUserStore } from "../../store/userStore";

/** The host's saved choices for a game, as settings that the engine takes. */
export function useSettings(game: Game): SetupSettings {
  const choices = useUserStore((state) => choicesOf(state, game.id));
  return settingsFor(game, choices);
}

/** For views that exclusions do not affect, so that checking one does not redraw them. */
export function useSettingsBeforeExclusions(game: Game): SetupSettings {
  const playerCount = useUserStore((state) => choicesOf(state, game.id).playerCount);
  const disabledExpansionIds = useUserStore(
    (state) => choicesOf(state, game.id).disabledExpansionIds
  );
  return settingsFor(game, { playerCount, disabledExpansionIds, excludedComponentIds: [] });
}
