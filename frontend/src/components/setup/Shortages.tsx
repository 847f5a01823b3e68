import { checkSettings, type Game, type Problem, type SetupSettings } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { describeProblem } from "../../i18n/describeProblem";
import { Notice, type NoticeAction } from "../shared/Notice";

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

  const fixFor = (problem: Problem): NoticeAction | undefined => {
    if (!("type" in problem)) return undefined;
    const boxesAreShort = boxProblems.some(
      (other) => "type" in other && other.type === problem.type
    );
    const onPress = boxesAreShort ? onEditExpansions : onEditExclusions;
    return (
      onPress && {
        label: t(boxesAreShort ? "setup.editExpansions" : "setup.editExclusions"),
        onPress,
      }
    );
  };

  return problems.map((problem, index) => (
    <Notice key={index} text={describeProblem(problem, game, words, t)} action={fixFor(problem)} />
  ));
}
