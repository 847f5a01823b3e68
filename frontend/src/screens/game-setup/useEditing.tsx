import {
  adapt,
  changesBetween,
  conflictOf,
  differencesFromChoices,
  type Draw,
  type Game,
  isFromOtherData,
  settingsFor,
  type Setup,
} from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { useCloseWhen, useOverlay } from "../../components/ui/Overlay";
import { describeChanges } from "../../i18n/describeChanges";
import { describeProblems } from "../../i18n/describeProblem";
import { describeConflict, describeDifference } from "../../i18n/describeSettings";
import { seatNamesFor } from "../../i18n/seatNames";
import { useWords } from "../../i18n/words";
import { takeSettings, useChoices, useSettings } from "../../store/choices";
import type { SetupResult } from "../../store/history/gameHistory";
import { toast } from "../../store/messages";
import { resultOf, useResult } from "../../store/results";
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

/** For a sheet: the result that it was opened on. It closes if that changes, as in another tab. */
export function useOpenedResult(gameId: string): SetupResult | undefined {
  const current = useResult(gameId);
  const [opened] = useState(current);
  useCloseWhen(current !== opened);
  return opened;
}

interface ResultConflict {
  text: string;
  canUpdate: boolean;
  /** Asks before the controls take the result's settings. Absent if they have them already. */
  askForSettings?: () => void;
}

/** Why the result cannot be edited under the controls as they are. Undefined if it can. */
export function useConflict(game: Game, result?: SetupResult): ResultConflict | undefined {
  const words = useWords();
  const { t } = words;
  const { open } = useOverlay();
  const choices = useChoices(game);
  if (!result) return undefined;
  if (isFromOtherData(game, result)) return { text: t("conflict.data"), canUpdate: false };
  const conflict = conflictOf(game, result, settingsFor(game, choices));
  if (!conflict) return undefined;

  const differences = differencesFromChoices(game, choices, result.settings);
  const question = (
    <ConfirmDialog
      title={t("conflict.askTitle")}
      body={t("conflict.askBody")}
      changes={differences.map((difference) => describeDifference(difference, game, words))}
      confirmLabel={t("conflict.confirm")}
      onConfirm={() => takeSettings(game, result.settings)}
    />
  );
  return {
    text: describeConflict(conflict, game, words).join(" · "),
    canUpdate: true,
    askForSettings: differences.length > 0 ? () => open(question) : undefined,
  };
}

/** For a sheet: the setup that an edit would start from. Undefined while there is a conflict. */
export function useEditableSetup(game: Game): Setup | undefined {
  const result = useOpenedResult(game.id);
  const settings = useSettings(game);
  if (useConflict(game, result) || !result) return undefined;
  const adapted = adapt(game, result, settings);
  return adapted.ok ? adapted.setup : result;
}
