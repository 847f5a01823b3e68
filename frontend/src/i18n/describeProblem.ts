import type { Game, Problem } from "@randomizer/engine";
import type { Words } from "./words";

export function describeProblem(problem: Problem, game: Game, words: Words): string {
  const { t } = words;
  if (!("type" in problem)) return t(`problem.${problem.kind}`, { ...problem });

  const values = { ...problem, type: words.term(game, problem.type) };
  switch (problem.kind) {
    case "notEnoughFor":
      return t("problem.notEnoughFor", { ...values, step: words.heading(game, problem.key) });
    case "notEnoughGroups":
      return t("problem.notEnoughGroups", { ...values, group: words.term(game, problem.group) });
    case "noLegalDeal":
      return t(
        [`problem.rule.${problem.rule}` as "problem.rule.other", "problem.rule.other"],
        values
      );
    default:
      return t(`problem.${problem.kind}`, values);
  }
}

export function describeProblems(problems: readonly Problem[], game: Game, words: Words): string {
  return problems.map((problem) => describeProblem(problem, game, words)).join(". ");
}
