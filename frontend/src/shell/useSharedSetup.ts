import { type Game, gameIdIn, type OpenedShare, openShare } from "@randomizer/engine";
import { useState } from "react";
import { gameIn, useCatalogueStore } from "../store/catalogueStore";

interface SharedSetup {
  opened: OpenedShare;
  game?: Game;
}

/**
 * Opens a link without ever showing a setup and then withdrawing it. It is undefined until the
 * first fetch has succeeded or failed, and a setup that has been shown stays.
 */
export function useSharedSetup(token: string): SharedSetup | undefined {
  const gameId = gameIdIn(token);
  const game = useCatalogueStore((state) => gameIn(state, gameId));
  const hasFetched = useCatalogueStore(
    ({ goodFetches, isOffline }) => goodFetches > 0 || isOffline
  );
  const [shown, setShown] = useState<SharedSetup & { token: string }>();
  if (shown?.token === token) return shown;
  if (gameId && !hasFetched) return undefined;

  const opened = openShare(token, game ? [game] : []);
  if (opened.ok) setShown({ token, opened, game });
  return { opened, game };
}
