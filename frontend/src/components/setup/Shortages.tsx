import { checkSettings, type Game, type Problem, type SetupSettings } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { describeProblem } from "../../i18n/describeProblem";
import { Notice } from "../shared/Notice";

interface Props {
  game: Game;
  settings: SetupSettings;
  problems: readonly Problem[];
  onEditExclusions?: () => void;
  onEditExpansions?: () => void;
}

/** Everything that blocks a draw, each with a link to what causes it. */
export function Shortages({
  game,
  settings,
  problems,
  onEditExclusions,
  onEditExpansions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const boxProblems = checkSettings(game, { ...settings, excludedComponentIds: [] });

  return problems.map((problem, index) => {
    const text = describeProblem(problem, game, words, t);
    if (!("type" in problem)) return <Notice key={index} text={text} />;
    const boxesAreShort = boxProblems.some(
      (other) => "type" in other && other.type === problem.type
    );
    const onPress = boxesAreShort ? onEditExpansions : onEditExclusions;
    const label = t(boxesAreShort ? "setup.editExpansions" : "setup.editExclusions");
    const hint = boxesAreShort ? t("setup.boxesShort", { count: settings.playerCount }) : undefined;
    return <Notice key={index} text={text} hint={hint} action={onPress && { label, onPress }} />;
  });
}
