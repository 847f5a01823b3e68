import { itemAt } from "../lists";
import type { Problem } from "../model/problem";
import { findDeal } from "./search";
import { type Chain, firstOfEachGroup, sharePieces, type Task } from "./task";

/**
 * Decides, for all seeds at once, whether a chain can be dealt. Gives up advice and then optional
 * steps where it must, and returns what is left to deal, or every reason why nothing can be.
 */
export function settleChain(chain: Chain): { chain: Chain; problems: Problem[] } {
  const problems = problemsOf(chain);
  if (problems.length === 0) return { chain, problems };
  if (chain.some(({ advice }) => advice)) {
    return settleChain(chain.map((task) => ({ ...task, advice: undefined })));
  }
  const lastOptional = chain.filter(({ step }) => step.optional).pop();
  if (lastOptional) return settleChain(chain.filter((task) => task !== lastOptional));
  return { chain, problems };
}

function problemsOf(chain: Chain): Problem[] {
  const problems: Problem[] = [];
  for (const task of chain) {
    const sharers = chain.filter((other) => other === task || sharePieces(other.step, task.step));
    if (sharers[0] === task) problems.push(...shortagesOf(sharers));
  }
  return problems.length > 0 ? problems : brokenRulesOf(chain);
}

/** Checks tasks that draw on one type: the plain count first, then the finer ones. */
function shortagesOf(tasks: Chain): Problem[] {
  const { step, pieces } = itemAt(tasks, 0);
  const need = tasks.reduce((sum, { size }) => sum + size, 0);
  const have =
    tasks.length === 1 ? pieces.length : new Set(tasks.flatMap((task) => task.pieces)).size;
  if (have < need) return [{ kind: "notEnough", type: step.type, need, have }];
  return tasks.map(finerShortageOf).filter((problem) => problem !== undefined);
}

function finerShortageOf({ step, pieces, size: need }: Task): Problem | undefined {
  const { type, key } = step;
  if (pieces.length < need) return { kind: "notEnoughFor", type, key, need, have: pieces.length };
  const group = step.distinctBy ?? step.bundledBy;
  if (!group) return undefined;
  const have = firstOfEachGroup(pieces, group).length;
  return have < need ? { kind: "notEnoughGroups", type, group, need, have } : undefined;
}

function brokenRulesOf(chain: Chain): Problem[] {
  const countsSuffice =
    chain.length === 1 && chain.every(({ step, advice }) => !step.rule && !advice);
  if (countsSuffice || findDeal(chain, 0, new Map())) return [];
  const firstStuck = chain.find(
    (_, index) => index === chain.length - 1 || !findDeal(chain.slice(0, index + 1), 0, new Map())
  );
  const { type, rule } = (firstStuck ?? itemAt(chain, 0)).step;
  return [{ kind: "noLegalDeal", type, rule: rule?.name ?? "other" }];
}
