import type { Game } from "@randomizer/engine";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { fetchForTap, gameIn, useCatalogueStore } from "../../store/catalogueStore";

export interface FreshGame {
  /** Runs `action` once a fetch has succeeded, unless the host has moved on by then. */
  run: (action: (game: Game) => void) => Promise<void>;
  /** Drops the action that waits, and any refusal. */
  cancel: () => void;
  isWaiting: boolean;
  /** An action was refused for want of a fresh catalogue, and there still is none. */
  isRefused: boolean;
}

/** Drawing and redrawing need the catalogue to have been fetched since launch. */
export function useFreshGame(gameId: string): FreshGame {
  const isFresh = useCatalogueStore(({ goodFetches }) => goodFetches > 0);
  const [wait, setWait] = useState<"none" | "waiting" | "over">("none");
  const waiting = useRef<unknown>(undefined);

  const cancel = useCallback(() => {
    waiting.current = undefined;
    setWait("none");
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function run(action: (game: Game) => void): Promise<void> {
    if (!isFresh) {
      // A later request takes the place of an earlier one, so a double tap draws once.
      const request = {};
      waiting.current = request;
      setWait("waiting");
      const succeeded = await fetchForTap();
      if (waiting.current !== request) return;
      setWait("over");
      if (!succeeded) return;
    }
    // Read only now, since the fetch may have changed the game or removed it.
    const game = gameIn(useCatalogueStore.getState(), gameId);
    if (game) action(game);
  }

  return { run, cancel, isWaiting: wait === "waiting", isRefused: wait === "over" && !isFresh };
}
