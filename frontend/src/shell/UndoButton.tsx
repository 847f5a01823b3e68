import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/ui/IconButton";
import type { Change } from "../store/history/gameHistory";
import { undo, useRecord } from "../store/history/historyStore";
import { toast } from "../store/messages";

/** With `only`, it takes back no change of another kind, which that screen could not show. */
export function UndoButton({ gameId, only }: { gameId: string; only?: Change["kind"] }): ReactNode {
  const { t } = useTranslation();
  const canUndo = useRecord(gameId, ({ changes }) => {
    const kind = changes.at(-1)?.kind;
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
