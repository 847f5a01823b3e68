import { changesBetween, type Draw, type Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useOverlay } from "../../components/ui/Overlay";
import { describeChanges } from "../../i18n/describeChanges";
import { describeProblems } from "../../i18n/describeProblem";
import { seatNamesFor } from "../../i18n/seatNames";
import { useWords } from "../../i18n/words";
import { toast } from "../../store/messages";
import { resultOf } from "../../store/results";
import { OfflineNotice } from "./OfflineNotice";
import { useFreshGame } from "./useFreshGame";

interface Editor {
  /** Makes an edit under Randomize's offline rule, closes any sheet, and says what changed. */
  edit: (make: (game: Game) => Draw, preface?: string) => void;
  isWaiting: boolean;
  offlineNotice: ReactNode;
}

export function useEditor(gameId: string): Editor {
  const words = useWords();
  const { close } = useOverlay();
  const fresh = useFreshGame(gameId);

  const edit: Editor["edit"] = (make, preface) =>
    void fresh.run((game) => {
      const before = resultOf(gameId);
      const draw = make(game);
      const after = resultOf(gameId);
      close();
      if (!draw.ok) return toast(describeProblems(draw.problems, game, words));
      if (!before || !after) return;
      const changes = changesBetween(game, before, after);
      const text = describeChanges(changes, game, after, seatNamesFor(after, words), words);
      toast(preface ? `${preface} · ${text}` : text);
    });
  return { edit, isWaiting: fresh.isWaiting, offlineNotice: <OfflineNotice fresh={fresh} /> };
}
