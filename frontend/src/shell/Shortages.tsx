import type { Game, Shortage } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useWords } from "../i18n/words";
import { describeProblem } from "../i18n/describeProblem";
import { Notice } from "../components/ui/Notice";

interface Props {
  game: Game;
  shortages: readonly Shortage[];
  /** Leads to the control that causes the first of them. */
  onShowCause?: (shortage: Shortage) => void;
}

/** Everything that blocks a draw, in one notice. */
export function Shortages({ game, shortages, onShowCause }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const [first] = shortages;
  if (!first) return null;

  const hints = shortages.flatMap(({ cause, perSeat, tooSmall }) => [
    perSeat && t("shortage.perSeat", { number: perSeat }),
    tooSmall && t("shortage.tooSmall", { number: tooSmall.count, max: tooSmall.maxPlayers }),
    cause !== "exclusions" && !onShowCause && t(`shortage.because.${cause}`),
  ]);
  return (
    <Notice
      text={shortages.map(({ problem }) => describeProblem(problem, game, words)).join("\n")}
      hint={[...new Set(hints.filter(Boolean))].join(" ")}
      action={
        onShowCause && {
          label: t(`shortage.fix.${first.cause}`),
          onPress: () => onShowCause(first),
        }
      }
    />
  );
}
