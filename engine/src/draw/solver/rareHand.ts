import { itemAt, sum, unique } from "../../lists";
import type { Random } from "../random";
import { boundOn } from "./bounds";
import type { Move, Position } from "./position";
import type { Cell } from "./puzzle";
import { canFinish } from "./search";

/** A hand so far. Orders that hold the same moves are one branch. */
interface Branch {
  /** No fewer than the legal ways to finish the hand. */
  bound: number;
  /** Its moves, sorted. */
  moveIds: readonly number[];
  forks?: { move: Move; pieces: number; branch: Branch }[];
}

/**
 * Plays a move for each of `cells`, where legal hands are too rare to hit by chance.
 *
 * Each move is chosen in proportion to a bound on the hands that follow it, and a walk that lands
 * in a bound's excess starts again. So every legal hand has the same chance on every walk. Each
 * walk also lowers the bounds along its way, until walks seldom fail.
 */
export function playRareHand(position: Position, cells: readonly Cell[], random: Random): Move[] {
  const demands = unique(cells).map((cell) => ({
    cell,
    kinds: cell.kinds.filter(
      (kind) =>
        position.allows(cell, kind) && position.after([cell, kind], () => canFinish(position))
    ),
  }));
  const branches = new Map<string, Branch>();

  function forksOf({ moveIds }: Branch): NonNullable<Branch["forks"]> {
    const cell = itemAt(cells, moveIds.length);
    const kinds = demands.find((demand) => demand.cell === cell)?.kinds ?? [];
    return kinds
      .filter((kind) => position.allows(cell, kind))
      .map((kind) => {
        const move: Move = [cell, kind];
        const ids = [...moveIds, cell.id * position.puzzle.kinds.length + kind.id].sort();
        const name = String(ids);
        position.effort.spend(ids.length);
        const branch = branches.get(name) ?? {
          bound: position.after(move, () => boundOn(position, demands)),
          moveIds: ids,
        };
        branches.set(name, branch);
        return { move, pieces: position.freeOf(kind), branch };
      });
  }

  function walk(branch: Branch): Move[] | undefined {
    if (!branch.forks && !canFinish(position)) branch.bound = 0;
    if (branch.bound === 0) return undefined;
    if (branch.moveIds.length === cells.length) return [];

    const forks = (branch.forks ??= forksOf(branch));
    position.effort.spend(forks.length);
    let ticket = random.fraction() * branch.bound;
    const chosen = forks.find((fork) => (ticket -= fork.pieces * fork.branch.bound) < 0);
    const rest = chosen && position.after(chosen.move, () => walk(chosen.branch));
    branch.bound = sum(forks.map((fork) => fork.pieces * fork.branch.bound));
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
