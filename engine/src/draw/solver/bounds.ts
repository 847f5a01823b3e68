import { groupedBy, itemAt, sum, unique } from "../../lists";
import type { Demand } from "./matching";
import type { Position } from "./position";
import type { Kind } from "./puzzle";

/**
 * An upper bound on the ways to fill these open places. Both figures are exact counts under looser
 * rules, so a bound is never less than the sum of the bounds after each next move.
 */
export function boundOn(position: Position, demands: readonly Demand[]): number {
  const open = demands
    .filter(({ placeGroup }) => position.openIn(placeGroup) > 0)
    .map(({ placeGroup, kinds }) => ({
      count: position.openIn(placeGroup),
      kinds: kinds.filter((kind) => position.allows(placeGroup, kind)),
    }));
  const oneByOne = open.reduce(
    (ways, { count, kinds }) => ways * arrangements(position, kinds, count),
    1
  );
  if (open.length < 2) return oneByOne;
  const allKinds = unique(open.flatMap(({ kinds }) => kinds));
  const allAtOnce = arrangements(position, allKinds, sum(open.map(({ count }) => count)));
  return Math.min(oneByOne, allAtOnce);
}

/** The ways to line up `count` components of these kinds within their shared quotas. */
function arrangements(position: Position, kinds: readonly Kind[], count: number): number {
  // By number of components: the ways to choose them from the groups so far.
  const choices = new Array<number>(count + 1).fill(0).fill(1, 0, 1);
  for (const group of groupedBy(kinds, ({ sharedQuota }) => sharedQuota)) {
    const { sharedQuota } = itemAt(group, 0);
    const size = sum(group.map((kind) => position.freeOf(kind)));
    const most = Math.min(size, count, sharedQuota ? position.roomIn(sharedQuota) : count);
    position.effort.spend(1 + ((count * most) >> 3));
    for (let total = count; total > 0; total--) {
      let ways = itemAt(choices, total);
      for (let taken = 1, subsets = 1; taken <= Math.min(most, total); taken++) {
        subsets = (subsets * (size - taken + 1)) / taken;
        ways += subsets * itemAt(choices, total - taken);
      }
      choices[total] = ways;
    }
  }
  let orders = itemAt(choices, count);
  for (let factor = 2; factor <= count; factor++) orders *= factor;
  return orders;
}
