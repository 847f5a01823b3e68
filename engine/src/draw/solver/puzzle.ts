import { groupedBy, itemAt, unique } from "../../lists";
import type { Component } from "../../model/game";
import type { Limit, Place } from "../../model/plan";
import type { Chain } from "../task";
import type { Effort } from "./effort";

/** One group in one zone of a limit. */
export interface Quota {
  id: number;
  most: number;
  /** The limit's index in its chain. */
  limit: number;
}

/** Components that no step or limit can tell apart. */
export interface Kind {
  id: number;
  components: readonly Component[];
  /** A quota that they count toward wherever they go. */
  sharedQuota?: Quota;
}

/** Places of one step that no limit can tell apart. */
export interface PlaceGroup {
  id: number;
  key: string;
  size: number;
  /** 0 unless all of its places are one seat's. */
  seat: number;
  /** The kinds that its step may draw. */
  kinds: readonly Kind[];
  /** By kind id: what such a component counts toward here. */
  quotas: readonly (readonly Quota[])[];
}

/** A chain with everything that is alike counted as one, so that no search tries it twice. */
export interface Puzzle {
  chain: Chain;
  kinds: readonly Kind[];
  placeGroups: readonly PlaceGroup[];
  quotaCount: number;
  kindOf: ReadonlyMap<Component, Kind>;
  placeGroupOf: ReadonlyMap<Place, PlaceGroup>;
}

const ONE_ZONE = [0];

/** `laid` are components already on the table, which may since have been excluded. */
export function puzzleOf(chain: Chain, effort: Effort, laid: readonly Component[] = []): Puzzle {
  const { kinds, kindOf } = sortIntoKinds(chain, laid, effort);
  const quotas = new Map<string, Quota>();
  const placeGroups: PlaceGroup[] = [];
  const placeGroupOf = new Map<Place, PlaceGroup>();

  const groupsByKind = kinds.map(({ components }) => groupsOf(itemAt(components, 0), chain.limits));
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
    const stepKinds = kinds.filter(({ components }) => candidates.includes(itemAt(components, 0)));
    // Besides its candidates, a step may hold a component that has been excluded since it was laid.
    const held = new Set(step.pool.map((component) => kindOf.get(component)?.id));
    for (const alike of groupedBy(places, (place) => zonesOf(place, chain.limits).join("/"))) {
      const first = itemAt(alike, 0);
      const zones = zonesOf(first, chain.limits);
      const placeGroup: PlaceGroup = {
        id: placeGroups.length,
        key: step.key,
        size: alike.length,
        seat: alike.every(({ seat }) => seat === first.seat) ? first.seat : 0,
        kinds: stepKinds,
        quotas: groupsByKind.map((groups, id) => (held.has(id) ? quotasOf(groups, zones) : [])),
      };
      placeGroups.push(placeGroup);
      for (const place of alike) placeGroupOf.set(place, placeGroup);
    }
  }
  if (quotas.size > 0) markSharedQuotas(placeGroups);
  return { chain, kinds, placeGroups, quotaCount: quotas.size, kindOf, placeGroupOf };
}

function sortIntoKinds(
  { tasks, limits }: Chain,
  laid: readonly Component[],
  effort: Effort
): Pick<Puzzle, "kinds" | "kindOf"> {
  const stepsOf = new Map<Component, string>(laid.map((component) => [component, ""]));
  // Steps with one pool cannot tell components apart twice.
  unique(tasks.map(({ candidates }) => candidates)).forEach((candidates, index) => {
    effort.spend(3 * candidates.length);
    for (const component of candidates)
      stepsOf.set(component, `${stepsOf.get(component) ?? ""}${index} `);
  });
  const traitsOf = (component: Component): string =>
    stepsOf.get(component) + groupsOf(component, limits).join("/");

  const kinds = groupedBy([...stepsOf.keys()], traitsOf).map((components, id) => ({
    id,
    components,
  }));
  const kindOf = new Map<Component, Kind>();
  for (const kind of kinds) for (const component of kind.components) kindOf.set(component, kind);
  return { kinds, kindOf };
}

function groupsOf(component: Component, limits: readonly Limit[]): string[][] {
  return limits.map((limit) =>
    limit
      .groupsOf(component)
      .filter((group) => group !== undefined)
      .map(String)
  );
}

function zonesOf(place: Place, limits: readonly Limit[]): (readonly number[])[] {
  return limits.map((limit) =>
    limit.keys.includes(place.key) ? (limit.zonesOf?.(place) ?? ONE_ZONE) : []
  );
}

function markSharedQuotas(placeGroups: readonly PlaceGroup[]): void {
  const shared = new Map<Kind, readonly Quota[]>();
  for (const { kinds, quotas } of placeGroups) {
    for (const kind of kinds) {
      const here = itemAt(quotas, kind.id);
      shared.set(kind, shared.get(kind)?.filter((quota) => here.includes(quota)) ?? here);
    }
  }
  shared.forEach((quotas, kind) => (kind.sharedQuota = quotas[0]));
}
