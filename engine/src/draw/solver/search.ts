import { sum } from "../../lists";
import { type Demand, match } from "./matching";
import type { Move, Position } from "./position";
import type { PlaceGroup } from "./puzzle";

/** Whether the open places can all be filled legally. It uses no randomness. */
export function canFinish(position: Position): boolean {
  return search(
    position,
    position.puzzle.placeGroups.map((placeGroup) => ({ placeGroup, kinds: placeGroup.kinds }))
  );
}

/** Matches components to places, and decides a move of that matching only where it breaks a rule. */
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

/** What each open group of places can take now, the most constrained first. */
function narrowed(position: Position, demands: readonly Demand[]): Demand[] {
  return demands
    .filter(({ placeGroup }) => position.openIn(placeGroup) > 0)
    .map(({ placeGroup, kinds: all }) => {
      const kinds = all.filter((kind) => position.allows(placeGroup, kind));
      const slack = sum(kinds.map((kind) => position.freeOf(kind))) - position.openIn(placeGroup);
      return { placeGroup, kinds, slack };
    })
    .sort((a, b) => a.slack - b.slack || a.placeGroup.id - b.placeGroup.id);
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
  for (const placeGroup of position.puzzle.placeGroups) {
    if (position.openIn(placeGroup) < placeGroup.size) busySeats.add(placeGroup.seat);
  }
  const isAlike = (placeGroup: PlaceGroup): boolean =>
    placeGroup === failed ||
    (placeGroup.key === failed.key &&
      !busySeats.has(placeGroup.seat) &&
      !busySeats.has(failed.seat));
  return demands.map(({ placeGroup, kinds }) => ({
    placeGroup,
    kinds: isAlike(placeGroup) ? kinds.filter((other) => other !== kind) : kinds,
  }));
}
