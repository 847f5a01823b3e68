import { groupedBy, itemAt, unique } from "../../lists";
import type { Component } from "../../model/game";
import type { Limit, Place } from "../plan";
import type { Chain } from "../task";
import type { Effort } from "./effort";

/** One group in one zone of a limit. */
export interface Quota {
  id: number;
  most: number;
  /** The limit's index in its chain. */
  limit: number;
}

/** Pieces that no step or limit can tell apart. */
export interface Kind {
  id: number;
  pieces: readonly Component[];
  /** A quota that they count toward wherever they go. */
  sharedQuota?: Quota;
}

/** Places of one step that no limit can tell apart. */
export interface Cell {
  id: number;
  key: string;
  size: number;
  /** 0 unless all of its places are one seat's. */
  seat: number;
  /** The kinds that its step may draw. */
  kinds: readonly Kind[];
  /** By kind id: what such a piece counts toward here. */
  quotas: readonly (readonly Quota[])[];
}

/** A chain with everything that is alike counted as one, so that no search tries it twice. */
export interface Puzzle {
  chain: Chain;
  kinds: readonly Kind[];
  cells: readonly Cell[];
  quotaCount: number;
  kindOf: ReadonlyMap<Component, Kind>;
  cellOf: ReadonlyMap<Place, Cell>;
}

const ONE_ZONE = [0];

/** `laid` are pieces already on the table, which may since have been excluded. */
export function puzzleOf(chain: Chain, effort: Effort, laid: readonly Component[] = []): Puzzle {
  const { kinds, kindOf } = sortIntoKinds(chain, laid, effort);
  const quotas = new Map<string, Quota>();
  const cells: Cell[] = [];
  const cellOf = new Map<Place, Cell>();

  const groupsByKind = kinds.map(({ pieces }) => groupsOf(itemAt(pieces, 0), chain.limits));
  const quotasOf = (groups: string[][], zones: (readonly number[])[]): Quota[] => {
    const found: Quota[] = [];
    chain.limits.forEach(({ most }, limit) => {
      for (const group of itemAt(groups, limit)) {
        for (const zone of itemAt(zones, limit)) {
          const name = `${limit} ${zone} ${group}`;
          const quota = quotas.get(name) ?? { id: quotas.size, most, limit };
          quotas.set(name, quota);
          found.push(quota);
        }
      }
    });
    effort.spend(2 + 4 * found.length);
    return found;
  };

  for (const { step, places, candidates } of chain.tasks) {
    effort.spend((kinds.length * candidates.length) >> 6);
    const stepKinds = kinds.filter(({ pieces }) => candidates.includes(itemAt(pieces, 0)));
    // Besides its candidates, a step may hold a piece that has been excluded since it was laid.
    const held = new Set(step.pool.map((piece) => kindOf.get(piece)?.id));
    for (const alike of groupedBy(places, (place) => zonesOf(place, chain.limits).join("/"))) {
      const first = itemAt(alike, 0);
      const zones = zonesOf(first, chain.limits);
      const cell: Cell = {
        id: cells.length,
        key: step.key,
        size: alike.length,
        seat: alike.every(({ seat }) => seat === first.seat) ? first.seat : 0,
        kinds: stepKinds,
        quotas: groupsByKind.map((groups, id) => (held.has(id) ? quotasOf(groups, zones) : [])),
      };
      cells.push(cell);
      for (const place of alike) cellOf.set(place, cell);
    }
  }
  if (quotas.size > 0) markSharedQuotas(cells);
  return { chain, kinds, cells, quotaCount: quotas.size, kindOf, cellOf };
}

function sortIntoKinds(
  { tasks, limits }: Chain,
  laid: readonly Component[],
  effort: Effort
): Pick<Puzzle, "kinds" | "kindOf"> {
  const stepsOf = new Map<Component, string>(laid.map((piece) => [piece, ""]));
  // Steps with one pool cannot tell pieces apart twice.
  unique(tasks.map(({ candidates }) => candidates)).forEach((candidates, index) => {
    effort.spend(3 * candidates.length);
    for (const piece of candidates) stepsOf.set(piece, `${stepsOf.get(piece) ?? ""}${index} `);
  });
  const traitsOf = (piece: Component): string =>
    stepsOf.get(piece) + groupsOf(piece, limits).join("/");

  const kinds = groupedBy([...stepsOf.keys()], traitsOf).map((pieces, id) => ({ id, pieces }));
  const kindOf = new Map<Component, Kind>();
  for (const kind of kinds) for (const piece of kind.pieces) kindOf.set(piece, kind);
  return { kinds, kindOf };
}

function groupsOf(piece: Component, limits: readonly Limit[]): string[][] {
  return limits.map((limit) =>
    limit
      .groupsOf(piece)
      .filter((group) => group !== undefined)
      .map(String)
  );
}

function zonesOf(place: Place, limits: readonly Limit[]): (readonly number[])[] {
  return limits.map((limit) =>
    limit.keys.includes(place.key) ? (limit.zonesOf?.(place) ?? ONE_ZONE) : []
  );
}

function markSharedQuotas(cells: readonly Cell[]): void {
  const shared = new Map<Kind, readonly Quota[]>();
  for (const { kinds, quotas } of cells) {
    for (const kind of kinds) {
      const here = itemAt(quotas, kind.id);
      shared.set(kind, shared.get(kind)?.filter((quota) => here.includes(quota)) ?? here);
    }
  }
  shared.forEach((quotas, kind) => (kind.sharedQuota = quotas[0]));
}
