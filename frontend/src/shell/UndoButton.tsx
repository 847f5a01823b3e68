import type { ReactNode } from "react";
import { useWords } from "../i18n/words";
import { IconButton } from "../components/ui/IconButton";
import type { UndoStep } from "../store/history/gameHistory";
import { undo, useHistory } from "../store/history/historyStore";
import { toast } from "../store/messages";

/** With `only`, it takes back no change of another kind, which that screen could not show. */
export function UndoButton({
  gameId,
  only,
}: {
  gameId: string;
  only?: UndoStep["kind"];
}): ReactNode {
  const { t } = useWords();
  const canUndo = useHistory(gameId, ({ undoSteps }) => {
    const kind = undoSteps.at(-1)?.kind;
    return kind !== undefined && kind === (only ?? kind);
  });

  function takeBack(): void {
    const kind = undo(gameId);
    if (kind) toast(t(`undone.${kind}`));
  }

  return (
    <IconButton
      outlined
      icon="undo"
      label={t("setup.undo")}
      disabled={!canUndo}
      onPress={takeBack}
    />
  );
}
