import { sum } from "../../lists";
import { type Demand, match } from "./matching";
import type { Move, Position } from "./position";
import type { Cell } from "./puzzle";

/** Whether the open places can all be filled legally. It uses no randomness. */
export function canFinish(position: Position): boolean {
  return search(
    position,
    position.puzzle.cells.map((cell) => ({ cell, kinds: cell.kinds }))
  );
}

/** Matches pieces to places, and decides a move of that matching only where it breaks a rule. */
function search(position: Position, possible: readonly Demand[]): boolean {
  for (let demands = narrowed(position, possible); ;) {
    const moves = match(position, demands);
    if (!moves) return false;
    const disputed = firstIllegal(position, moves);
    if (!disputed) return true;
    const before = demands;
    if (position.after(disputed, () => search(position, before))) return true;
    demands = ruledOut(position, demands, disputed);
  }
}

/** What each open cell can take now, the most constrained first. */
function narrowed(position: Position, demands: readonly Demand[]): Demand[] {
  return demands
    .filter(({ cell }) => position.openIn(cell) > 0)
    .map(({ cell, kinds: all }) => {
      const kinds = all.filter((kind) => position.allows(cell, kind));
      const slack = sum(kinds.map((kind) => position.freeOf(kind))) - position.openIn(cell);
      return { cell, kinds, slack };
    })
    .sort((a, b) => a.slack - b.slack || a.cell.id - b.cell.id);
}

function firstIllegal(position: Position, moves: readonly Move[]): Move | undefined {
  const played: Move[] = [];
  const illegal = moves.find((move) => {
    if (!position.allows(...move)) return true;
    position.play(move);
    played.push(move);
    return false;
  });
  played.forEach((move) => position.takeBack(move));
  return illegal;
}

/** A move that fails at one empty seat fails at them all, since they differ only in number. */
function ruledOut(position: Position, demands: readonly Demand[], [failed, kind]: Move): Demand[] {
  const busySeats = new Set([0]);
  for (const cell of position.puzzle.cells) {
    if (position.openIn(cell) < cell.size) busySeats.add(cell.seat);
  }
  const isAlike = (cell: Cell): boolean =>
    cell === failed ||
    (cell.key === failed.key && !busySeats.has(cell.seat) && !busySeats.has(failed.seat));
  return demands.map(({ cell, kinds }) => ({
    cell,
    kinds: isAlike(cell) ? kinds.filter((other) => other !== kind) : kinds,
  }));
}
