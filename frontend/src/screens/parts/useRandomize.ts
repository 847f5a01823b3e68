import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { describeProblem } from "../../i18n/describeProblem";
import { fetchOrJoin, gameIn, useCatalogueStore } from "../../store/catalogueStore";
import { announce, toast } from "../../store/messages";
import { randomize } from "../../store/results";

export interface Randomizer {
  draw: (seed: number) => Promise<void>;
  isWaiting: boolean;
  /** A tap was refused for want of a fresh catalogue, and there still is none. */
  isOffline: boolean;
}

export function useRandomize(gameId: string, onDrawn: () => void): Randomizer {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const isFresh = useCatalogueStore((state) => state.isFresh);
  const [wait, setWait] = useState<"none" | "waiting" | "over">("none");
  // State would be too late for a second tap in the same frame.
  const isWaiting = useRef(false);

  async function draw(seed: number): Promise<void> {
    if (isWaiting.current) return;
    if (!isFresh) {
      isWaiting.current = true;
      setWait("waiting");
      const succeeded = await fetchOrJoin();
      isWaiting.current = false;
      setWait("over");
      if (!succeeded) return;
    }

    // Read only now, since the fetch may have changed the game or removed it.
    const game = gameIn(useCatalogueStore.getState(), gameId);
    if (!game) return;
    const outcome = randomize(game, seed);
    if (outcome.ok) {
      announce(t("result.drawn", { seed }));
      return onDrawn();
    }
    // Shortages are on screen already. A failed map is the one problem that only a draw can find.
    const tell = outcome.problems.some(({ kind }) => kind === "noMap") ? toast : announce;
    tell(outcome.problems.map((problem) => describeProblem(problem, game, words, t)).join(". "));
  }

  return { draw, isWaiting: wait === "waiting", isOffline: wait === "over" && !isFresh };
}
