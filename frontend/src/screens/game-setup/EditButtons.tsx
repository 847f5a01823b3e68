import type { Draw, Game, Problem } from "@randomizer/engine";
import type { ReactNode } from "react";
import { AppText } from "../../components/ui/AppText";
import { Pill } from "../../components/ui/Pill";
import { describeProblem } from "../../i18n/describeProblem";
import { useWords } from "../../i18n/words";
import { useEditor } from "./useEditor";

export type EditAction = { label: string } & (
  | { make: (game: Game) => Draw; /** Starts the message afterwards. */ preface?: string }
  | { onPress: () => void }
);

interface Props {
  game: Game;
  actions: readonly EditAction[];
  /** Why what the host most likely came for is missing. */
  problem?: Problem;
}

/** A sheet's buttons. Notices stand above them, where a sheet grows without moving them. */
export function EditButtons({ game, actions, problem }: Props): ReactNode {
  const words = useWords();
  const { edit, isWaiting, offlineNotice } = useEditor(game.id);
  return (
    <>
      {offlineNotice}
      {problem && (
        <AppText variant="detail" tone="quiet">
          {describeProblem(problem, game, words)}
        </AppText>
      )}
      {actions.map((action, index) => (
        <Pill
          key={index}
          main={index === 0}
          busy={isWaiting && "make" in action}
          label={action.label}
          onPress={"make" in action ? () => edit(action.make, action.preface) : action.onPress}
        />
      ))}
    </>
  );
}
