import type { Game, Shortage } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogueWords } from "../i18n/words";
import { describeProblem } from "../i18n/describeProblem";
import { Notice } from "../components/ui/Notice";

interface Props {
  game: Game;
  shortages: readonly Shortage[];
  /** Leads to what causes the first of them. */
  onMend?: (shortage: Shortage) => void;
}

/** Everything that blocks a draw, in one notice. */
export function Shortages({ game, shortages, onMend }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const [first] = shortages;
  if (!first) return null;

  const hints = shortages.flatMap(({ cause, perSeat, tooSmall }) => [
    perSeat && t("shortage.perSeat", { number: perSeat }),
    tooSmall && t("shortage.tooSmall", { number: tooSmall.count, max: tooSmall.maxPlayers }),
    cause !== "exclusions" && !onMend && t(`shortage.because.${cause}`),
  ]);
  return (
    <Notice
      text={shortages.map(({ problem }) => describeProblem(problem, game, words, t)).join("\n")}
      hint={[...new Set(hints.filter(Boolean))].join(" ")}
      action={onMend && { label: t(`shortage.mend.${first.cause}`), onPress: () => onMend(first) }}
    />
  );
}
