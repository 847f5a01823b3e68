import type { SettledChain } from "../draw/chains";
import type { Laid } from "../draw/solver/dealer";
import { Effort, MAX_EFFORT, unlessGivenUp } from "../draw/solver/effort";
import { Position } from "../draw/solver/position";
import { canFinish } from "../draw/solver/search";

/** Whether components may lie together and leave the chain possible. Advice does not count. */
export function canStay({ solved }: SettledChain, laid: Laid, effort: Effort): boolean {
  if (!solved) return true;
  const { puzzle } = solved;
  const allowedBreaks = puzzle.chain.limits.map(({ isAdvice }) => (isAdvice ? Infinity : 0));
  const position = new Position(puzzle, allowedBreaks, effort);
  for (const [place, component] of laid) {
    const move = position.moveOf(place, component);
    if (!position.allows(...move)) return false;
    position.play(move);
  }
  return canFinish(position);
}

/**
 * The most of `held` that can stay beside `fixed`. Of equally large sets, it favours those that
 * keep the earlier ones. Undefined if even `fixed` cannot stay, or the chain is too tangled to tell.
 */
export function keepMost(chain: SettledChain, fixed: Laid, held: Laid): Laid | undefined {
  let effort = new Effort(MAX_EFFORT);
  const works = (kept: Laid): boolean => canStay(chain, [...fixed, ...kept], effort);

  /** Keeps each in turn that still fits. Halving skips the long runs that all do. */
  function keepInTurn(kept: Laid, rest: Laid): Laid {
    if (works([...kept, ...rest])) return [...kept, ...rest];
    if (rest.length <= 1) return kept;
    const half = rest.length >> 1;
    return keepInTurn(keepInTurn(kept, rest.slice(0, half)), rest.slice(half));
  }

  /** Tries every way to drop `count` of those before `end`. */
  function dropAny(kept: Laid, count: number, end: number): Laid | undefined {
    if (count === 0) return works(kept) ? kept : undefined;
    for (let dropped = end - 1; dropped >= 0; dropped--) {
      const others = kept.filter((_, index) => index !== dropped);
      const found = dropAny(others, count - 1, dropped);
      if (found) return found;
    }
    return undefined;
  }

  const inTurn = unlessGivenUp(() => {
    const kept = keepInTurn([], held);
    return kept.length > 0 || works([]) ? kept : undefined;
  });
  if (!inTurn) return undefined;
  // One component may shut out two others, so dropping it instead can keep more.
  effort = new Effort(MAX_EFFORT);
  const better = unlessGivenUp(() => {
    for (let count = 1; count < held.length - inTurn.length; count++) {
      const found = dropAny(held, count, held.length);
      if (found) return found;
    }
    return undefined;
  });
  return better ?? inTurn;
}
