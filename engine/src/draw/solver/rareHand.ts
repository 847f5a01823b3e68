import { itemAt, sum, unique } from "../../lists";
import type { Random } from "../../random";
import { boundOn } from "./bounds";
import type { Move, Position } from "./position";
import type { PlaceGroup } from "./puzzle";
import { canFinish } from "./search";

/** A hand so far. Orders that hold the same moves are one branch. */
interface Branch {
  /** An upper bound on the legal ways to finish the hand. */
  bound: number;
  /** Its moves, sorted. */
  moveIds: readonly number[];
  forks?: { move: Move; components: number; branch: Branch }[];
}

/**
 * Plays a move for each place, where legal hands are too rare to hit by chance.
 *
 * Each move is weighted by an upper bound on the hands that can follow it. The weights add up to
 * less than the bound before the move, and a pick that falls in the difference restarts the walk.
 * That gives every legal hand the same chance. Each walk lowers the bounds, so restarts grow rare.
 */
export function playRareHand(
  position: Position,
  placeGroups: readonly PlaceGroup[],
  random: Random
): Move[] {
  const demands = unique(placeGroups).map((placeGroup) => ({
    placeGroup,
    kinds: placeGroup.kinds.filter(
      (kind) =>
        position.allows(placeGroup, kind) &&
        position.after([placeGroup, kind], () => canFinish(position))
    ),
  }));
  const branches = new Map<string, Branch>();

  function forksOf({ moveIds }: Branch): NonNullable<Branch["forks"]> {
    const placeGroup = itemAt(placeGroups, moveIds.length);
    const kinds = demands.find((demand) => demand.placeGroup === placeGroup)?.kinds ?? [];
    return kinds
      .filter((kind) => position.allows(placeGroup, kind))
      .map((kind) => {
        const move: Move = [placeGroup, kind];
        const ids = [...moveIds, placeGroup.id * position.puzzle.kinds.length + kind.id].sort();
        const name = String(ids);
        position.effort.spend(ids.length);
        const branch = branches.get(name) ?? {
          bound: position.after(move, () => boundOn(position, demands)),
          moveIds: ids,
        };
        branches.set(name, branch);
        return { move, components: position.freeOf(kind), branch };
      });
  }

  function walk(branch: Branch): Move[] | undefined {
    if (!branch.forks && !canFinish(position)) branch.bound = 0;
    if (branch.bound === 0) return undefined;
    if (branch.moveIds.length === placeGroups.length) return [];

    const forks = (branch.forks ??= forksOf(branch));
    position.effort.spend(forks.length);
    let ticket = random.fraction() * branch.bound;
    const chosen = forks.find((fork) => (ticket -= fork.components * fork.branch.bound) < 0);
    const rest = chosen && position.after(chosen.move, () => walk(chosen.branch));
    branch.bound = sum(forks.map((fork) => fork.components * fork.branch.bound));
    return chosen && rest && [chosen.move, ...rest];
  }

  const root: Branch = { bound: boundOn(position, demands), moveIds: [] };
  while (root.bound > 0) {
    const moves = walk(root);
    moves?.forEach((move) => position.play(move));
    if (moves) return moves;
  }
  throw new RangeError("A hand was asked for where none is legal");
}
