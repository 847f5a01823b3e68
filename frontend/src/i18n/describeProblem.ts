import type { Game, Problem } from "@randomizer/engine";
import type { TFunction } from "i18next";
import type { CatalogueWords } from "./words";

export function describeProblem(
  problem: Problem,
  game: Game,
  words: CatalogueWords,
  t: TFunction
): string {
  if (!("type" in problem)) return t(`problem.${problem.kind}`, { ...problem });

  const values = { ...problem, type: words.term(game, problem.type) };
  switch (problem.kind) {
    case "notEnoughFor":
      return t("problem.notEnoughFor", { ...values, step: words.heading(game, problem.key) });
    case "notEnoughGroups":
      return t("problem.notEnoughGroups", { ...values, group: words.term(game, problem.group) });
    case "noLegalDeal":
      return t(`problem.rule.${problem.rule}`, values);
    default:
      return t(`problem.${problem.kind}`, values);
  }
}
