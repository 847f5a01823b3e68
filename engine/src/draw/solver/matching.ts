import type { Move, Position } from "./position";
import type { PlaceGroup, Kind, Quota } from "./puzzle";

interface Junction {
  pipes: Pipe[];
  lastVisit: number;
}

interface Pipe {
  to: Junction;
  room: number;
  back?: Pipe;
}

/** A group of open places, and the kinds that it may still take. */
export interface Demand {
  placeGroup: PlaceGroup;
  kinds: readonly Kind[];
}

/**
 * Finds a component for every open place, as a flow from places through kinds to shared quotas.
 * It ignores other quotas, so its moves may break one. But if it finds no moves, none exist.
 */
export function match(position: Position, demands: readonly Demand[]): Move[] | undefined {
  const sink = junction();
  const junctions = new Map<Kind | Quota, Junction>();
  const outlet = (owner: Kind | Quota, room: number, to: Junction): Junction => {
    const created = junction();
    connect(created, to, room);
    junctions.set(owner, created);
    return created;
  };
  const quotaOutlet = (quota: Quota): Junction =>
    junctions.get(quota) ?? outlet(quota, position.roomIn(quota), sink);
  const kindOutlet = (kind: Kind): Junction =>
    junctions.get(kind) ??
    outlet(kind, position.freeOf(kind), kind.sharedQuota ? quotaOutlet(kind.sharedQuota) : sink);

  let visit = 0;
  const reachesSink = (from: Junction): boolean => {
    if (from === sink) return true;
    from.lastVisit = visit;
    position.effort.spend(from.pipes.length);
    // The short way first: most components are free, and need nobody else to move.
    const isOpen = ({ room, to }: Pipe): boolean => room > 0 && to.lastVisit !== visit;
    const pipe =
      from.pipes.find((each) => isOpen(each) && drains(each.to) && reachesSink(each.to)) ??
      from.pipes.find((each) => isOpen(each) && reachesSink(each.to));
    if (pipe?.back) {
      pipe.room--;
      pipe.back.room++;
    }
    return pipe !== undefined;
  };
  const drains = (from: Junction): boolean => from === sink || (from.pipes[0]?.room ?? 0) > 0;

  const links: { move: Move; pipe: Pipe }[] = [];
  for (const { placeGroup, kinds } of demands) {
    const source = junction();
    for (const kind of kinds) {
      links.push({ move: [placeGroup, kind], pipe: connect(source, kindOutlet(kind), Infinity) });
    }
    for (let open = position.openIn(placeGroup); open > 0; open--) {
      visit++;
      if (!reachesSink(source)) return undefined;
    }
  }
  const moves: Move[] = [];
  for (const { move, pipe } of links) {
    for (let flow = pipe.back?.room ?? 0; flow > 0; flow--) moves.push(move);
  }
  return moves;
}

function junction(): Junction {
  return { pipes: [], lastVisit: 0 };
}

function connect(from: Junction, to: Junction, room: number): Pipe {
  const back: Pipe = { to: from, room: 0 };
  const pipe: Pipe = { to, room, back };
  back.back = pipe;
  from.pipes.push(pipe);
  to.pipes.push(back);
  return pipe;
}
