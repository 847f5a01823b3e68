import { type Game, markablePicksOf, type Setup, withPlayed } from "@randomizer/engine";
import type { ReactNode } from "react";
import { IconButton } from "../components/ui/IconButton";
import { TextButton } from "../components/ui/TextButton";
import { useWords } from "../i18n/words";
import { markPlayed, useChoices } from "../store/choices";
import { historyOf } from "../store/history/historyStore";
import { toast } from "../store/messages";

interface Props {
  game: Game;
  setup: Setup;
  /** Only the icon, for a row of a list. */
  isCompact?: boolean;
}

/** "We played this". A setup with no picks to avoid has no such button. */
export function PlayedButton({ game, setup, isCompact }: Props): ReactNode {
  const { t } = useWords();
  const choices = useChoices(game);
  if (markablePicksOf(game, setup).length === 0) return null;
  const isMarked = withPlayed(game, choices, setup) === choices;

  function mark(): void {
    markPlayed(game, setup);
    const now = historyOf(game.id).choices.playedComponentIds ?? [];
    const isAfresh = choices.playedComponentIds?.some((id) => !now.includes(id));
    toast(t(isAfresh ? "played.afresh" : "played.done"));
  }

  const button = {
    icon: isMarked ? "check-circle" : "check-circle-outline",
    label: t(isMarked ? "played.marked" : "played.mark"),
    onPress: mark,
  } as const;
  return isCompact ? (
    <IconButton {...button} tone={isMarked ? "success" : "primary"} />
  ) : (
    <TextButton {...button} isQuiet={isMarked} />
  );
}
