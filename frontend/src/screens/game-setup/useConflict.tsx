import {
  conflictOf,
  differencesFromChoices,
  type Game,
  isFromOtherData,
  settingsFor,
} from "@randomizer/engine";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { useOverlay } from "../../components/ui/Overlay";
import { describeConflict, describeDifference } from "../../i18n/describeSettings";
import { useWords } from "../../i18n/words";
import { takeSettings, useChoices } from "../../store/choices";
import type { SetupResult } from "../../store/history/gameHistory";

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
